import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A TCP relay in front of a server, which keeps every byte that passes.
 * Set `dropsReplyTo` to a pattern, and the next matching request is passed on but its connection cut.
 */
export async function startRelay(serverUrl) {
    const sockets = new Set();
    const relay = { traffic: '', dropsReplyTo: null };

    const listener = createServer((client) => {
        const upstream = connect(new URL(serverUrl).port, '127.0.0.1');
        let drops = false;
        client.on('data', (chunk) => {
            relay.traffic += chunk.toString('latin1');
            if (relay.dropsReplyTo?.test(chunk)) [drops, relay.dropsReplyTo] = [true, null];
            upstream.write(chunk);
        });
        upstream.on('data', (chunk) => {
            relay.traffic += chunk.toString('latin1');
            if (drops) client.destroy();
            else client.write(chunk);
        });
        for (const [socket, other] of [
            [client, upstream],
            [upstream, client],
        ]) {
            sockets.add(socket);
            socket.on('error', () => other.destroy()).on('close', () => other.end());
        }
    });
    await once(listener.listen(0, '127.0.0.1'), 'listening');

    relay.url = `http://127.0.0.1:${listener.address().port}`;
    relay.close = () => {
        listener.close();
        sockets.forEach((socket) => socket.destroy());
    };
    return relay;
}
