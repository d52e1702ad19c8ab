import { randomBytes } from 'node:crypto';
import { appendFileSync, rmSync, statfsSync, statSync } from 'node:fs';
import { dirname } from 'node:path';

import { OWNER_ONLY } from './open_database.js';

const RESERVE_BYTES = 16 * 1024 * 1024;
const PIECES = 32;

/**
 * Counting a view and burning a note are writes too. This file keeps room for them: it is given up when the disk
 * fills, and new notes are refused until there is room for it again.
 */
export function createDiskReserve(path) {
    const folder = dirname(path);
    const { blocks, bsize } = statfsSync(folder);
    // Some file systems report no size at all.
    const bytes = Math.min(RESERVE_BYTES, (blocks * bsize) / 4 || RESERVE_BYTES);
    let isHeld = statSync(path, { throwIfNoEntry: false })?.size === bytes;

    function release() {
        isHeld = false;
        rmSync(path, { force: true });
    }

    function restore() {
        if (isHeld) return true;
        const disk = statfsSync(folder);
        // With no margin, the very next notes would cost the reserve again.
        if (disk.blocks > 0 && disk.bavail * disk.bsize < 1.5 * bytes) return false;
        try {
            // Zeros would take no room on a file system that compresses.
            const piece = randomBytes(bytes / PIECES);
            release();
            for (let count = 0; count < PIECES; count++) appendFileSync(path, piece, { mode: OWNER_ONLY });
            isHeld = true;
        } catch {
            release();
        }
        return isHeld;
    }

    return { bytes, isHeld: () => isHeld, release, restore };
}
