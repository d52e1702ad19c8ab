import assert from 'node:assert/strict';
import { join } from 'node:path';
import { it } from 'node:test';

import * as fc from 'fast-check';

import { createApi, draftNote } from '../testing/api_client.js';
import { inParallel } from '../testing/api_contract.js';
import { writeBuiltPages } from '../testing/built_pages.js';
import { openRawSocket } from '../testing/raw_socket.js';
import { inTempFolder } from '../testing/temp_folder.js';
import { startTestServer } from '../testing/test_server.js';

const LANES = 8;

const noise = fc
    .string({ unit: 'binary-ascii', minLength: 1 })
    .map((text) => text.replace(/[\r\n]/g, '\xff'));
const printable = fc.string({ minLength: 1 }).map((text) => text.replaceAll(' ', '+'));
const oddSegment = fc.oneof(
    printable,
    noise,
    fc.constantFrom(
        '%',
        '%00',
        '%c0%af',
        '%2e%2e',
        '..',
        '../viewer.html',
        '\\',
        'x'.repeat(300),
        'x/'.repeat(3000),
    ),
);

function wire(method, path, headers, body = '') {
    const all = { Host: 'x', Connection: 'close', 'Content-Length': Buffer.byteLength(body), ...headers };
    const lines = Object.entries(all).map(([name, value]) => `${name}: ${value}\r\n`);
    return `${method} ${path} HTTP/1.1\r\n${lines.join('')}\r\n${Buffer.from(body).toString('latin1')}`;
}

/** Each request is wrong in at least one way. Many are aimed at `note`, which exists. */
function malformedRequests(note) {
    const { upload, manageToken } = draftNote();
    const valid = JSON.stringify(upload);
    const create = (body, headers) =>
        wire('POST', '/notes', { 'Manage-Token': manageToken, ...headers }, body);
    const neverValid = fc.oneof(
        fc.array(fc.jsonValue()),
        fc.dictionary(fc.string(), fc.jsonValue()),
        fc.string({ unit: 'binary' }).map((text) => `${text}!`),
        fc.constantFrom(-1, 0.5, 1e308, undefined),
    );
    const method = fc.constantFrom('GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE', 'TRACE', 'QUERY', 'BREW');
    const route = fc.constantFrom('', '/meta', '/ciphertext', '/status', '/expiry');
    const header = fc.constantFrom(
        'Content-Type',
        'Accept',
        'Accept-Encoding',
        'Range',
        'Origin',
        'X-Forwarded-For',
    );
    const combine = (parts, build) => fc.tuple(...parts).map((values) => build(...values));

    return fc.oneof(
        combine([fc.constantFrom(...Object.keys(upload)), neverValid], (field, value) =>
            create(JSON.stringify({ ...upload, [field]: value }), { 'Content-Type': 'application/json' }),
        ),
        combine([fc.nat(valid.length - 1), header, noise], (end, name, value) =>
            create(valid.slice(0, end), { [name]: value }),
        ),
        combine([fc.oneof(fc.json(), fc.constantFrom('['.repeat(50_000), '{"__proto__":{"a":1}}'))], create),
        combine([noise], (token) => create(valid, { 'Manage-Token': token })),
        combine(
            [fc.constantFrom('Content-Length', 'Transfer-Encoding', 'Expect'), printable],
            (name, value) => create(valid, { [name]: `x${value}` }),
        ),
        combine([method, oddSegment, route], (verb, id, tail) => wire(verb, `/notes/${id}${tail}`)),
        combine([method, oddSegment, header, printable], (verb, path, name, value) =>
            wire(verb, `/x/${path}`, { [name]: value }),
        ),
        combine([method, route, printable], (verb, tail, secret) =>
            wire(verb, `/notes/${note.id}${tail}`, { 'Note-Proof': secret, 'Manage-Token': secret }),
        ),
        combine([neverValid], (expiresInSec) =>
            wire(
                'POST',
                `/notes/${note.id}/expiry`,
                { 'Manage-Token': note.manageToken },
                JSON.stringify({ expiresInSec }),
            ),
        ),
        combine([noise], (text) => `?${text}\r\n\r\n`),
    );
}

it('answers 10,000 malformed requests with 4xx, logs nothing and harms no note', (t) =>
    inTempFolder(async ({ folder }) => {
        const logged = t.mock.method(console, 'error');
        const distFolder = join(folder, 'dist');
        await writeBuiltPages(distFolder);
        const server = await startTestServer(
            { RATE_LIMIT: '1000000', TRUST_PROXY: 'loopback' },
            { distFolder },
        );
        t.after(server.close);
        const api = createApi(server.url);
        const note = await api.add({ locked: true });

        const requests = fc.sample(malformedRequests(note), { numRuns: 10_000, seed: 1 });
        await inParallel(LANES, async (lane) => {
            for (let index = lane; index < requests.length; index += LANES) {
                const socket = await openRawSocket(server.url);
                socket.write(requests[index]);
                assert.match(
                    await socket.closed,
                    /^HTTP\/1.1 4\d\d /,
                    JSON.stringify(requests[index].slice(0, 400)),
                );
            }
        });
        assert.equal(logged.mock.callCount(), 0);
        assert.equal((await api.reveal(note)).json.ciphertext, note.upload.ciphertext);
    }));
