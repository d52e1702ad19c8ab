import { useNetworkState } from 'expo-network';
import { useTranslation } from 'react-i18next';
import Notice from './notice';

/** Only informs: a server on this device can be reached without any network. */
export default function OfflineNotice() {
    const { t } = useTranslation();
    return useNetworkState().isConnected === false ? <Notice>{t('common.offline')}</Notice> : null;
}
