import { StyleSheet, View } from 'react-native';
import AppText from '../../components/app_text';
import IconButton from '../../components/icon_button';

export default function Stepper({ label, lessLabel, moreLabel, value, min, max, onChange }) {
    return (
        <View style={styles.stepper}>
            <AppText style={styles.label}>{label}</AppText>
            <IconButton
                icon="minus-circle"
                tone="accent"
                label={lessLabel}
                disabled={value <= min}
                onPress={() => onChange(value - 1)}
            />
            <AppText variant="title" style={styles.value}>
                {value}
            </AppText>
            <IconButton
                icon="plus-circle"
                tone="accent"
                label={moreLabel}
                disabled={value >= max}
                onPress={() => onChange(value + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
    label: { flex: 1 },
    value: { minWidth: 28, textAlign: 'center' },
});
