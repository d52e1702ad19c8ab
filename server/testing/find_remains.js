import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/**
 * The numbers of the marked notes of which anything is left in any file of `folder`. Another process does the
 * reading, because closing a file would release this process's SQLite locks on it.
 */
export async function findRemains(folder) {
    const search = promisify(execFile)('grep', ['-rahoE', 'MARK[0-9]{8}', folder], {
        env: { PATH: process.env.PATH, LC_ALL: 'C' },
        maxBuffer: 2 ** 28,
    });
    const { stdout } = await search.catch((error) => (error.code === 1 ? error : Promise.reject(error)));
    return new Set(stdout.match(/\d+/g)?.map(Number));
}

/** Draft options for a note whose ciphertext, lock and passHash all repeat its number. */
export function markedNote(number, bytes) {
    const mark = `MARK${String(number).padStart(8, '0')}`;
    return {
        ciphertext: Buffer.alloc(bytes, mark.padEnd(48, '.')).toString('base64'),
        lock: mark.padEnd(214, 'A'),
        passHash: mark.padEnd(43, 'A'),
    };
}
