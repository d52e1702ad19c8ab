import { StyleSheet, View } from 'react-native';

/** Side by side while there is room, and wrapped when the text is long or large. */
export default function Row({ style, ...props }) {
    return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
});
