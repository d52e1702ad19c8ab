import { useEffect, useState } from 'react';
import { dropOutgoing, useHandoff } from '../state/handoff_store';

/** The note that this screen was opened to show. It is forgotten when the screen closes. */
export function useOutgoing() {
    const [outgoing] = useState(() => useHandoff.getState().outgoing);
    useEffect(() => () => dropOutgoing(outgoing), [outgoing]);
    return outgoing;
}
