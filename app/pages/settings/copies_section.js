import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ActionRow from '../../components/action_row';
import AppText from '../../components/app_text';
import ConfirmDialog from '../../components/confirm_dialog';
import Section from '../../components/section';
import { useNotes } from '../../state/notes_store';
import { wipeCopies } from '../../state/saved_copies';

export default function CopiesSection() {
    const { t } = useTranslation();
    const count = useNotes(({ records }) => records.filter((record) => record.savedCopyId).length);
    const [asking, setAsking] = useState(false);
    return (
        <Section title={t('copies.section')}>
            <AppText>{t('copies.count', { count })}</AppText>
            <ActionRow
                destructive
                icon="delete"
                label={t('copies.wipe')}
                disabled={count === 0}
                onPress={() => setAsking(true)}
            />
            {asking && (
                <ConfirmDialog
                    title={t('copies.wipe_title')}
                    message={t('copies.wipe_message')}
                    confirmLabel={t('copies.wipe_confirm')}
                    onConfirm={wipeCopies}
                    onClose={() => setAsking(false)}
                />
            )}
        </Section>
    );
}
