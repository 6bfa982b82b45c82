// ─── Fax conversion: the fonts that we bring, as a server has few ────────────

import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { openSync, type Font } from 'fontkit';

const FOLDER = join(__dirname, 'fonts');
const INVISIBLE = /[\s\p{Control}\p{Default_Ignorable_Code_Point}]/gu;

const opened: Record<string, Font> = {};

export function fontPath(file: string): string {
  return join(FOLDER, file);
}

export function lettersOf(text: string): string[] {
  return [...new Set(text.replace(INVISIBLE, ''))];
}

/** The file of a font that has every letter of `text`: the preferred one, if that does. */
export function fontFor(text: string, preferred = 'Arimo_400Regular.ttf'): string | undefined {
  const letters = lettersOf(text);
  return [preferred, ...readdirSync(FOLDER)].find((file) => {
    const font = (opened[file] ??= openSync(fontPath(file)) as Font);
    return letters.every((letter) => font.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0));
  });
}
