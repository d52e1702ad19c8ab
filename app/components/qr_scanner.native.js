import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import Button from './button';
import Notice from './notice';

/** Reports each code once for as long as it stays in view. Scanning goes on unless `onScanned` returns true. */
export default function QrScanner({ onScanned }) {
    const { t } = useTranslation();
    const [permission, requestPermission] = useCameraPermissions();
    const [mode, setMode] = useState('closed');
    const lastCode = useRef(null);

    async function open() {
        lastCode.current = null;
        setMode((await requestPermission()).granted ? 'scanning' : 'refused');
    }

    function report({ data }) {
        if (data === lastCode.current) return;
        lastCode.current = data;
        if (onScanned(data) === true) setMode('closed');
    }

    if (mode === 'scanning') {
        return (
            <>
                <View style={styles.frame}>
                    <CameraView
                        testID="camera"
                        style={styles.camera}
                        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
                        onBarcodeScanned={report}
                    />
                </View>
                <Button kind="neutral" label={t('open.stop_scan')} onPress={() => setMode('closed')} />
            </>
        );
    }
    return (
        <>
            <Button kind="quiet" icon="qrcode-scan" label={t('open.scan')} onPress={open} />
            {mode === 'refused' && <Notice tone="alert">{t('open.camera_refused')}</Notice>}
            {mode === 'refused' && permission?.canAskAgain === false && (
                <Button
                    kind="neutral"
                    label={t('open.system_settings')}
                    onPress={() => Linking.openSettings()}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    frame: { aspectRatio: 1, overflow: 'hidden', borderRadius: 8 },
    camera: { flex: 1 },
});
