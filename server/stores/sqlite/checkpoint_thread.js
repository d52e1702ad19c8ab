import { parentPort, workerData } from 'node:worker_threads';

import { connect } from './open_database.js';

const { path, isBusy } = workerData;
const db = connect(path);

parentPort.on('message', (message) => {
    if (message === 'close') {
        db.close();
        parentPort.close();
        return;
    }
    try {
        db.pragma('wal_checkpoint(PASSIVE)');
    } catch {
        // The database thread sees the backlog grow, tries for itself, and deals with the error.
    }
    Atomics.store(isBusy, 0, 0);
    Atomics.notify(isBusy, 0);
});
