import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnloadWarning } from '../hooks/use_unload_warning';
import ConfirmDialog from './confirm_dialog';

/** While there is a `warning` (`{ title, message }`), asks before the screen is left by any route. */
export default function LeaveGuard({ warning }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [heldAction, setHeldAction] = useState(null);

    usePreventRemove(Boolean(warning), ({ data }) => setHeldAction(data.action));
    useUnloadWarning(Boolean(warning));

    if (heldAction && !warning) setHeldAction(null);
    if (!heldAction || !warning) return null;
    return (
        <ConfirmDialog
            {...warning}
            cancelLabel={t('common.stay')}
            confirmLabel={t('common.leave')}
            onConfirm={() => navigation.dispatch(heldAction)}
            onClose={() => setHeldAction(null)}
        />
    );
}
