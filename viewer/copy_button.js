import { element, setParagraphs } from './dom.js';
import { t } from './language.js';

/** A button that copies `text`, and the status line that goes with it. `shownIn` is selected if it may not. */
export function createCopyButton(label, text, shownIn) {
    const status = element('div', { role: 'status', class: 'stack muted' });

    async function copy() {
        try {
            await navigator.clipboard.writeText(text);
            setParagraphs(status, [t('read.copied')]);
        } catch {
            getSelection().selectAllChildren(shownIn);
            setParagraphs(status, [t('read.copy_refused')]);
        }
    }

    return { button: element('button', { onclick: copy }, label), status };
}
