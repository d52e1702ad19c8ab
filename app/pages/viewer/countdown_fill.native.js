import { useEffect } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Glides from `from` to `to` in a second. Each second starts from the clock's value, so it cannot drift. */
export default function CountdownFill({ from, to, style }) {
    const share = useSharedValue(from);

    useEffect(() => {
        share.set(from);
        share.set(withTiming(to, { duration: 1000, easing: Easing.linear }));
    }, [share, from, to]);

    const width = useAnimatedStyle(() => ({ width: `${share.get() * 100}%` }));
    return <Animated.View style={[style, width]} />;
}
