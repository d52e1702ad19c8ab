import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Toast from './components/toast';
import { FONT_FILES } from './fonts';
import './i18n';
import RootStack from './navigation/root_stack';
import StorageFailure from './pages/settings/storage_failure';
import { loadNotes } from './state/notes_store';
import { loadSettings } from './state/settings_store';
import ThemeProvider from './theme_context';

export default function Root() {
    const [fontsLoaded, fontError] = useFonts(FONT_FILES);
    const [storage, setStorage] = useState('loading');

    useEffect(() => {
        if (storage !== 'loading') return;
        Promise.all([loadSettings(), loadNotes()]).then(
            () => setStorage('ready'),
            () => setStorage('failed'),
        );
    }, [storage]);

    if (storage === 'loading' || !(fontsLoaded || fontError)) return null;
    return (
        <SafeAreaProvider>
            <ThemeProvider>
                {storage === 'ready' ? (
                    <RootStack />
                ) : (
                    <StorageFailure onRetry={() => setStorage('loading')} />
                )}
                <Toast />
            </ThemeProvider>
        </SafeAreaProvider>
    );
}
