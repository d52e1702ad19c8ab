import { StyleSheet, View } from 'react-native';
import Hint from './hint';
import Icon from './icon';

/** What a choice does not protect against, one short line each. */
export default function LimitLines({ lines }) {
    return lines.map((line) => (
        <View key={line} style={styles.line}>
            <Icon name="information-outline" size={18} tone="muted" />
            <Hint style={styles.text}>{line}</Hint>
        </View>
    ));
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', gap: 8 },
    text: { flex: 1 },
});
