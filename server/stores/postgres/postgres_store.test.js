import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import { createApi, draftNote } from '../../testing/api_client.js';
import { assertGuessRace, assertViewRace, inParallel } from '../../testing/api_contract.js';
import { freePort } from '../../testing/local_programs.js';
import { spawnServer } from '../../testing/server_process.js';
import { queryPostgres, skipWithoutPostgres, startPostgres } from '../../testing/test_postgres.js';
import { startTestServer } from '../../testing/test_server.js';
import { waitFor } from '../../testing/wait_for.js';

describe('two server processes on one PostgreSQL', { skip: skipWithoutPostgres }, () => {
    let postgres, url, servers, apis;

    before(async () => {
        postgres = await startPostgres();
        url = await postgres.createDatabase();
        servers = await inParallel(2, () => spawnServer({ DATABASE_URL: url }));
        apis = servers.map((server) => createApi(server.url));
    });
    after(async () => {
        await Promise.all(servers?.map((server) => server.stop()) ?? []);
        await postgres.close();
    });

    for (const limit of [1, 2, 7, 100]) {
        it(`give out exactly ${limit} views between them`, () => assertViewRace(apis, limit));
    }

    it('check exactly five parallel guesses between them', () => assertGuessRace(apis));

    it('clear the secrets from a burned row, and sweep it once it expires', async (t) => {
        const env = { DATABASE_URL: await postgres.createDatabase() };
        const server = await startTestServer(env);
        t.after(server.close);
        const api = createApi(server.url);
        await api.reveal(await api.add({ locked: true }));
        const rows = () => queryPostgres(env.DATABASE_URL, 'SELECT ciphertext, lock, pass_hash FROM notes');
        assert.deepEqual(await rows(), [{ ciphertext: null, lock: null, pass_hash: null }]);
        server.clock.advance(3_600_000);
        await waitFor('the sweep', async () => (await rows()).length === 0);
    });

    it('answer 507 when the database reports a full disk', async () => {
        await queryPostgres(
            url,
            `CREATE FUNCTION no_room() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
             CREATE TRIGGER no_room BEFORE INSERT ON notes FOR ROW WHEN (new.max_views = 99) EXECUTE FUNCTION no_room()`,
        );
        assert.equal((await apis[0].create(draftNote({ maxViews: 99 }))).status, 507);
    });

    it('answer 503 while the database is down, never 404, and carry on after its restart', async () => {
        const [kept, burned] = [await apis[0].add(), await apis[0].add()];
        await apis[1].reveal(burned);
        await postgres.crash();
        for (const api of apis) assert.deepEqual((await api.reveal(kept)).json, { error: 'unavailable' });

        await postgres.start();
        assert.equal((await apis[0].reveal(burned)).status, 404);
        assert.equal((await apis[1].reveal(kept)).json.ciphertext, kept.upload.ciphertext);
        for (const server of servers) {
            assert.match(server.output(), /A request failed: \w+/);
            assert.equal(server.output().includes(kept.id), false);
        }
    });

    it('do not start on a database that is newer or out of reach', async () => {
        await queryPostgres(url, 'INSERT INTO schema_versions VALUES (99)');
        await assert.rejects(startTestServer({ DATABASE_URL: url }), /newer version of secret-note/);
        const closedPort = { DATABASE_URL: `postgres://me:hunter2@127.0.0.1:${await freePort()}/notes` };
        await assert.rejects(
            startTestServer(closedPort),
            /Cannot use DATABASE_URL: connect ECONNREFUSED [\d.:]+$/,
        );
    });
});
