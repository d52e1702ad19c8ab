// Each step's controls: `inside` the main card and `below` it, what to `focus`, and an `update` for later states.
import { createCopyButton } from './copy_button.js';
import { UNASSISTED, element } from './dom.js';
import { t } from './language.js';
import { drawSharesStep } from './shares_step.js';

// A button that is really disabled would drop the keyboard's focus.
const showBusy =
    (button, idleKey, busyKey) =>
    ({ busy }) => {
        button.textContent = t(busy ? busyKey : idleKey);
        button.setAttribute('aria-disabled', busy);
    };

function drawFailedStep({ flow, state, alerts }) {
    return {
        inside: [alerts, state.canRetry && element('button', { onclick: flow.retry }, t('read.try_again'))],
    };
}

function drawPassphraseStep({ flow, alerts }) {
    const field = element('input', { ...UNASSISTED, id: 'passphrase', type: 'password' });
    const toggle = element('button', { type: 'button', class: 'quiet' }, t('read.show'));
    const submit = element('button');

    toggle.onclick = () => {
        const shows = field.type === 'password';
        field.type = shows ? 'text' : 'password';
        toggle.textContent = t(shows ? 'read.hide' : 'read.show');
    };

    async function unlock(event) {
        event.preventDefault();
        await flow.submitPassphrase(field.value);
        field.focus();
    }

    const form = element(
        'form',
        { onsubmit: unlock },
        element('label', { for: 'passphrase' }, t('read.passphrase')),
        element('div', { class: 'row' }, field, toggle),
        alerts,
        submit,
    );
    return { inside: [form], focus: field, update: showBusy(submit, 'read.unlock', 'read.unlocking') };
}

function drawConfirmStep({ flow, alerts }) {
    // The second half of a double click on the step before must not land here.
    const button = element('button', { onclick: (event) => event.detail < 2 && flow.reveal() });
    return { inside: [alerts, button], update: showBusy(button, 'read.reveal', 'read.revealing') };
}

function drawRevealedStep({ state }) {
    const note = element('div', { ...UNASSISTED, id: 'note', class: 'secret', tabindex: -1 }, state.text);
    const { button, status } = createCopyButton(t('read.copy'), state.text, note);
    if (!state.hideAt) return { inside: [note, button, status], focus: note };

    const label = element('p', { id: 'countdown', role: 'timer' });
    const bar = element('progress', { max: state.facts.autoHideSec, 'aria-labelledby': 'countdown' });
    return {
        inside: [element('div', {}, label, bar), note, button, status],
        focus: note,
        update({ secondsLeft }) {
            label.textContent = t('read.hides_in', { seconds: secondsLeft });
            bar.value = secondsLeft;
        },
    };
}

export const STEP_CONTROLS = {
    failed: drawFailedStep,
    shares: drawSharesStep,
    passphrase: drawPassphraseStep,
    confirm: drawConfirmStep,
    revealed: drawRevealedStep,
};
