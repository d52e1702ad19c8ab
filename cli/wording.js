// The shared English messages, and which exit code goes with each failure.
import { joinMessages } from '../protocol/locales/join_messages.js';
import reading from '../protocol/locales/reading/en.js';
import sending from '../protocol/locales/sending/en.js';
import { describeError } from '../protocol/read_wording.js';
import { createTranslator } from '../protocol/translate.js';
import { CommandError, EXIT } from './command_error.js';

const ERRORS_BY_EXIT = {
    badInput: [
        ...['text_empty', 'text_too_long', 'too_large', 'passphrase_blank', 'passphrase_required'],
        ...['bad_address', 'needs_https', 'no_link', 'damaged_link', 'several_notes', 'paste_too_long'],
    ],
    locked: ['wrong_passphrase', 'too_many_tries'],
    unavailable: ['no_connection', 'bad_reply', 'rate_limited', 'full'],
};

export const t = createTranslator('en', joinMessages(reading, sending));

export const formatTime = (time) =>
    new Date(time).toLocaleString('en-GB', { dateStyle: 'long', timeStyle: 'short' });

/** Turns a NoteError into the end of the command. */
export function toCommandError(error, ...moreLines) {
    const exit = Object.keys(ERRORS_BY_EXIT).find((name) => ERRORS_BY_EXIT[name].includes(error.code));
    const { cause } = error.details;
    const message = cause ? t(`errors.server_${cause}`) : describeError(t, error);
    return new CommandError(EXIT[exit ?? 'failed'], message, ...moreLines);
}
