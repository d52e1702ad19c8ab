// npm runs this after installing in a checkout, before packing, and when installing from a git URL.
import { existsSync } from 'node:fs';
import { markInstalled } from './install.js';
import { inRoot, runNpm } from './workspace.js';

// With -g and a git URL, npm runs this in a clone without having installed the build tools there.
if (!existsSync(inRoot('node_modules'))) {
    runNpm([
        'ci',
        '--include=dev',
        '--ignore-scripts',
        '--global=false',
        '--location=project',
        '--prefix',
        inRoot(),
    ]);
} else if (['ci', 'install'].includes(process.env.npm_command)) await markInstalled();
await import('./build.js');
