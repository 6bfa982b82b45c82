// ─── Fax conversion: HTML or text that was merged into a Word document ───────

import { isUtf8 } from 'node:buffer';

import { convert, type HtmlToTextOptions } from 'html-to-text';

import { UnusableFile } from '../unusableFile';

/** HTML whose meaning would change if only its words were kept. */
const MORE_THAN_WORDS =
  /<(table|img|svg|math|object|embed|iframe|input|select|s|strike|del|sub|sup)\b|line-through|display:\s*none|\brtl\b/i;

const AS_WRITTEN: HtmlToTextOptions = {
  wordwrap: false,
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, format: 'paragraph' })),
  ],
};

export function mergedLines(part: { path: string; content: Buffer } | undefined): string[] {
  if (part && isUtf8(part.content)) {
    const text = new TextDecoder().decode(part.content);
    if (/\.txt$/i.test(part.path)) return text.split(/\r?\n/);
    if (/^\s*</.test(text) && !/\.xml$/i.test(part.path) && !MORE_THAN_WORDS.test(text))
      return convert(text, AS_WRITTEN).split('\n');
  }
  throw new UnusableFile('mergedContent');
}
