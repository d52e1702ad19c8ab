import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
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

/** Exports the Android and iOS bundles to a temporary folder, which `inspect` may look at. */
export function exportPhoneBundles(inspect) {
    const folder = mkdtempSync(join(tmpdir(), 'secret-note-bundles-'));
    try {
        // Hermes has no compiler for Linux on Arm.
        exportApp({
            platforms: ['android', 'ios'],
            folder,
            flags: process.arch === 'x64' ? [] : ['--no-bytecode'],
        });
        inspect?.(folder);
    } finally {
        rmSync(folder, { recursive: true, force: true });
    }
}
