// Packs the project, installs the tarball outside the checkout, and uses it there. Needs `npm run build` first.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { startServe } from '../cli/testing/run_cli.js';
import { makeTempFolder } from '../server/testing/temp_folder.js';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const SQLITE_ADDON = 'node_modules/better-sqlite3/build/Release/better_sqlite3.node';
// Compiling better-sqlite3 takes minutes, so by default the checkout's build of that pinned version stands in.
const COMPILES = process.env.PACKAGE_TEST_COMPILE === 'true';

let folder, packedFiles, server;

const command = () => join(folder, 'node_modules/.bin/secret-note');

async function run(program, args, { cwd = folder, input = '' } = {}) {
    const running = promisify(execFile)(program, args, { cwd });
    running.child.stdin.end(input);
    return (await running).stdout;
}

before(async () => {
    assert.ok(existsSync(join(ROOT, 'dist/web/index.html')), 'Run "npm run build" first');
    folder = await makeTempFolder();

    // Without scripts, so that dist/ is not rebuilt under other tests.
    const packed = await run('npm', ['pack', '--ignore-scripts', '--json', '--pack-destination', folder], {
        cwd: ROOT,
    });
    const [{ filename, files }] = JSON.parse(packed.slice(packed.search(/^\[$/m)));
    packedFiles = files.map(({ path }) => path);

    await writeFile(
        join(folder, 'package.json'),
        JSON.stringify({ allowScripts: { 'better-sqlite3': true } }),
    );
    const quick = ['--prefer-offline', '--no-audit', '--no-fund', `--ignore-scripts=${!COMPILES}`];
    await run('npm', ['install', ...quick, `./${filename}`]);
    if (!COMPILES) await cp(join(ROOT, SQLITE_ADDON), join(folder, SQLITE_ADDON));

    server = await startServe(command(), { DATABASE_URL: `sqlite:${join(folder, 'notes.sqlite')}` });
});

after(async () => {
    await server?.stop();
    if (folder) await rm(folder, { recursive: true });
});

async function get(path) {
    const response = await fetch(new URL(path, server.url));
    assert.equal(response.status, 200, path);
    return Buffer.from(await response.arrayBuffer());
}

const shipped = (path) => readFile(join(folder, 'node_modules/self-destructing-secret-note/dist', path));

test('the installed command sends and opens a note on its own server', async () => {
    const link = await run(command(), ['send', '--server', server.url], { input: 'from the tarball' });
    assert.equal(await run(command(), ['open', '--yes'], { input: link }), 'from the tarball');
});

test('it serves the viewer', async () => {
    assert.deepEqual(await get(`/n/${'A'.repeat(22)}`), await shipped('viewer.html'));
});

test('it serves the web app, with its scripts and every asset that they name', async () => {
    const page = await get('/');
    assert.deepEqual(page, await shipped('web/index.html'));

    const scripts = [...String(page).matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, path]) => path);
    const code = (await Promise.all(scripts.map(get))).join('\n');
    const assets = new Set(code.match(/(?<=["'`][./]*)assets\/[^"'`\s]+\.(?:ttf|woff2|png)(?=["'`])/g));
    assert.ok(scripts.length > 0 && assets.size > 0);
    for (const asset of assets) assert.ok((await get(asset)).equals(await shipped(`web/${asset}`)), asset);
});

test('no Expo, React or React Native comes along', async () => {
    const { packages } = JSON.parse(await readFile(join(folder, 'package-lock.json')));
    assert.ok('node_modules/fastify' in packages);
    const fromTheApp = Object.keys(packages).filter((path) =>
        /node_modules\/@?(expo|react|metro)\b/.test(path),
    );
    assert.deepEqual(fromTheApp, []);
});

test("the tarball holds no tests, databases or the app's sources", () => {
    const strays = packedFiles.filter((path) =>
        /^(app|e2e|data)\/|\/testing\/|\.test\.js$|\.sqlite/.test(path),
    );
    assert.deepEqual(strays, []);
});
