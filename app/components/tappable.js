import { Pressable } from 'react-native';

export default function Tappable({ role = 'button', style, disabled, onPress, ...props }) {
    // react-native-web presses only buttons on Space.
    function pressOnSpace(event) {
        if (role === 'button' || event.key !== ' ' || disabled) return;
        event.preventDefault();
        onPress();
    }

    return (
        <Pressable
            {...props}
            role={role}
            disabled={disabled}
            onPress={() => onPress()}
            onKeyDown={pressOnSpace}
            style={({ pressed }) => [style, { opacity: disabled ? 0.45 : pressed ? 0.7 : 1 }]}
        />
    );
}
