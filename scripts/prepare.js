// npm runs this after installing in a checkout, before packing, and when installing from a git URL.
import { markInstalled } from './install.js';

if (['ci', 'install'].includes(process.env.npm_command)) await markInstalled();
await import('./build.js');
