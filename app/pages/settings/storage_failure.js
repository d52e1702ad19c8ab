import { useTranslation } from 'react-i18next';
import Button from '../../components/button';
import Notice from '../../components/notice';
import Screen from '../../components/screen';

/** Going on with default settings could send a Tor user's requests directly. */
export default function StorageFailure({ onRetry }) {
    const { t } = useTranslation();
    return (
        <Screen title={t('read.product')}>
            <Notice tone="alert">{t('errors.storage_unreadable')}</Notice>
            <Button label={t('read.try_again')} onPress={onRetry} />
        </Screen>
    );
}
