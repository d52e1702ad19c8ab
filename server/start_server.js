import { isIPv6 } from 'node:net';
import { fileURLToPath } from 'node:url';

import { createHttpServer } from './http/http_server.js';
import { openStore } from './stores/open_store.js';
import { startSweeper } from './sweeper.js';

const BUILT_PAGES = fileURLToPath(new URL('../dist', import.meta.url));

async function listen(http, { host, port }) {
    try {
        await http.listen({ host, port });
    } catch (cause) {
        throw new Error(`Cannot listen on HOST ${host} and PORT ${port}: ${cause.message}`, { cause });
    }
    return `http://${isIPv6(host) ? `[${host}]` : host}:${http.server.address().port}`;
}

/** `close()` finishes the requests under way, then closes the database. */
export async function startServer(settings, { clock = Date, distFolder = BUILT_PAGES, timeouts } = {}) {
    const store = await openStore(settings);
    const sweeper = startSweeper(store, clock);
    const http = createHttpServer({ settings, store, clock, distFolder, timeouts });

    let closing;
    const close = () => (closing ??= Promise.all([http.close(), sweeper.stop()]).then(() => store.close()));
    try {
        return { url: await listen(http, settings), close };
    } catch (error) {
        await close();
        throw error;
    }
}
