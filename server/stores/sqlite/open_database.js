import { chmodSync, existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import Database from 'better-sqlite3';

import { pendingMigrations } from '../schema.js';

export const OWNER_ONLY = 0o600;

const MIGRATIONS = [
    `CREATE TABLE notes (
        row_number INTEGER PRIMARY KEY,
        id TEXT NOT NULL,
        manage_hash TEXT NOT NULL,
        format_version INTEGER NOT NULL,
        key_hash TEXT NOT NULL,
        size INTEGER NOT NULL,
        needs_passphrase INTEGER NOT NULL,
        max_views INTEGER NOT NULL,
        open_immediately INTEGER NOT NULL,
        receipt INTEGER NOT NULL,
        auto_hide_sec INTEGER,
        created_at INTEGER NOT NULL,
        open_at INTEGER,
        expires_at INTEGER NOT NULL,
        views INTEGER NOT NULL,
        read_at INTEGER,
        attempt TEXT,
        burned INTEGER NOT NULL,
        wrong_tries INTEGER NOT NULL,
        next_try_at INTEGER,
        locked INTEGER NOT NULL,
        cells TEXT NOT NULL
    ) STRICT;
    CREATE UNIQUE INDEX notes_by_id ON notes (id);
    CREATE INDEX notes_by_expiry ON notes (expires_at);
    CREATE TABLE cells (cell INTEGER PRIMARY KEY, bytes BLOB NOT NULL) STRICT;
    CREATE TABLE vacant_cells (cell INTEGER PRIMARY KEY) STRICT;`,
];

// SQLite gives its log and index the permissions of the database, so that file comes first.
function makePrivate(path) {
    mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
    if (!existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: OWNER_ONLY });
    for (const file of [path, `${path}-wal`, `${path}-shm`].filter(existsSync)) chmodSync(file, OWNER_ONLY);
}

export function openDatabase(path) {
    makePrivate(path);
    const db = new Database(path);
    try {
        const migrations = pendingMigrations(MIGRATIONS, db.pragma('user_version', { simple: true }));
        db.exec(`
            PRAGMA journal_mode = WAL;
            PRAGMA synchronous = FULL;
            PRAGMA fullfsync = ON;
            PRAGMA secure_delete = ON;
            PRAGMA temp_store = MEMORY;
            PRAGMA cache_size = -4096;
        `);
        if (migrations.length > 0) {
            const script = `${migrations.join('\n')} PRAGMA user_version = ${MIGRATIONS.length};`;
            db.transaction(() => db.exec(script)).immediate();
        }
        return db;
    } catch (error) {
        db.close();
        throw error;
    }
}
