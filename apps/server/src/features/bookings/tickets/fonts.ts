import { readFileSync } from 'node:fs';
import { create as parseFont, type Font } from 'fontkit';
import { resolvePackagePath } from '../../../packagePath';

function loadFont(fileName: string): Font {
  return parseFont(readFileSync(resolvePackagePath(`assets/public/${fileName}`))) as Font;
}

// All documents share the parsed fonts, because parsing takes longer than the rest of a render.
export const FONTS = {
  title: loadFont('BarlowCondensed-SemiBold.ttf'),
  body: loadFont('Barlow-Regular.ttf'),
};

/** Drops the symbols that font lacks, such as emoji, and replaces the letters it lacks with `?`. */
export function replaceMissingGlyphs(text: string, font: Font): string {
  return text
    .normalize('NFC')
    .replace(/\S/gu, (character) => {
      if (font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) return character;
      return /\p{Letter}/u.test(character) ? '?' : '';
    })
    .replace(/\s+/g, ' ')
    .trim();
}
