#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { CommandError, EXIT, usageError } from './command_error.js';
import { print, tell } from './output.js';

const flag = { type: 'boolean' };
const value = { type: 'string' };

// Each command is loaded only when it runs, so that `send` never waits for the server's libraries.
const COMMANDS = {
    serve: { options: {}, load: () => import('./serve_command.js') },
    send: {
        options: { server: value, views: value, expires: value, split: value, passphrase: flag },
        load: () => import('./send_command.js'),
    },
    open: { options: { yes: { ...flag, short: 'y' } }, load: () => import('./open_command.js') },
};

function parse(args, options) {
    const common = { help: { ...flag, short: 'h' }, version: { ...flag, short: 'v' } };
    try {
        return parseArgs({ args, options: { ...options, ...common }, allowPositionals: true });
    } catch (error) {
        // The first sentence names the option. The rest is advice that does not apply here.
        throw usageError(`${error.message.split(/\.(?:\s|$)/)[0]}.`);
    }
}

async function main(args) {
    const command = Object.hasOwn(COMMANDS, args[0]) ? COMMANDS[args[0]] : null;
    const { values, positionals } = parse(command ? args.slice(1) : args, command?.options);
    if (values.help || args[0] === 'help') return print((await import('./help.js')).HELP);
    if (values.version) return print((await import('./help.js')).readVersion());
    // What was typed is not repeated, since it may be a link.
    if (!command) throw usageError('Give one of the commands send, open or serve.');
    const { run } = await command.load();
    return run(values, positionals, process.env);
}

try {
    await main(process.argv.slice(2));
} catch (error) {
    // Only our own messages are sure to quote no secret.
    const isOurs = error instanceof CommandError;
    tell(isOurs ? error.message : `Something went wrong (${error.code ?? error.name}).`);
    process.exitCode = isOurs ? error.exitCode : EXIT.failed;
}
