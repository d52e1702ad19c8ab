// Reads the locale files as i18next does, for the viewer and the CLI, which have no room or time for it.

export const LANGUAGES = { en: 'English', de: 'Deutsch', es: 'Español', fr: 'Français', ru: 'Русский' };

/** The first supported language among tags such as "de-AT". */
export const chooseLanguage = (tags) =>
    tags.map((tag) => tag.toLowerCase().split('-')[0]).find((code) => Object.hasOwn(LANGUAGES, code)) ?? 'en';

/** The built viewer for a language, in dist/. */
export const viewerFileName = (language) => `viewer${language === 'en' ? '' : `.${language}`}.html`;

export function createTranslator(language, messages) {
    return (key, values = {}) => {
        const [section, name] = key.split('.');
        const group = messages[section];
        const message =
            group[name] ?? group[`${name}_${new Intl.PluralRules(language).select(values.count)}`];
        return message.replace(/{{(\w+)}}/g, (_, field) => values[field]);
    };
}
