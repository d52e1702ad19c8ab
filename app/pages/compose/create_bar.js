import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Button from '../../components/button';
import ErrorNotice from '../../components/error_notice';
import ScrambleWait from '../../components/scramble_wait';
import { useUnloadWarning } from '../../hooks/use_unload_warning';
import { createNote } from '../../state/create_note';
import { useDraftStore, useHasDraftText } from '../../state/draft_store';

export default function CreateBar() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const sending = useDraftStore((state) => state.sending);
    // The wrong field may be scrolled out of sight.
    const error = useDraftStore((state) => state.error ?? Object.values(state.problems ?? {})[0]);
    useUnloadWarning(useHasDraftText());

    async function create() {
        Keyboard.dismiss();
        if (!(await createNote())) return;
        navigation.navigate('notes');
        navigation.navigate('Share');
    }

    return (
        <>
            <ErrorNotice error={error} />
            {sending ? (
                <ScrambleWait label={t('compose.sealing')} />
            ) : (
                <Button icon="lock" label={t('compose.create')} onPress={create} />
            )}
        </>
    );
}
