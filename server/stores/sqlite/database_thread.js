import { parentPort, receiveMessageOnPort, workerData } from 'node:worker_threads';

import { openNoteDatabase } from './note_database.js';

const UPKEEP_EVERY_MS = 1000;

function open() {
    try {
        return openNoteDatabase(workerData.path, workerData.maxStorageBytes);
    } catch (error) {
        // The driver's own error class loses its message on the way to the main thread.
        throw new Error(error.message);
    }
}

const database = open();
const upkeep = setInterval(database.upkeep, UPKEEP_EVERY_MS);

// Whatever arrived during the previous commit shares the next one. Results go back in the order of the jobs.
parentPort.on('message', (first) => {
    const jobs = [];
    let message = first;
    while (Array.isArray(message)) {
        jobs.push(...message);
        message = receiveMessageOnPort(parentPort)?.message;
    }
    if (jobs.length > 0) parentPort.postMessage(database.runTogether(jobs));
    if (message === 'close') {
        clearInterval(upkeep);
        database.close();
        parentPort.close();
    }
});
parentPort.postMessage('ready');
