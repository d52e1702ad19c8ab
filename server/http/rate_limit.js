import fastifyRateLimit from '@fastify/rate-limit';

import { rateLimited } from '../notes/replies.js';

const WINDOW_MS = 60_000;
const REMEMBERED_CLIENTS = 10_000;

/** Counts requests by IPv4 address or IPv6 /64, in memory only. */
export async function limitRate(api, requestsPerMinute, send) {
    await api.register(fastifyRateLimit, {
        global: false,
        max: requestsPerMinute,
        timeWindow: WINDOW_MS,
        cache: REMEMBERED_CLIENTS,
    });
    // The plugin's own hook would add counters to the headers, and replies about gone notes must not differ.
    const count = api.createRateLimit();
    api.addHook('onRequest', (request, response, done) => {
        count(request).then(
            ({ isExceeded, ttl }) => (isExceeded ? send(response, rateLimited(ttl)) : done()),
            done,
        );
    });
}
