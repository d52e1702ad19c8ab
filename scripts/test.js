import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { exportApp } from './expo_export.js';
import { ensureInstalled } from './install.js';
import { listFiles, runNode, runNpm } from './workspace.js';

await ensureInstalled();
await import('./build.js');
(await import('./chromium.js')).ensureChromium();

runNpm(['run', 'lint']);
runNpm(['test', '--workspace', 'app']);

// The phone bundles catch imports that only the web accepts. Hermes has no compiler for Linux on Arm.
const folder = mkdtempSync(join(tmpdir(), 'secret-note-bundles-'));
exportApp({ platforms: ['android', 'ios'], folder, flags: process.arch === 'x64' ? [] : ['--no-bytecode'] });
rmSync(folder, { recursive: true });

const tests = listFiles(['protocol', 'server', 'cli', 'e2e']).filter((file) => file.endsWith('.test.js'));
runNode(['--test', '--test-reporter=spec', '--test-concurrency=2', ...tests]);
