import { joinMessages } from './join_messages.js';
import readingDe from './reading/de.js';
import readingEn from './reading/en.js';
import readingEs from './reading/es.js';
import readingFr from './reading/fr.js';
import readingRu from './reading/ru.js';
import sendingDe from './sending/de.js';
import sendingEn from './sending/en.js';
import sendingEs from './sending/es.js';
import sendingFr from './sending/fr.js';
import sendingRu from './sending/ru.js';

/** Every message of every language. The viewer takes only one language's reading messages. */
export const MESSAGES = {
    en: joinMessages(readingEn, sendingEn),
    de: joinMessages(readingDe, sendingDe),
    es: joinMessages(readingEs, sendingEs),
    fr: joinMessages(readingFr, sendingFr),
    ru: joinMessages(readingRu, sendingRu),
};
