import { createApiClient } from '../protocol/api_client.js';
import { createFetchTransport } from '../protocol/fetch_transport.js';
import { NoteError } from '../protocol/note_error.js';
import { createReadFlow } from '../protocol/read_flow.js';
import { isLastSight } from '../protocol/read_wording.js';

import { createRenderer } from './render.js';
import { poolSharesAcrossTabs } from './tab_pool.js';

const platform = {
    crypto,
    clock: Date,
    isVisible: () => document.visibilityState === 'visible',
    connect(server) {
        // Browsers offer WebCrypto only in a secure context.
        if (!isSecureContext) throw new NoteError('needs_https');
        return createApiClient({ server, transport: createFetchTransport(fetch), clock: Date });
    },
};

let flow, stopPooling;

function close() {
    flow?.close();
    stopPooling?.();
}

function open() {
    close();
    flow = createReadFlow(platform, location.href);
    flow.subscribe(createRenderer(flow));
    stopPooling = poolSharesAcrossTabs(flow);
    flow.start();
    // Put an encoded "#" right, so that a reload does not send the key to the server again.
    if (!location.hash) history.replaceState(null, '', location.href.replace(/%(25)?23/, '#'));
}

function takeNewFragment({ newURL }) {
    const { step, canRetry } = flow.getState();
    if (step === 'failed' && !canRetry) return open();
    if (step === 'failed') flow.retry();
    flow.addShares(newURL);
}

addEventListener('hashchange', takeNewFragment);
addEventListener('beforeunload', (event) => isLastSight(flow.getState()) && event.preventDefault());
// Back can restore a page whole, so the text goes before the page is put away.
addEventListener('pagehide', close);
addEventListener('pageshow', (event) => event.persisted && open());
document.addEventListener('visibilitychange', () => flow.syncCountdown());

open();
