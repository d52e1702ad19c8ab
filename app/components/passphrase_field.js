import { useTranslation } from 'react-i18next';
import IconButton from './icon_button';
import TextField from './text_field';

export default function PassphraseField({ shown, onShownChange, ...props }) {
    const { t } = useTranslation();
    const toggle = (
        <IconButton
            icon={shown ? 'eye-off' : 'eye'}
            label={t(shown ? 'read.hide' : 'read.show')}
            onPress={() => onShownChange(!shown)}
        />
    );
    return <TextField {...props} variant="secret" secureTextEntry={!shown} after={toggle} />;
}
