import { useTranslation } from 'react-i18next';
import Hint from './hint';

/** expo-camera would load its decoder from another origin, so the web build does not scan. */
export default function QrScanner() {
    const { t } = useTranslation();
    return <Hint>{t('open.scan_in_browser')}</Hint>;
}
