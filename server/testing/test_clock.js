/** Real time plus an offset, so that it also suits tests whose browser keeps its own time. */
export function createTestClock() {
    let offsetMs = 0;
    return {
        now: () => Date.now() + offsetMs,
        advance(ms) {
            offsetMs += ms;
        },
    };
}
