import { ensureInstalled } from './install.js';

await ensureInstalled();
await import('./build.js');
const { serve } = await import('../server/serve.js');
await serve(process.env);
