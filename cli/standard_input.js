import { CommandError, EXIT } from './command_error.js';

// Far above any note, and keeps an endless pipe from filling the memory.
const MAX_BYTES = 1024 * 1024;

async function readTyped(what) {
    const { ask } = await import('./terminal.js');
    const typed = await ask('', {
        lines: [`Type or paste ${what}, then press Ctrl-D on an empty line.`],
        maxLines: Infinity,
        errorIfNoTerminal: new CommandError(EXIT.badInput, `Give ${what} through a pipe or from a file.`),
    });
    return typed ?? '';
}

/** All of standard input as text. `what` names it in messages. */
export async function readStandardInput(what) {
    if (process.stdin.isTTY) return readTyped(what);

    const chunks = [];
    let length = 0;
    for await (const chunk of process.stdin) {
        length += chunk.length;
        if (length > MAX_BYTES) {
            throw new CommandError(EXIT.badInput, `Standard input is over 1 MiB, far too long for ${what}.`);
        }
        chunks.push(chunk);
    }
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(Buffer.concat(chunks));
    } catch {
        throw new CommandError(
            EXIT.badInput,
            'Standard input is not valid UTF-8. Save the text as UTF-8, or encode a binary file with base64.',
        );
    }
}
