import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

import { createApi, httpTransport } from './testing/api_client.js';
import { BUILT_FILES, writeBuiltPages } from './testing/built_pages.js';
import { findProgram, freePort, skipWithout } from './testing/local_programs.js';
import { makeTempFolder } from './testing/temp_folder.js';
import { startTestServer } from './testing/test_server.js';
import { waitFor } from './testing/wait_for.js';

const nginx = findProgram('nginx', ['/usr/sbin']);
const skip = skipWithout(nginx && findProgram('openssl'), 'nginx or openssl');

const SELF_SIGN =
    `req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1
    -keyout privkey.pem -out fullchain.pem`.split(/\s+/);

/** The example with only its ports and certificate changed, inside a main file that logs everything. */
async function writeConfiguration(folder, port, serverUrl) {
    const site = (await readFile(new URL('../deploy/nginx.conf', import.meta.url), 'utf8'))
        .replace('listen 443', `listen 127.0.0.1:${port}`)
        .replace('127.0.0.1:8080', new URL(serverUrl).host)
        .replaceAll('/etc/letsencrypt/live/notes.example.org', folder);
    // With a plain file in place of the temporary folder, a request that needs a temporary file fails.
    await writeFile(join(folder, 'no_folder'), '');
    const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'scgi', 'uwsgi'].map(
        (kind) => `${kind}_temp_path no_folder;`,
    );
    await writeFile(
        join(folder, 'nginx.conf'),
        `daemon off; pid nginx.pid; error_log all.log info; events {}
        http { access_log all.log; ${temporaryPaths.join(' ')} ${site} }`,
    );
}

describe('deploy/nginx.conf, with HTTPS at a sub-path', { skip }, () => {
    let folder, server, proxy, api;

    before(async () => {
        folder = await makeTempFolder();
        await writeBuiltPages(folder);
        server = await startTestServer({ TRUST_PROXY: 'loopback', RATE_LIMIT: '20' }, { distFolder: folder });
        const port = await freePort();
        execFileSync('openssl', SELF_SIGN, { cwd: folder, stdio: 'ignore' });
        await writeConfiguration(folder, port, server.url);
        proxy = spawn(nginx, ['-p', folder, '-c', 'nginx.conf', '-e', 'all.log'], { stdio: 'inherit' });

        const ca = await readFile(join(folder, 'fullchain.pem'));
        api = createApi(`https://127.0.0.1:${port}/secrets`, (request) => httpTransport({ ...request, ca }));
        await waitFor('nginx', () => api.call('GET', '/health').catch(() => false));
    });
    after(async () => {
        if (proxy?.kill()) await once(proxy, 'exit');
        await server.close();
        await rm(folder, { recursive: true });
    });

    it('serves the web app, its assets and the viewer', async () => {
        assert.match((await api.call('GET', '')).headers.location, /\/secrets\/$/);
        assert.equal((await api.call('GET', '/')).body, BUILT_FILES['web/index.html']);
        assert.equal((await api.call('GET', '/static/app-0123abcd.js')).body, 'start();');
        for (const path of ['/n/ID', '/n/ID%23KEY', '/n/ID/?fbclid=x']) {
            assert.equal((await api.call('GET', path)).body, BUILT_FILES['viewer.html']);
        }
    });

    it('passes the largest note both ways without a temporary file', async () => {
        const note = await api.add({ bytes: 65_536, locked: true });
        assert.equal((await api.reveal(note)).json.ciphertext, note.upload.ciphertext);
        assert.deepEqual((await api.reveal(note)).json, { error: 'gone' });
    });

    it('does not let a client choose its address', async () => {
        const statuses = [];
        for (let host = 1; host <= 21; host++) {
            statuses.push(
                (await api.call('GET', '/health', { 'X-Forwarded-For': `192.0.2.${host}` })).status,
            );
        }
        assert.equal(statuses.at(-1), 429);
    });

    it('logs no request, even while the server is down', async () => {
        await server.close();
        assert.equal((await api.call('GET', '/n/ID%23KEY')).status, 502);
        assert.doesNotMatch(await readFile(join(folder, 'all.log'), 'utf8'), /secrets|KEY/);
    });
});
