import { useEffect } from 'react';
import { AppState } from 'react-native';

/** `onChange` must be stable. It is told 'active', 'inactive' or 'background'. */
export function useAppStateChange(onChange) {
    useEffect(() => {
        const subscription = AppState.addEventListener('change', onChange);
        return () => subscription.remove();
    }, [onChange]);
}
