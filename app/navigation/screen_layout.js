import { useIsFocused } from '@react-navigation/native';
import { Platform, View } from 'react-native';

function HiddenWhenCovered({ children }) {
    return <View style={{ flex: 1, display: useIsFocused() ? 'flex' : 'none' }}>{children}</View>;
}

/** In a browser, the Tab key would otherwise reach the controls of screens that lie underneath. */
export const hideWhenCovered = ({ children }) =>
    Platform.OS === 'web' ? <HiddenWhenCovered>{children}</HiddenWhenCovered> : children;
