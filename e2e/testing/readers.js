import { control, openInApp, press } from './actions.js';

/** The two places where a note is read. `open` may be called again and again on one page. */
export const READERS = {
    viewer: async (stage, options) => {
        const page = await (await stage.newPerson(options)).newPage();
        page.on('dialog', (dialog) => dialog.accept());
        return { page, open: (link) => page.goto('about:blank').then(() => page.goto(link)) };
    },
    app: async (stage, options) => {
        const page = await stage.openApp(options);
        async function open(text) {
            if (await control(page, 'button', 'Back').isVisible()) await press(page, 'Back');
            await openInApp(page, text);
        }
        return { page, open };
    },
};
