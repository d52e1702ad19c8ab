import { useTranslation } from 'react-i18next';
import LimitLines from '../../components/limit_lines';
import Section from '../../components/section';
import { useDraftField, useDraftProblem } from '../../state/draft_store';
import NewPassphrase from './new_passphrase';

export default function OptionalPassphrase() {
    const { t } = useTranslation();
    const passphrase = useDraftField('passphrase');
    return (
        <Section>
            <NewPassphrase
                label={t('compose.passphrase')}
                error={useDraftProblem('passphrase')}
                {...passphrase}
            />
            {passphrase.value !== '' && (
                <LimitLines lines={[t('limits.guessing'), t('limits.offline_guessing')]} />
            )}
        </Section>
    );
}
