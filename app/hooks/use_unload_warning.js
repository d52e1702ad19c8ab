import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Has a browser ask before it closes or reloads the page. */
export function useUnloadWarning(active) {
    useEffect(() => {
        if (!active || Platform.OS !== 'web') return undefined;
        const warn = (event) => event.preventDefault();
        addEventListener('beforeunload', warn);
        return () => removeEventListener('beforeunload', warn);
    }, [active]);
}
