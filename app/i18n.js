import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { MESSAGES } from '../protocol/locales/messages.js';
import { chooseLanguage } from '../protocol/translate.js';
import { useSettings } from './state/settings_store';

const i18n = createInstance();

function followSettings({ locale }) {
    const language = chooseLanguage([locale, ...getLocales().map(({ languageTag }) => languageTag)]);
    if (language !== i18n.language) i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
}

i18n.use(initReactI18next).init({
    resources: Object.fromEntries(
        Object.entries(MESSAGES).map(([code, translation]) => [code, { translation }]),
    ),
    fallbackLng: 'en',
    initAsync: false,
    // React draws strings as text, so escaping here would show the escapes.
    interpolation: { escapeValue: false },
});
followSettings(useSettings.getState());
useSettings.subscribe(followSettings);

export default i18n;
