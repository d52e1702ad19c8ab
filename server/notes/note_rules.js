import { FOUR_SLOT_BYTES, MIN_OPEN_DELAY_SEC } from '../../protocol/limits.js';
import { FULL, GONE, invalid, tooManyTries, WRONG_KEY, WRONG_PASSPHRASE } from './replies.js';

const FREE_TRIES = 5;
const FIRST_WAIT_MS = 5000;
const LONGEST_WAIT_MS = 15 * 60 * 1000;

const ERASED = { burned: true, size: 0, ciphertext: null, lock: null, passHash: null, attempt: null };

const isoTime = (time) => (time === null ? null : new Date(time).toISOString());
const isScheduled = (note, now) => note.openAt !== null && now < note.openAt;
const opensTooLate = (openAt, expiresAt) => openAt !== null && openAt >= expiresAt;
const isLive = (note, now) => note !== null && now < note.expiresAt;
const isManagedBy = (note, manageHash) => note !== null && note.manageHash === manageHash;

export const isReadable = (note, now) => isLive(note, now) && !note.burned && !isScheduled(note, now);

function createdReply(status, { id, expiresAt, openAt }) {
    return { status, body: { id, expiresAt: isoTime(expiresAt), openAt: isoTime(openAt) } };
}

function statusReply(note, now) {
    const waitingStatus = isScheduled(note, now) ? 'scheduled' : 'active';
    const body = {
        status: note.burned ? 'burned' : waitingStatus,
        views: note.views,
        maxViews: note.maxViews,
        expiresAt: isoTime(note.expiresAt),
        openAt: isoTime(note.openAt),
        readAt: isoTime(note.readAt),
    };
    return { status: 200, body };
}

function countWrongTry(note, now) {
    const wrongTries = note.wrongTries + 1;
    if (wrongTries < FREE_TRIES) return { wrongTries };
    const waitMs = Math.min(FIRST_WAIT_MS * 2 ** (wrongTries - FREE_TRIES), LONGEST_WAIT_MS);
    return { wrongTries, nextTryAt: now + waitMs };
}

/** An outcome with a `reply` is a refusal. Either kind may carry an `update`. */
function checkProof(note, { keyHash, passHash, now }) {
    if (keyHash !== note.keyHash) return { reply: WRONG_KEY };
    if (note.passHash === null) return {};
    if (note.nextTryAt !== null && now < note.nextTryAt) return { reply: tooManyTries(note.nextTryAt - now) };
    if (passHash === null) return { reply: WRONG_PASSPHRASE };
    if (passHash !== note.passHash) return { reply: WRONG_PASSPHRASE, update: countWrongTry(note, now) };
    return note.wrongTries > 0 ? { update: { wrongTries: 0, nextTryAt: null } } : {};
}

function create(existing, { id, manageHash, upload, now }, hasRoomFor) {
    if (existing) return { reply: createdReply(200, existing) };

    const expiresAt = now + upload.expiresInSec * 1000;
    const openAt = upload.openAt === null ? null : Date.parse(upload.openAt);
    if (openAt !== null && openAt < now + MIN_OPEN_DELAY_SEC * 1000) {
        return { reply: invalid('openAt', 'must be at least 1 minute ahead') };
    }
    if (opensTooLate(openAt, expiresAt)) {
        return { reply: invalid('openAt', 'must be before the expiry that expiresInSec gives') };
    }
    const size = upload.ciphertext.length;
    const note = {
        id,
        manageHash,
        formatVersion: upload.formatVersion,
        keyHash: upload.keyHash,
        lock: upload.lock,
        passHash: upload.passHash,
        ciphertext: upload.ciphertext,
        size,
        // False for four slots, or the flag would tell a Double bottom note from a Simple one.
        needsPassphrase: upload.lock !== null && size !== FOUR_SLOT_BYTES,
        maxViews: upload.maxViews,
        openImmediately: upload.openImmediately,
        receipt: upload.receipt,
        autoHideSec: upload.autoHideSec,
        createdAt: now,
        openAt,
        expiresAt,
        views: 0,
        readAt: null,
        attempt: null,
        burned: false,
        wrongTries: 0,
        nextTryAt: null,
    };
    return hasRoomFor(note) ? { reply: createdReply(201, note), insert: note } : { reply: FULL };
}

function describe(note, command) {
    if (!isReadable(note, command.now)) return { reply: GONE };
    const proof = command.keyHash === null ? {} : checkProof(note, command);
    if (proof.reply) return proof;
    const body = {
        formatVersion: note.formatVersion,
        maxViews: note.maxViews,
        views: note.views,
        expiresAt: isoTime(note.expiresAt),
        openImmediately: note.openImmediately,
        receipt: note.receipt,
        autoHideSec: note.autoHideSec,
        needsPassphrase: note.needsPassphrase,
        keyHash: note.keyHash,
        lock: note.lock,
    };
    return { reply: { status: 200, body }, update: proof.update };
}

function reveal(note, command) {
    const { attempt, now } = command;
    if (!isReadable(note, now)) return { reply: GONE };
    const proof = checkProof(note, command);
    if (proof.reply) return proof;

    const isResent = attempt !== null && attempt === note.attempt;
    const views = isResent ? note.views : note.views + 1;
    const ciphertext = note.ciphertext.toString('base64');
    const reply = { status: 200, body: { ciphertext, views, maxViews: note.maxViews } };
    if (isResent) return { reply, update: proof.update };

    const counted = { views, attempt, readAt: note.receipt ? (note.readAt ?? now) : null };
    return { reply, update: Object.assign(counted, proof.update, views === note.maxViews ? ERASED : null) };
}

function status(note, { manageHash, now }) {
    return { reply: isManagedBy(note, manageHash) ? statusReply(note, now) : GONE };
}

function changeExpiry(note, { manageHash, expiry, now }) {
    if (!isManagedBy(note, manageHash) || note.burned) return { reply: GONE };
    if (expiry.refusal) return { reply: expiry.refusal };
    const update = { expiresAt: now + expiry.value.expiresInSec * 1000 };
    if (opensTooLate(note.openAt, update.expiresAt)) {
        return { reply: invalid('expiresInSec', 'must end after openAt') };
    }
    return { reply: statusReply({ ...note, ...update }, now), update };
}

function burn(note, { manageHash }) {
    if (!isManagedBy(note, manageHash)) return { reply: GONE };
    return { reply: { status: 204 }, update: note.burned ? undefined : ERASED };
}

const RULES = { create, describe, reveal, status, changeExpiry, burn };

/**
 * Every rule about notes, as one pure function. A store looks up the note (or null), calls this while nothing
 * else can change that note, makes the `insert` or `update` durable, and only then hands on the `reply`.
 * An `insert` replaces an expired note of the same ID. Only `reveal` reads `note.ciphertext`.
 */
export function decide(stored, command, hasRoomFor) {
    return RULES[command.rule](isLive(stored, command.now) ? stored : null, command, hasRoomFor);
}
