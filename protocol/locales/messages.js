import { joinMessages } from './join_messages.js';
import readingEn from './reading/en.js';
import sendingEn from './sending/en.js';

/** Every message of every language. The viewer takes only one language's reading messages. */
export const MESSAGES = {
    en: joinMessages(readingEn, sendingEn),
};
