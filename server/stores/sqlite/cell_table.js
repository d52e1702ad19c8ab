// Three cells fill a page, and one holds a note of up to about 1,250 characters.
const CELL_BYTES = 1344;

/**
 * Keeps secrets in cells of one size, which are appended or overwritten but never deleted.
 *
 * Deleting or resizing rows makes SQLite rebalance its pages, which can leave a copy of a neighbouring row in a
 * page's unused space. `secure_delete` does not clear such a copy when that row is deleted in its turn. A cell
 * never moves, so zeroing it erases the only copy in the database file.
 */
export function openCellTable(db) {
    const append = db.prepare('INSERT INTO cells (bytes) VALUES (?)');
    const overwrite = db.prepare('UPDATE cells SET bytes = ? WHERE cell = ?');
    const select = db.prepare('SELECT bytes FROM cells WHERE cell = ?').pluck();
    const firstVacant = db.prepare('SELECT cell FROM vacant_cells ORDER BY cell LIMIT ?').pluck();
    const occupyUpTo = db.prepare('DELETE FROM vacant_cells WHERE cell <= ?');
    const vacate = db.prepare('INSERT INTO vacant_cells (cell) VALUES (?)');
    const zeros = Buffer.alloc(CELL_BYTES);

    return {
        /** Gives the numbers of the cells that now hold `bytes`. */
        write(bytes) {
            const count = Math.ceil(bytes.length / CELL_BYTES);
            const padded = Buffer.concat([bytes], count * CELL_BYTES);
            const cells = firstVacant.all(count);
            if (cells.length > 0) occupyUpTo.run(cells.at(-1));
            for (let index = 0; index < count; index++) {
                const part = padded.subarray(index * CELL_BYTES, (index + 1) * CELL_BYTES);
                if (index < cells.length) overwrite.run(part, cells[index]);
                else cells.push(append.run(part).lastInsertRowid);
            }
            return cells;
        },
        read: (cells) => Buffer.concat(cells.map((cell) => select.get(cell))),
        erase(cells) {
            for (const cell of cells) {
                overwrite.run(zeros, cell);
                vacate.run(cell);
            }
        },
    };
}
