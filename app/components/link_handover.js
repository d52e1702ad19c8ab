import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { hasShareSheet, openShareSheet } from '../device/share_sheet';
import Button from './button';
import CopyableText from './copyable_text';

const MAX_QR_SIZE = 280;
// The screen's and the section's gutters, on both sides.
const GUTTERS = 64;
// The coarsest code that can hold a link has 37 modules a side, so this margin is always four modules or more.
const MARGIN_SHARE = 4.2 / (37 + 2 * 4.2);

/** A link as a QR code and as text, with the ways to pass it on. It needs no network. */
export default function LinkHandover({ link, copyLabel, sendLabel, copyKind, onHandedOver }) {
    const { t } = useTranslation();
    const size = Math.min(MAX_QR_SIZE, useWindowDimensions().width - GUTTERS);
    const padding = Math.ceil(size * MARGIN_SHARE);
    const send = async () => (await openShareSheet(link)) && onHandedOver?.();

    return (
        <>
            <View accessible role="img" aria-label={t('share.qr_code')} style={[styles.code, { padding }]}>
                <QRCode
                    value={link}
                    size={size - 2 * padding}
                    ecl="M"
                    color="#000000"
                    backgroundColor="#FFFFFF"
                />
            </View>
            <CopyableText
                text={link}
                variant="link"
                copyLabel={copyLabel}
                copyKind={copyKind}
                onCopied={onHandedOver}
            >
                {hasShareSheet() && (
                    <Button
                        shares
                        kind="quiet"
                        icon="share-variant"
                        label={sendLabel ?? t('share.send')}
                        onPress={send}
                    />
                )}
            </CopyableText>
        </>
    );
}

const styles = StyleSheet.create({
    // Scanners expect black on white, whatever the theme.
    code: { alignSelf: 'center', borderRadius: 8, backgroundColor: '#FFFFFF' },
});
