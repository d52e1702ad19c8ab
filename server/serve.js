import { readSettings } from './settings.js';
import { startServer } from './start_server.js';

const STOP_SIGNALS = ['SIGTERM', 'SIGINT'];

/**
 * Resolves once the server listens, and rejects with a message for the operator if it cannot start.
 * The first signal stops it gracefully. A second one ends the process at once, which loses no acknowledged note.
 */
export async function serve(env) {
    const server = await startServer(readSettings(env));

    function stop() {
        for (const signal of STOP_SIGNALS) process.off(signal, stop);
        return server.close();
    }
    for (const signal of STOP_SIGNALS) process.on(signal, stop);
    console.log(`Secret Note is listening on ${server.url}`);
}
