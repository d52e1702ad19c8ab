import { once } from 'node:events';
import net from 'node:net';
import { listen, LOOPBACK } from './loopback.js';

async function read(socket, length) {
    for (;;) {
        const bytes = socket.read(length);
        if (bytes) return bytes;
        await once(socket, 'readable');
    }
}

const readField = async (socket) => read(socket, (await read(socket, 1))[0]);

/**
 * A SOCKS5 proxy that, like Tor, accepts any login. It records what it is asked for, and sends every
 * name to loopback. `reply` is its answer to CONNECT, or null for none at all.
 */
export async function startRecordingProxy(t, { reply = 0, boundAddress = [1, 0, 0, 0, 0] } = {}) {
    const tunnels = [];

    async function serve(socket) {
        await read(socket, 1);
        if (!(await readField(socket)).includes(2)) return socket.end(Buffer.from([5, 0xff]));
        socket.write(Buffer.from([5, 2]));

        await read(socket, 1);
        const username = String(await readField(socket));
        const password = String(await readField(socket));
        socket.write(Buffer.from([1, 0]));

        const namesOnly = Buffer.from([5, 1, 0, 3]);
        if (!namesOnly.equals(await read(socket, 4))) return socket.destroy();
        const host = String(await readField(socket));
        const port = (await read(socket, 2)).readUInt16BE();
        tunnels.push({ username, password, host, port });

        if (reply === null) return;
        socket.write(Buffer.from([5, reply, 0, ...boundAddress, 0, 0]));
        if (reply !== 0) return socket.end();
        const upstream = net.connect(port, LOOPBACK).on('error', () => socket.destroy());
        socket.on('close', () => upstream.destroy());
        socket.pipe(upstream).pipe(socket);
    }

    const server = net.createServer((socket) => serve(socket).catch(() => socket.destroy()));
    return { ...(await listen(t, server)), tunnels };
}
