import { useTranslation } from 'react-i18next';
import IconButton from '../../components/icon_button';

export default function RefreshButton({ busy, onPress }) {
    const { t } = useTranslation();
    return (
        <IconButton
            icon={busy ? 'timer-sand' : 'refresh'}
            label={t('notes.refresh')}
            aria-busy={busy}
            onPress={onPress}
        />
    );
}
