import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import CopyableText from '../../components/copyable_text';
import LimitLines from '../../components/limit_lines';
import Screen from '../../components/screen';
import Section from '../../components/section';
import CaptureShield from '../../device/capture_shield';
import { useAppStateChange } from '../../hooks/use_app_state';
import { useOutgoing } from '../../hooks/use_outgoing';

export default function SavedCopy({ navigation }) {
    const { t } = useTranslation();
    const { text } = useOutgoing();
    // Whoever picks the phone up next has to pass the lock again.
    useAppStateChange(useCallback((state) => state === 'background' && navigation.goBack(), [navigation]));

    return (
        <Screen title={t('copies.title')} onBack={navigation.goBack}>
            <CaptureShield />
            <Section>
                <CopyableText takesFocus text={text} />
            </Section>
            <LimitLines lines={[t('limits.copy')]} />
        </Screen>
    );
}
