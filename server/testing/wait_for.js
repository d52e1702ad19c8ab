import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `condition` holds. The deadline only ends a test that would hang; it measures nothing. */
export async function waitFor(what, condition) {
    const deadline = Date.now() + 30_000;
    while (!(await condition())) {
        if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
        await sleep(25);
    }
}
