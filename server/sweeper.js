import { setTimeout as sleep } from 'node:timers/promises';

import { logFailure } from './log.js';

const SWEEP_EVERY_MS = 60_000;
const CLOCK_CHECK_MS = 250;
// Small enough that a request never waits long behind one batch.
const BATCH_SIZE = 100;

/** Deletes expired notes at start-up and then once in every minute of `clock`. */
export function startSweeper(store, clock) {
    const stopping = new AbortController();
    const { signal } = stopping;

    async function sweep() {
        let deleted;
        do deleted = await store.sweep(clock.now(), BATCH_SIZE);
        while (deleted === BATCH_SIZE && !signal.aborted);
    }

    async function keepSweeping() {
        let sweptAt = -Infinity;
        while (!signal.aborted) {
            // The distance counts, so that a clock that is set back does not suspend sweeping.
            if (Math.abs(clock.now() - sweptAt) >= SWEEP_EVERY_MS) {
                sweptAt = clock.now();
                await sweep().catch((error) => logFailure('Sweeping', error));
            }
            await sleep(CLOCK_CHECK_MS, null, { signal }).catch(() => {});
        }
    }

    const running = keepSweeping();
    return {
        stop() {
            stopping.abort();
            return running;
        },
    };
}
