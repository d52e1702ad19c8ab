import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { spawnServer } from '../../server/testing/server_process.js';

export const CLI = fileURLToPath(new URL('../secret_note.js', import.meta.url));

// Nothing of the developer's own, such as a server or a passphrase, may reach the command.
const cleanEnv = (env) => ({ PATH: process.env.PATH, TERM: 'xterm', SHELL: '/bin/sh', ...env });

/** Runs the command as a script would: detached, it has no terminal to ask on. */
export async function runCli(args, { input = '', env, stdout = 'pipe' } = {}) {
    const child = spawn(process.execPath, [CLI, ...args], {
        env: cleanEnv(env),
        detached: true,
        stdio: ['pipe', stdout, 'pipe'],
    });
    // The command may stop reading early.
    child.stdin.on('error', () => {}).end(input);
    const chunks = child.stdout?.toArray() ?? [];
    const [[code], stderr] = await Promise.all([once(child, 'close'), text(child.stderr)]);
    return { code, stdout: Buffer.concat(await chunks).toString(), stderr };
}

/** Starts `serve` from any copy of the command, through its own first line as a shell would. */
export const startServe = (command, env) =>
    spawnServer(env, { script: pathToFileURL(command), launcher: ['sh', '-c', 'exec "$2" serve', 'sh'] });

export const hasTerminalTool = () => /util-linux/.test(spawnSync('script', ['--version']).stdout);

/**
 * Runs a shell line, in which `secret_note` is the command, on a real terminal. `dialogue` lists pairs of
 * what to wait for and what to type. Resolves to the exit code and all that the screen received.
 */
export async function runOnTerminal(line, dialogue = [], env = {}) {
    const script = `secret_note() { "$NODE" "$CLI" "$@"; }; ${line}`;
    const child = spawn('script', ['--quiet', '--return', '--command', script, '/dev/null'], {
        env: cleanEnv({ NODE: process.execPath, CLI, ...env }),
        stdio: ['pipe', 'pipe', 'inherit'],
        // An unexpected question would otherwise wait for ever.
        timeout: 60_000,
    });
    const remaining = [...dialogue];
    let screen = '';
    let answeredUpTo = 0;
    child.stdout.setEncoding('utf8').on('data', (chunk) => {
        screen += chunk;
        if (remaining.length === 0 || !screen.includes(remaining[0][0], answeredUpTo)) return;
        answeredUpTo = screen.length;
        child.stdin.write(remaining.shift()[1]);
    });
    const [code] = await once(child, 'close');
    if (remaining.length > 0) throw new Error(`Never asked "${remaining[0][0]}" in:\n${screen}`);
    return { code, screen };
}
