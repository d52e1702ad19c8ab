import { once } from 'node:events';

import { closeThread, startThread } from './start_thread.js';

// Handing work over in small lots lets the database thread write while this one still parses requests.
const LOT_SIZE = 16;
// A larger ciphertext is moved to the database thread instead of being copied.
const COPIED_BYTES = 8192;

const movableMemory = ({ upload }) =>
    upload?.ciphertext.length > COPIED_BYTES ? upload.ciphertext.buffer : [];

/** The event loop's side of the store. SQLite runs in a thread of its own, so a commit holds up no request. */
export async function openStore({ path }, maxStorageBytes) {
    const thread = startThread('./database_thread.js', { path, maxStorageBytes });
    await once(thread, 'message');

    const waiting = [];
    let unsent = [];

    thread.on('message', (results) => {
        waiting.splice(0, results.length).forEach(({ resolve, reject }, index) => {
            const { value, failure } = results[index];
            if (failure) reject(Object.assign(new Error('The database failed'), { code: failure }));
            else resolve(value);
        });
    });

    function send() {
        if (unsent.length === 0) return;
        thread.postMessage(unsent, unsent.flatMap(movableMemory));
        unsent = [];
    }

    function submit(job) {
        unsent.push(job);
        if (unsent.length === 1) setImmediate(send);
        if (unsent.length === LOT_SIZE) send();
        return new Promise((resolve, reject) => waiting.push({ resolve, reject }));
    }

    return {
        run: submit,
        sweep: (now, limit) => submit({ sweep: { now, limit } }),
        close() {
            send();
            return closeThread(thread);
        },
    };
}
