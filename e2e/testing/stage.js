import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach } from 'node:test';
import { createApiClient } from '../../protocol/api_client.js';
import { createFetchTransport } from '../../protocol/fetch_transport.js';
import { sendNote } from '../../protocol/send_flow.js';
import { launchChromium } from '../../scripts/chromium.js';
import { startTestServer } from '../../server/testing/test_server.js';

export const PHONE = { width: 390, height: 844 };

export const platformFor = (server) => ({
    crypto,
    clock: Date,
    api: createApiClient({ server, transport: createFetchTransport(fetch), clock: Date }),
});

/** One Chromium for the file, and a new real server for each test. A page's uncaught error fails the test. */
export function setUpStage(launchOptions) {
    let browser, contexts, faults;

    const stage = {
        /** A browser profile of its own, as another person would have. */
        async newPerson(options) {
            const context = await browser.newContext({
                viewport: PHONE,
                timezoneId: 'UTC',
                permissions: ['clipboard-read', 'clipboard-write'],
                ...options,
            });
            context.setDefaultTimeout(20_000);
            context.on('weberror', (fault) => faults.push(fault.error().stack));
            context.on(
                'console',
                (line) => /Content Security Policy|Trusted/.test(line.text()) && faults.push(line.text()),
            );
            contexts.push(context);
            return context;
        },
        async visit(url, options) {
            const page = await (await stage.newPerson(options)).newPage();
            await page.goto(url);
            return page;
        },
        openApp: (options) => stage.visit(`${stage.server.url}/`, options),
        /** Sends a note without a browser. */
        async send(draft) {
            const platform = platformFor(stage.server.url);
            const { links, record } = await sendNote(platform, { text: 'the secret', ...draft });
            const viewsUsed = async () => (await platform.api.status(record.id, record.manageToken)).views;
            return { link: links[0], links, record, viewsUsed };
        },
    };

    before(async () => (browser = await launchChromium(launchOptions)));
    after(() => browser.close());
    beforeEach(async () => {
        [contexts, faults] = [[], []];
        stage.server = await startTestServer();
    });
    afterEach(async () => {
        await Promise.all(contexts.map((context) => context.close()));
        await stage.server.close();
        assert.deepEqual(faults, []);
    });
    return stage;
}
