import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { copyText } from '../device/clipboard';
import { moveFocusTo } from '../device/screen_reader';
import Button from './button';
import Notice from './notice';
import Row from './row';
import SecretText from './secret_text';

/** A secret with its Copy button. `children` are further buttons. */
export default function CopyableText({
    text,
    variant,
    copyLabel,
    copyKind,
    takesFocus = false,
    onCopied,
    children,
}) {
    const { t } = useTranslation();
    const shown = useRef(null);
    const [copied, setCopied] = useState(null);

    useEffect(() => {
        if (takesFocus) moveFocusTo(shown.current);
    }, [takesFocus]);

    async function copy() {
        const succeeded = await copyText(text, shown.current);
        setCopied(succeeded);
        if (succeeded) onCopied?.();
    }

    return (
        <>
            <SecretText ref={shown} tabIndex={-1} variant={variant} testID={variant ?? 'note'}>
                {text}
            </SecretText>
            <Row>
                <Button
                    shares
                    kind={copyKind}
                    icon="content-copy"
                    label={copyLabel ?? t('read.copy')}
                    onPress={copy}
                />
                {children}
            </Row>
            {copied === true && <Notice tone="accent">{t('read.copied')}</Notice>}
            {copied === false && <Notice tone="alert">{t('read.copy_refused')}</Notice>}
        </>
    );
}
