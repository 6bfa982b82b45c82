// ─── Fax conversion: text in any script as a picture ─────────────────────────

import sharp, { type CreateText } from 'sharp';

import { fontFor, lettersOf } from './fonts';
import type { GreyImage, Size } from './paper';
import { toGrey } from './sheets';
import { UnusableFile } from './unusableFile';

/** In pixels. Text that would overflow the box is set smaller. */
export interface TextBox extends Size {
  fontSize: number;
  bold?: boolean;
}

export async function drawText(text: string, box: TextBox): Promise<GreyImage> {
  const letters = lettersOf(text);
  if (letters.length === 0) return { data: Uint8Array.of(255), width: 1, height: 1 };
  const undrawable = letters.find((letter) => !fontFor(letter));
  if (undrawable) throw new UnusableFile('unknownLetter', undrawable);

  const setting: CreateText = {
    // Pango reads its text as markup.
    text: text.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
    font: `Arimo, Noto Sans, Noto Sans SC, ${box.bold ? 'Bold' : ''} ${box.fontSize}`,
    width: box.width,
    wrap: 'word-char',
    spacing: Math.round(box.fontSize / 4),
  };
  const atFullSize = await toGrey(sharp({ text: setting }).negate());
  if (atFullSize.height <= box.height) return atFullSize;
  return toGrey(sharp({ text: { ...setting, spacing: 0, height: box.height } }).negate());
}
