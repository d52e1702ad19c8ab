/** Strings become text nodes, so nothing passed here is ever read as markup. */
export function element(tag, attributes = {}, ...children) {
    const node = document.createElement(tag);
    for (const [name, value] of Object.entries(attributes)) {
        if (name.startsWith('on')) node[name] = value;
        else node.setAttribute(name, value);
    }
    node.append(...children.filter(Boolean));
    return node;
}

export function icon(outline) {
    const [svg, path] = ['svg', 'path'].map((tag) =>
        document.createElementNS('http://www.w3.org/2000/svg', tag),
    );
    svg.setAttribute('viewBox', '0 0 24 24');
    svg.setAttribute('aria-hidden', 'true');
    path.setAttribute('d', outline);
    svg.append(path);
    return svg;
}

/** Leaves the paragraphs alone when nothing changed, so that a live region does not repeat itself. */
export function setParagraphs(container, sentences) {
    if (container.textContent === sentences.join('')) return;
    container.replaceChildren(...sentences.map((sentence) => element('p', {}, sentence)));
}

/** Keeps translators, spellcheckers, keyboards and password managers away from a secret. */
export const UNASSISTED = {
    translate: 'no',
    spellcheck: 'false',
    autocomplete: 'off',
    autocorrect: 'off',
    autocapitalize: 'off',
    writingsuggestions: 'false',
    'data-1p-ignore': '',
    'data-lpignore': 'true',
    'data-gramm': 'false',
};
