/** Joins one language's reading and sending messages, which both have `limits` and `errors`. */
export const joinMessages = (reading, sending) => ({
    ...reading,
    ...sending,
    limits: { ...reading.limits, ...sending.limits },
    errors: { ...reading.errors, ...sending.errors },
});
