import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { inRoot, listFiles } from '../workspace.js';

const ICONS = inRoot('node_modules/@react-native-vector-icons/material-design-icons');

/** Writes the icon font and its map with only the icons whose names appear as strings in the app. */
export async function writeIconSubset(folder) {
    const sources = listFiles(['app']).filter((file) => file.endsWith('.js'));
    const words = new Set(
        sources.flatMap((file) => readFileSync(inRoot(file), 'utf8').match(/(?<=['"])[a-z\d-]+(?=['"])/g)),
    );
    const allGlyphs = JSON.parse(readFileSync(join(ICONS, 'glyphmaps/MaterialDesignIcons.json'), 'utf8'));
    const glyphs = Object.entries(allGlyphs).filter(([name]) => words.has(name));

    const characters = String.fromCodePoint(...glyphs.map(([, codePoint]) => codePoint));
    const font = await subsetFont(readFileSync(join(ICONS, 'fonts/MaterialDesignIcons.ttf')), characters, {
        keepFeatures: [],
    });
    mkdirSync(folder, { recursive: true });
    writeFileSync(join(folder, 'MaterialDesignIcons.ttf'), font);
    writeFileSync(join(folder, 'MaterialDesignIcons.json'), JSON.stringify(Object.fromEntries(glyphs)));
}
