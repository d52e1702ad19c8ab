import { View } from 'react-native';

/** A CSS transition does what Reanimated does on a phone, and keeps that library out of the web build. */
export default function CountdownFill({ to, style }) {
    const glide = {
        transitionProperty: 'width',
        transitionDuration: '1s',
        transitionTimingFunction: 'linear',
    };
    return <View style={[style, glide, { width: `${to * 100}%` }]} />;
}
