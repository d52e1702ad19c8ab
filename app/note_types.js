export const NOTE_TYPE_ICONS = { simple: 'lock', double: 'layers', split: 'key-variant' };
