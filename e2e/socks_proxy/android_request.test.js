import assert from 'node:assert/strict';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { MAX_BODY_BYTES, REQUEST_TIMEOUT_MS } from '../../protocol/limits.js';
import { freePort, skipWithout } from '../../server/testing/local_programs.js';
import { makeTempFolder } from '../../server/testing/temp_folder.js';
import { missingTools, startJvmModule } from './testing/jvm_module.js';
import { listen, LOOPBACK, makeCertificate, startMicrosocks, startOrigin } from './testing/loopback.js';
import { startRecordingProxy } from './testing/recording_proxy.js';

const missing = missingTools();
const skip = skipWithout(missing.length === 0, missing.join(', '));
const SHORT_WAIT_MS = 2000;
const ONION = `${'a'.repeat(56)}.onion`;

describe('the Android proxy request, on the JVM', { skip }, () => {
    let folder, trusted, jvm;

    before(async () => {
        assert.deepEqual(missing, [], 'CI must install these');
        folder = await makeTempFolder();
        trusted = makeCertificate(folder, 'trusted', ['localhost', 'notes.test']);
        // This JVM can resolve no name but one, and has a dead system-wide proxy that must be ignored.
        const hosts = path.join(folder, 'hosts');
        writeFileSync(hosts, `${LOOPBACK} proxy.test\n`);
        const systemProperties = [
            `-Djdk.net.hosts.file=${hosts}`,
            `-DsocksProxyHost=${LOOPBACK}`,
            `-DsocksProxyPort=${await freePort()}`,
            '-DsocksNonProxyHosts=',
        ];
        jvm = startJvmModule({ folder, trustedCertificateFile: trusted.file, systemProperties });
    });

    after(() => {
        jvm?.stop();
        if (folder) rmSync(folder, { recursive: true });
    });

    const request = (proxy, url, options) =>
        jvm.request({
            url,
            method: 'GET',
            headers: {},
            body: null,
            proxyHost: LOOPBACK,
            proxyPort: proxy.port,
            timeoutMs: REQUEST_TIMEOUT_MS,
            ...options,
        });

    /** A recording proxy with a server behind it, and a call that goes through both. */
    async function route(t, { proxy: proxyOptions, host = 'notes.test', ...originOptions } = {}) {
        const origin = await startOrigin(t, originOptions);
        const proxy = await startRecordingProxy(t, proxyOptions);
        const url = `${originOptions.certificate ? 'https' : 'http'}://${host}:${origin.port}/notes`;
        return { origin, proxy, send: (options) => request(proxy, url, options) };
    }

    describe('through microsocks', () => {
        for (const scheme of ['http', 'https']) {
            test(`carries a request and its reply over ${scheme}`, async (t) => {
                const body = JSON.stringify({ text: 'שלום 👩‍👩‍👧', padding: 'x'.repeat(MAX_BODY_BYTES) });
                const origin = await startOrigin(t, {
                    certificate: scheme === 'https' ? trusted : undefined,
                    answer: (response) => response.writeHead(429, { 'Retry-After': '5' }).end(body),
                });
                const reply = await request(
                    await startMicrosocks(t),
                    `${scheme}://localhost:${origin.port}/a/notes`,
                    {
                        method: 'POST',
                        headers: { 'Content-Type': 'application/json', 'Manage-Token': 'token' },
                        body,
                    },
                );

                assert.equal(reply.status, 429);
                assert.equal(reply.headers['retry-after'], '5');
                assert.equal(reply.body, body);
                const [seen] = origin.requests;
                assert.deepEqual([seen.method, seen.url, seen.body], ['POST', '/a/notes', body]);
                assert.equal(seen.headers['content-type'], 'application/json');
                assert.equal(seen.headers['manage-token'], 'token');
            });
        }

        test('sends POST and DELETE without a body, to a server given by its address', async (t) => {
            const origin = await startOrigin(t, { answer: (response) => response.writeHead(204).end() });
            const proxy = await startMicrosocks(t);
            for (const method of ['POST', 'DELETE']) {
                const reply = await request(proxy, `http://${LOOPBACK}:${origin.port}/`, { method });
                assert.deepEqual([reply.status, reply.body], [204, '']);
                assert.equal(origin.requests.at(-1).method, method);
                assert.equal(origin.requests.at(-1).headers['content-type'], undefined);
            }
        });

        test('blames the server when its port is closed', async (t) => {
            const reply = request(await startMicrosocks(t), `http://localhost:${await freePort()}/`);
            await assert.rejects(reply, { code: 'ERR_SERVER_UNREACHABLE' });
        });
    });

    describe('never goes direct', () => {
        const tcp = (t, onGreeting) =>
            listen(
                t,
                net.createServer((socket) => socket.once('data', () => onGreeting(socket))),
            );
        const brokenProxies = {
            'is closed': async () => ({ port: await freePort() }),
            'is silent': (t) => tcp(t, () => {}),
            'hangs up': (t) => tcp(t, (socket) => socket.end()),
            'speaks HTTP': (t) => tcp(t, (socket) => socket.end('HTTP/1.1 400 Bad Request\r\n\r\n')),
            'accepts none of our methods': (t) => tcp(t, (socket) => socket.write(Buffer.from([5, 0xff]))),
            'refuses the login': (t) => startMicrosocks(t, ['-u', 'someone', '-P', 'else']),
            'has an impossible port': () => ({ port: 70_000 }),
            'has an unknown name': async (t) => ({ ...(await startMicrosocks(t)), host: 'unknown.test' }),
            'has no host': async (t) => ({ ...(await startMicrosocks(t)), host: '' }),
        };
        for (const [fault, start] of Object.entries(brokenProxies)) {
            test(`when the proxy ${fault}`, async (t) => {
                const origin = await startOrigin(t);
                const proxy = await start(t);
                const reply = request(proxy, `http://${LOOPBACK}:${origin.port}/`, {
                    proxyHost: proxy.host ?? LOOPBACK,
                    timeoutMs: SHORT_WAIT_MS,
                });
                await assert.rejects(reply, { code: 'ERR_PROXY_UNREACHABLE' });
                assert.equal(origin.sockets.length, 0);
            });
        }
    });

    describe('leaves nothing to link requests by', () => {
        test('uses a new login, connection and TLS session each time, and no cookie or cache', async (t) => {
            const headers = { 'Set-Cookie': 'seen=1', 'Cache-Control': 'max-age=600', ETag: '"1"' };
            const { origin, proxy, send } = await route(t, {
                certificate: trusted,
                answer: (response) => response.writeHead(200, headers).end(),
            });
            for (let count = 0; count < 5; count++) await send();

            assert.equal(
                new Set(proxy.tunnels.flatMap((tunnel) => [tunnel.username, tunnel.password])).size,
                10,
            );
            assert.equal(origin.sockets.length, 5);
            for (const seen of origin.requests) {
                assert.deepEqual(seen.tls, { name: 'notes.test', resumed: false });
                assert.deepEqual(Object.keys(seen.headers).sort(), ['accept-encoding', 'connection', 'host']);
            }
        });

        test("leaves the server's name for the proxy to resolve", async (t) => {
            const { origin, proxy, send } = await route(t, { host: ONION });
            assert.equal((await send({ proxyHost: 'proxy.test' })).body, 'hello');
            assert.deepEqual(
                proxy.tunnels.map(({ host, port }) => [host, port]),
                [[ONION, origin.port]],
            );
        });
    });

    describe('verifies TLS', () => {
        test('refuses a trusted certificate for another name', async (t) => {
            const { origin, send } = await route(t, { certificate: trusted, host: 'other.test' });
            await assert.rejects(send(), { code: 'ERR_CERTIFICATE' });
            assert.equal(origin.requests.length, 0);
        });

        test('refuses an untrusted certificate for the right name', async (t) => {
            const certificate = makeCertificate(folder, 'stranger', ['notes.test']);
            const { origin, send } = await route(t, { certificate });
            await assert.rejects(send(), { code: 'ERR_CERTIFICATE' });
            assert.equal(origin.requests.length, 0);
        });
    });

    describe('sends a request once, since a repeat could spend a view', () => {
        for (const status of [302, 307, 408, 503]) {
            test(`hands back a ${status}`, async (t) => {
                const headers = { Location: '/elsewhere', 'Retry-After': '0' };
                const { proxy, send } = await route(t, {
                    answer: (response) => response.writeHead(status, headers).end(),
                });
                assert.equal((await send()).status, status);
                assert.equal(proxy.sockets.length, 1);
            });
        }

        test('fails when the connection drops', async (t) => {
            const { origin, send } = await route(t, { answer: (response) => response.socket.destroy() });
            await assert.rejects(send(), { code: 'ERR_SERVER_UNREACHABLE' });
            assert.equal(origin.requests.length, 1);
        });
    });

    describe('behind a proxy that answers', () => {
        for (const [fault, reply, code] of [
            ['an unknown host', 4, 'ERR_SERVER_NAME'],
            ['a general failure', 1, 'ERR_SERVER_UNREACHABLE'],
            ['a tunnel that never opens', null, 'ERR_SERVER_UNREACHABLE'],
        ]) {
            test(`reports ${fault} as ${code}`, async (t) => {
                const { send } = await route(t, { proxy: { reply } });
                await assert.rejects(send({ timeoutMs: SHORT_WAIT_MS }), { code });
            });
        }

        test('skips an IPv6 address or a name in its reply', async (t) => {
            for (const boundAddress of [
                [4, ...Buffer.alloc(16, 1)],
                [3, 4, ...Buffer.from('exit')],
            ]) {
                const { send } = await route(t, { proxy: { boundAddress } });
                assert.equal((await send()).body, 'hello');
            }
        });

        test('gives up on a reply that trickles, and hangs up', async (t) => {
            function trickle(response) {
                const timer = setInterval(() => response.write('.'), 100);
                response.on('close', () => clearInterval(timer));
            }
            const { proxy, send } = await route(t, { answer: trickle });
            await assert.rejects(send({ timeoutMs: SHORT_WAIT_MS }), { code: 'ERR_SERVER_UNREACHABLE' });
            const [socket] = proxy.sockets;
            if (!socket.destroyed) await once(socket, 'close').catch(() => {});
            assert.ok(socket.destroyed);
        });

        test('refuses a huge reply, compressed or not', async (t) => {
            const huge = Buffer.alloc(1024 * 1024);
            for (const answer of [
                (response) => response.end(huge),
                (response) => response.setHeader('Content-Encoding', 'gzip').end(gzipSync(huge)),
            ]) {
                const { send } = await route(t, { answer });
                await assert.rejects(send(), { code: 'ERR_SERVER_UNREACHABLE' });
            }
        });

        test('does not queue parallel requests', async (t) => {
            const count = 20;
            const held = [];
            const { send } = await route(t, {
                answer: (response) =>
                    held.push(response) === count && held.forEach((each) => each.end('all')),
            });
            const replies = await Promise.all(Array.from({ length: count }, () => send()));
            assert.deepEqual(new Set(replies.map((reply) => reply.body)), new Set(['all']));
        });
    });

    test('keeps a bad URL or header out of its error', async (t) => {
        const { proxy, send } = await route(t);
        const isDiscreet = (error) => error.code.startsWith('ERR_') && !error.message.includes('secret');
        await assert.rejects(send({ url: 'file:///secret' }), isDiscreet);
        await assert.rejects(send({ headers: { 'Manage-Token': 'secret\r\nX: 1' } }), isDiscreet);
        assert.equal(proxy.sockets.length, 0);
    });
});
