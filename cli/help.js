import { readFileSync } from 'node:fs';
import { SETTINGS } from '../server/settings.js';
import { EXIT } from './command_error.js';
import { PASSPHRASE_VARIABLE, SERVER_VARIABLE } from './environment.js';

const describeSetting = ({ name, description, default: fallback }) =>
    `  ${name.padEnd(16)}${description}${fallback && ` (default ${fallback})`}`;

export const HELP = `End-to-end encrypted notes that are destroyed after reading.

Usage:
  secret-note send --server URL [--views N] [--expires 1h] [--split K/N] [--passphrase]
  secret-note open [--yes] [LINK...]
  secret-note serve
  secret-note --help | --version

send encrypts standard input and prints the link, or one share a line.
  --server URL    The note server (default $${SERVER_VARIABLE})
  --views N       How often the note can be read, 1 to 100 (default 1)
  --expires TIME  From 5m to 30d, in s, m, h or d (default 1d)
  --split K/N     Make N links, any K of which open the note; 2 <= K <= N <= 10
  --passphrase    Lock the note with $${PASSPHRASE_VARIABLE}, or ask for a passphrase

open asks before it uses a view, then prints the note. Without LINK it reads the links from
standard input, which keeps them out of your shell's history and the process list.
It takes a passphrase from $${PASSPHRASE_VARIABLE}, or asks for it.
  -y, --yes       Do not ask before using a view

serve runs the API, the viewer and the web app. Its settings are environment variables:
${SETTINGS.map(describeSetting).join('\n')}

Exit codes:
  0  Done
  ${EXIT.failed}  Any other failure
  ${EXIT.badInput}  A wrong option, text or link
  ${EXIT.gone}  The note does not exist or is gone
  ${EXIT.locked}  The passphrase or a share is missing or wrong
  ${EXIT.unavailable}  The server cannot be reached, or is busy or full
  ${EXIT.declined}  Opening was not confirmed
`;

export const readVersion = () =>
    `${JSON.parse(readFileSync(new URL('../package.json', import.meta.url))).version}\n`;
