import { inRoot, runNode } from './workspace.js';

/** Bundles the app for `platforms` into `folder`. It needs no mobile SDK and contacts no service. */
export function exportApp({ platforms, folder, env, flags = [] }) {
    const args = [
        ...platforms.flatMap((platform) => ['--platform', platform]),
        '--output-dir',
        folder,
        ...flags,
    ];
    runNode([inRoot('node_modules/expo/bin/cli'), 'export', ...args], {
        cwd: inRoot('app'),
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
        stdio: ['ignore', 'ignore', 'inherit'],
    });
}
