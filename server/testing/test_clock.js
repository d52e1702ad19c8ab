/** By default real time plus an offset, so that it also suits tests whose browser keeps its own time. */
export function createTestClock(readBase = () => Date.now()) {
    let offsetMs = 0;
    return {
        now: () => readBase() + offsetMs,
        advance(ms) {
            offsetMs += ms;
        },
    };
}

/** A clock that moves only by `advance`. */
export const createStillClock = (time = Date.now()) => createTestClock(() => time);
