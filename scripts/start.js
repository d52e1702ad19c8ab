import { ensureInstalled } from './install.js';

await ensureInstalled();
await import('./build.js');
process.argv.splice(2, 0, 'serve');
await import('../cli/secret_note.js');
