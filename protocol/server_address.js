import { NoteError } from './note_error.js';

// Hosts whose traffic does not cross the open internet, or that Tor already encrypts and authenticates.
const PLAIN_HTTP_HOSTS = [
    /(^|\.)localhost$/,
    /\.onion$/,
    /^(127|10)(\.\d+){3}$/,
    /^(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2}$/,
    /^\[(::1|f[cd][\da-f]{2}:.*)\]$/,
];

const allowsPlainHttp = (hostname) => PLAIN_HTTP_HOSTS.some((pattern) => pattern.test(hostname));

function parseUrl(text) {
    try {
        return new URL(text);
    } catch {
        throw new NoteError('bad_address');
    }
}

/** Turns an address as people type it into `scheme://host[:port][/path]`, with no slash at the end. */
export function normalizeServerAddress(typed) {
    const text = typed.trim();
    const hasScheme = text.includes('://');
    const url = parseUrl(hasScheme ? text : `https://${text}`);
    const hostname = url.hostname.toLowerCase();
    if (/\s/.test(text) || !/^https?:$/.test(url.protocol) || url.username || url.password) {
        throw new NoteError('bad_address');
    }
    if (!hasScheme && allowsPlainHttp(hostname)) return normalizeServerAddress(`http://${text}`);
    if (url.protocol === 'http:' && !allowsPlainHttp(hostname)) throw new NoteError('needs_https');
    return `${url.protocol}//${url.host.toLowerCase()}${url.pathname.replace(/\/+$/, '')}`;
}
