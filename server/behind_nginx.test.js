import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';

import { BUILT_FILES, writeBuiltPages } from './testing/built_pages.js';
import { makeTempFolder } from './testing/temp_folder.js';
import { skipWithoutNginx, startNginx } from './testing/test_nginx.js';
import { startTestServer } from './testing/test_server.js';

describe('deploy/nginx.conf, with HTTPS at a sub-path', { skip: skipWithoutNginx }, () => {
    let folder, server, proxy, api;

    before(async () => {
        folder = await makeTempFolder();
        await writeBuiltPages(folder);
        server = await startTestServer({ TRUST_PROXY: 'loopback', RATE_LIMIT: '20' }, { distFolder: folder });
        proxy = await startNginx(server.url);
        api = proxy.api;
    });
    after(async () => {
        await proxy?.close();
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
        assert.doesNotMatch(await proxy.readLog(), /secrets|KEY/);
    });
});
