import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export const makeTempFolder = () => mkdtemp(join(tmpdir(), 'secret-note-'));

/** Gives `work` a folder and a SQLite database's place in it, and removes the folder afterwards. */
export async function inTempFolder(work) {
    const folder = await makeTempFolder();
    const databasePath = join(folder, 'notes.sqlite');
    try {
        return await work({ folder, databasePath, env: { DATABASE_URL: `sqlite:${databasePath}` } });
    } finally {
        await rm(folder, { recursive: true, force: true });
    }
}
