import { LOCK_BYTES } from '../../../protocol/limits.js';
import { columnOf, ROW_FIELDS } from '../schema.js';
import { footprint, NOTE_OVERHEAD_BYTES } from '../storage_cap.js';
import { openCellTable } from './cell_table.js';

const FIELDS = [...ROW_FIELDS, 'locked', 'cells'];
const FLAGS = ['needsPassphrase', 'openImmediately', 'receipt', 'burned', 'locked'];
const COLUMNS = FIELDS.map(columnOf).join(', ');

// A note's cells hold its lock and passHash, if it has them, and then its ciphertext.
const LOCK_AND_HASH_BYTES = LOCK_BYTES + 32;

const toColumn = (value) => (typeof value === 'boolean' ? Number(value) : value);

export function openNoteTable(db) {
    const cellTable = openCellTable(db);
    const select = db.prepare(`SELECT ${COLUMNS}, row_number FROM notes WHERE id = ?`).raw();
    const insertRow = db.prepare(`INSERT INTO notes (${COLUMNS}) VALUES (${FIELDS.map(() => '?')})`);
    const deleteRow = db.prepare('DELETE FROM notes WHERE row_number = ?');
    const expired = db.prepare('SELECT id FROM notes WHERE expires_at <= ? LIMIT ?').pluck();
    let storedBytes = db.prepare('SELECT total(size + ?) FROM notes').pluck().get(NOTE_OVERHEAD_BYTES);

    function find(id) {
        const row = select.get(id);
        if (!row) return null;
        const note = Object.fromEntries(FIELDS.map((field, index) => [field, row[index]]));
        for (const flag of FLAGS) note[flag] = note[flag] === 1;
        note.rowNumber = row.at(-1);
        const bytes = cellTable.read(JSON.parse(note.cells));
        const start = note.locked ? LOCK_AND_HASH_BYTES : 0;
        note.lock = note.locked ? bytes.toString('base64url', 0, LOCK_BYTES) : null;
        note.passHash = note.locked ? bytes.toString('base64url', LOCK_BYTES, start) : null;
        note.ciphertext = bytes.toString('base64', start, start + note.size);
        return note;
    }

    function remove(note) {
        cellTable.erase(JSON.parse(note.cells));
        deleteRow.run(note.rowNumber);
        storedBytes -= footprint(note);
    }

    return {
        find,
        remove,
        storedBytes: () => storedBytes,
        expired: (now, limit) => expired.all(now, limit).map(find),
        insert(note) {
            const parts = [note.lock ?? '', note.passHash ?? '', note.ciphertext];
            const cells = cellTable.write(Buffer.concat(parts.map((part) => Buffer.from(part, 'base64'))));
            const row = ROW_FIELDS.map((field) => toColumn(note[field]));
            insertRow.run(...row, toColumn(note.lock !== null), JSON.stringify(cells));
            storedBytes += footprint(note);
        },
        update(note, update) {
            const next = { ...note, ...update };
            if (update.burned) {
                cellTable.erase(JSON.parse(note.cells));
                Object.assign(next, { cells: '[]', locked: false });
                storedBytes -= note.size;
            }
            deleteRow.run(note.rowNumber);
            insertRow.run(FIELDS.map((field) => toColumn(next[field])));
        },
    };
}
