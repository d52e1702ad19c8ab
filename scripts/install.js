import { fingerprint, runNpm, unlessDone } from './workspace.js';

// better-sqlite3 is compiled for one version of Node, so that counts as part of what is installed.
const unlessInstalled = (work) =>
    unlessDone(
        'node_modules/.install-stamp',
        fingerprint(['package-lock.json'], process.versions.modules),
        work,
    );

export const ensureInstalled = () => unlessInstalled(() => runNpm(['ci', '--include=dev']));

export const markInstalled = () => unlessInstalled(() => {});
