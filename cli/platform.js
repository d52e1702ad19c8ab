// What the shared flows need from Node.
import { webcrypto } from 'node:crypto';
import { createApiClient } from '../protocol/api_client.js';
import { createFetchTransport } from '../protocol/fetch_transport.js';

const transport = createFetchTransport(fetch);

export const platform = {
    crypto: webcrypto,
    clock: Date,
    connect: (server) => createApiClient({ server, transport, clock: Date }),
};
