import { useCallback, useRef, useState } from 'react';
import { toNoteError } from '../../protocol/note_error.js';

/** Runs one piece of work at a time. `run` resolves to whether it succeeded, and a failure becomes `error`. */
export function useAction() {
    const running = useRef(false);
    const [state, setState] = useState({ busy: false, error: null });

    const run = useCallback(async (work) => {
        if (running.current) return false;
        running.current = true;
        setState({ busy: true, error: null });
        let error = null;
        try {
            await work();
        } catch (failure) {
            error = toNoteError(failure);
        }
        running.current = false;
        setState({ busy: false, error });
        return error === null;
    }, []);

    return { ...state, run };
}
