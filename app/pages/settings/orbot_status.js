import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import Button from '../../components/button';
import Hint from '../../components/hint';
import Notice from '../../components/notice';
import { isOrbotInstalled } from '../../device/proxy_route';
import { useAppStateChange } from '../../hooks/use_app_state';

export default function OrbotStatus() {
    const { t } = useTranslation();
    const [installed, setInstalled] = useState(null);

    const check = useCallback(() => {
        isOrbotInstalled().then(setInstalled);
    }, []);
    useEffect(check, [check]);
    useAppStateChange(check);

    return (
        <>
            {Platform.OS === 'ios' && <Notice>{t('errors.tor_on_ios')}</Notice>}
            {Platform.OS !== 'ios' && installed && <Hint>{t('network.orbot_ready')}</Hint>}
            {installed === false && (
                <>
                    <Notice>{t('network.orbot_guidance')}</Notice>
                    <Button
                        kind="quiet"
                        icon="open-in-new"
                        label={t('network.get_orbot')}
                        onPress={() => Linking.openURL('https://orbot.app')}
                    />
                </>
            )}
        </>
    );
}
