// Secrets on their way to another screen. Route parameters would keep them in the navigation state.
import { create } from 'zustand';

/**
 * `outgoing`: `{ noteId, text, links, threshold, hasPassphrase, passphrases, fromCopy }`, for Share and Saved copy.
 * `copy`: whether the outgoing note's copy is 'saving', 'saved' or 'failed'; null if none is wanted.
 * `incoming`: the text in Open's field, for Viewer.
 */
export const useHandoff = create(() => ({ outgoing: null, copy: null, incoming: '' }));

export const dropOutgoing = (outgoing) =>
    useHandoff.setState((state) => (state.outgoing === outgoing ? { outgoing: null, copy: null } : state));

export const setIncoming = (incoming) => useHandoff.setState({ incoming });
