import { decide } from '../notes/note_rules.js';
import { footprint } from '../stores/storage_cap.js';

export function createMemoryStore(maxStorageBytes = Infinity) {
    const notes = new Map();
    const hasRoomFor = (note) =>
        [note, ...notes.values()].reduce((bytes, each) => bytes + footprint(each), 0) <= maxStorageBytes;

    return {
        async run(command) {
            const note = notes.get(command.id) ?? null;
            const { reply, insert, update } = decide(note, command, hasRoomFor);
            if (insert) notes.set(insert.id, insert);
            if (update) Object.assign(note, update);
            return reply;
        },
    };
}
