/** A failure that a person can be told about: `errors.<code>` in the locales, filled in with `details`. */
export class NoteError extends Error {
    constructor(code, details = {}) {
        super(code);
        this.name = 'NoteError';
        this.code = code;
        this.details = details;
    }
}

/** Drops a foreign error's message, which may quote a secret. */
export const toNoteError = (error) => (error instanceof NoteError ? error : new NoteError('unexpected'));
