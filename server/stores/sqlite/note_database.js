import { decide } from '../../notes/note_rules.js';
import { footprint } from '../storage_cap.js';
import { openNoteTable } from './note_table.js';
import { openDatabase } from './open_database.js';

export function openNoteDatabase(path, maxStorageBytes) {
    const db = openDatabase(path);
    const notes = openNoteTable(db);
    const hasRoomFor = (note) => notes.storedBytes() + footprint(note) <= maxStorageBytes;

    function sweep({ now, limit }) {
        const expired = notes.expired(now, limit);
        expired.forEach(notes.remove);
        return expired.length;
    }

    function runCommand(command) {
        const note = notes.find(command.id);
        const { reply, insert, update } = decide(note, command, hasRoomFor);
        if (insert && note) notes.remove(note);
        if (insert) notes.insert(insert);
        if (update) notes.update(note, update);
        return reply;
    }

    const commit = db.transaction((jobs) =>
        jobs.map((job) => ({ value: job.sweep ? sweep(job.sweep) : runCommand(job) })),
    );

    function runTogether(jobs) {
        try {
            return commit(jobs);
        } catch (error) {
            return jobs.length > 1 ? jobs.flatMap((job) => runTogether([job])) : [{ failure: error.code }];
        }
    }

    return { runTogether, upkeep: () => db.pragma('wal_checkpoint(TRUNCATE)'), close: () => db.close() };
}
