import { readFileSync } from 'node:fs';

import { create as parseFont, type Font } from 'fontkit';

/** Regular and bold files by family, in order of preference. */
export const FONT_FILES = {
  PlusJakartaSans: {
    normal: require.resolve('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf'),
    bold: require.resolve('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf'),
  },
  NotoSans: {
    normal: require.resolve('@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf'),
    bold: require.resolve('@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf'),
  },
  NotoSansSC: {
    normal: require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf'),
    bold: require.resolve('@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf'),
  },
};

type FontFamily = keyof typeof FONT_FILES;

export const DEFAULT_FAMILY: FontFamily = 'PlusJakartaSans';
export const UNPRINTABLE_MARK = '[…]';

const FAMILIES = Object.keys(FONT_FILES) as FontFamily[];
const wordSegmenter = new Intl.Segmenter('en-GB', { granularity: 'word' });
const openedFonts = new Map<FontFamily, Font>();

/** A font is opened on first use: the Chinese one is 10 MB. */
function getFont(family: FontFamily): Font {
  const font = openedFonts.get(family) ?? (parseFont(readFileSync(FONT_FILES[family].normal)) as Font);
  openedFonts.set(family, font);
  return font;
}

function findFamily(word: string): FontFamily | undefined {
  if (word === '\n') return DEFAULT_FAMILY;
  return FAMILIES.find((family) =>
    [...word].every((character) => getFont(family).hasGlyphForCodePoint(character.codePointAt(0) ?? 0)),
  );
}

/** Gives each word the first font that has all of its characters. A word that no font has becomes a mark. */
export function splitIntoFontRuns(text: string): { text: string; font: FontFamily }[] {
  const runs: { text: string; font: FontFamily }[] = [];
  for (const { segment } of wordSegmenter.segment(text.normalize('NFC'))) {
    const family = findFamily(segment);
    const run = family ? { text: segment, font: family } : { text: UNPRINTABLE_MARK, font: DEFAULT_FAMILY };
    const previousRun = runs.at(-1);
    if (previousRun?.font === run.font) previousRun.text += run.text;
    else runs.push(run);
  }
  return runs;
}
