import { AccessibilityInfo, Platform } from 'react-native';

export function moveFocusTo(node) {
    if (!node) return;
    if (Platform.OS === 'web') node.focus();
    else AccessibilityInfo.sendAccessibilityEvent(node, 'focus');
}
