import assert from 'node:assert/strict';
import { test } from 'node:test';
import { skipWithoutNginx, startNginx } from '../server/testing/test_nginx.js';
import { finishNote, press, reveal, see, startNote } from './testing/actions.js';
import { setUpStage } from './testing/stage.js';

const stage = setUpStage();

test(
    'the web app, the viewer and the API work behind nginx, on HTTPS at a sub-path',
    { skip: skipWithoutNginx },
    async (t) => {
        const proxy = await startNginx(stage.server.url);
        t.after(proxy.close);
        const person = await stage.newPerson({ ignoreHTTPSErrors: true });
        const strays = [];
        person.on(
            'response',
            (reply) =>
                (reply.status() >= 400 || !reply.url().startsWith(proxy.url)) && strays.push(reply.url()),
        );

        const app = await person.newPage();
        await app.goto(proxy.url);
        await startNote(app, 'behind a proxy');
        const link = await finishNote(app);
        assert.ok(link.startsWith(`${proxy.url}/n/`));

        const viewer = await person.newPage();
        await viewer.goto(link.replace('#', '%23'));
        assert.equal(await reveal(viewer), 'behind a proxy');
        await press(app, 'Refresh');
        await see(app, 'All views used');
        assert.deepEqual(strays, []);
    },
);
