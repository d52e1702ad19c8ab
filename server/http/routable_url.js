export const VIEWER_PATH = '/n/';

const UNROUTABLE_ID = /^\/notes\/(?![\w-]{22}(?:[/?]|$))[^/?]*/;

/**
 * Replaces what the router would refuse or treat specially, such as a broken escape or a very long segment.
 * Whatever follows /n/ is the viewer's business, and every malformed ID gets the same answer as a missing note.
 */
export function routableUrl(url) {
    return url.startsWith(VIEWER_PATH) ? VIEWER_PATH : url.replace(UNROUTABLE_ID, '/notes/-');
}
