import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import pick from 'lodash/pick.js';
import range from 'lodash/range.js';
import subsetFont from 'subset-font';
import type { Plugin } from 'vite';
import { ICON_NAMES } from '../src/components/ui/iconNames.ts';

const { resolve } = createRequire(import.meta.url);
const GLYPH_MAP = 'glyphmaps/MaterialCommunityIcons.json';
/** Where the page looks for them. */
const FOLDER = new URL('../build/fonts/', import.meta.url);
/** Western European letters, the long vowels of romanised Japanese, and punctuation. The system's face draws the rest. */
const TITLE_LETTERS = [
  ...range(0x20, 0x100),
  ...[...'ĀāĒēĪīŌōŪū'].map((letter) => letter.charCodeAt(0)),
  ...range(0x2010, 0x2027),
  0x2212,
];

async function writeSubset(source: string, codePoints: number[], name: string): Promise<void> {
  const subset = await subsetFont(await readFile(source), String.fromCodePoint(...codePoints), {
    targetFormat: 'woff2',
  });
  await writeFile(new URL(name, FOLDER), subset);
}

/** Cuts the fonts, and the list of icons, down to what the app draws. Whole, they outweigh its code. */
export function subsetAssets(): Plugin {
  let glyphs: Record<string, number>;
  return {
    name: 'subset-assets',
    enforce: 'pre',
    async buildStart() {
      glyphs = pick(JSON.parse(await readFile(resolve(`react-native-vector-icons/${GLYPH_MAP}`), 'utf8')), ICON_NAMES);
      await mkdir(FOLDER, { recursive: true });
      await writeSubset(
        resolve('react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf'),
        Object.values(glyphs),
        'icons.woff2',
      );
      await writeSubset(resolve('../assets/fonts/BarlowCondensed-SemiBold.ttf'), TITLE_LETTERS, 'titles.woff2');
    },
    load: (id) => (id.endsWith(GLYPH_MAP) ? JSON.stringify(glyphs) : undefined),
  };
}
