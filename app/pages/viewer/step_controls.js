import { useTranslation } from 'react-i18next';
import Button from '../../components/button';
import CopyableText from '../../components/copyable_text';
import ScrambleWait from '../../components/scramble_wait';
import ShareSlots from '../../components/share_slots';
import HideCountdown from './hide_countdown';
import PassphraseStep from './passphrase_step';

/** What goes under the step's words, in the main card. */
export default function StepControls({ flow, state, alerts }) {
    const { t } = useTranslation();
    switch (state.step) {
        case 'loading':
            return <ScrambleWait label={t('common.wait')} />;
        case 'failed':
            return (
                <>
                    {alerts}
                    {state.canRetry && <Button label={t('read.try_again')} onPress={flow.retry} />}
                </>
            );
        case 'shares':
            return (
                <ShareSlots
                    total={state.shares.total}
                    done={state.shares.numbers}
                    icon="key-variant"
                    describe={(number, held) => t(held ? 'read.share_held' : 'read.share_absent', { number })}
                />
            );
        case 'passphrase':
            return <PassphraseStep flow={flow} state={state} alerts={alerts} />;
        case 'confirm':
            return (
                <>
                    {alerts}
                    {state.busy ? (
                        <ScrambleWait label={t('read.revealing')} />
                    ) : (
                        <Button icon="eye" label={t('read.reveal')} onPress={flow.reveal} />
                    )}
                </>
            );
        case 'revealed':
            return (
                <>
                    {state.hideAt && (
                        <HideCountdown secondsLeft={state.secondsLeft} total={state.facts.autoHideSec} />
                    )}
                    <CopyableText takesFocus text={state.text} />
                </>
            );
        default:
            return null;
    }
}
