import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** The time, renewed every `intervalMs` while the screen is in front. */
export function useNow(intervalMs) {
    const [now, setNow] = useState(Date.now);
    useFocusEffect(
        useCallback(() => {
            const tick = () => setNow(Date.now());
            const timer = setInterval(tick, intervalMs);
            tick();
            return () => clearInterval(timer);
        }, [intervalMs]),
    );
    return now;
}
