import { readFile, writeFile } from 'node:fs/promises';

import subsetFont from 'subset-font';

import { ICON_FONT_PATH, ICON_NAMES } from '../src/theme/iconNames';

/** Reads an icon's character from a rule such as `.mdi-plus::before { content: "\F0415"; }`. */
function findIconCharacter(stylesheet: string, iconName: string): string {
  const rule = new RegExp(String.raw`\.mdi-${iconName}::before \{\s+content: "\\(\w+)"`);
  const hexCodePoint = rule.exec(stylesheet)?.[1];
  if (!hexCodePoint) throw new Error(`@mdi/font has no icon named "${iconName}".`);
  return String.fromCodePoint(parseInt(hexCodePoint, 16));
}

/** Writes the browser's icon font, which has the glyphs of `ICON_NAMES` only. */
export async function writeIconFont(): Promise<void> {
  const font = await readFile(require.resolve('@mdi/font/fonts/materialdesignicons-webfont.ttf'));
  const stylesheet = await readFile(
    require.resolve('@mdi/font/css/materialdesignicons.css'),
    'utf8'
  );
  const characters = ICON_NAMES.map((name) => findIconCharacter(stylesheet, name)).join('');
  const subset = await subsetFont(font, characters, { targetFormat: 'woff2' });
  await writeFile(`public${ICON_FONT_PATH}`, subset);
}
