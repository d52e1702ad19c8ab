import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatDuration } from 'date-fns/formatDuration';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { ru } from 'date-fns/locale/ru';
import i18n from './i18n';

const DATE_LOCALES = { en: enUS, de, es, fr, ru };
const inLanguage = (options) => ({ ...options, locale: DATE_LOCALES[i18n.language] });

export const formatTime = (time) => format(time, 'PPp', inLanguage());

/** "in 5 minutes" */
export const formatFromNow = (time, now) => formatDistanceStrict(time, now, inLanguage({ addSuffix: true }));

/** "7 days", from `{ days: 7 }` */
export const formatSpan = (duration) => formatDuration(duration, inLanguage());
