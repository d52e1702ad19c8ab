import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/button';
import CopyableText from '../../components/copyable_text';
import Section from '../../components/section';

/** The last chance to note a generated passphrase. Hidden at first, since this screen is shown to others. */
export default function PassphraseReminder({ passphrases }) {
    const { t } = useTranslation();
    const [shown, setShown] = useState(false);
    return (
        <Section>
            <Button
                kind="quiet"
                icon={shown ? 'eye-off' : 'eye'}
                label={t(shown ? 'share.hide_passphrase' : 'share.show_passphrase')}
                onPress={() => setShown(!shown)}
            />
            {shown &&
                passphrases.map((passphrase) => (
                    <CopyableText
                        key={passphrase}
                        text={passphrase}
                        copyKind="quiet"
                        copyLabel={t('share.copy_passphrase')}
                    />
                ))}
        </Section>
    );
}
