// ─── Fax conversion: our fonts in place of those that a PDF leaves out ───────

import { readFileSync } from 'node:fs';

import { init } from '@embedpdf/pdfium';

import { fontFor, fontPath } from '../fonts';
import { UnusableFile } from '../unusableFile';
import { copyIn, indexes, readText, type Pdfium } from './pdfium';

/** A letter each of the Japanese, Korean and two Chinese character sets. */
const SAMPLE_OF_CHARSET: Record<number, string> = { 128: '込这', 129: '한', 134: '这', 136: '这' };
const INVISIBLE_TEXT = 3;

const BUILT_IN = /^(symbol|zapfdingbats)/;
const PICTORIAL = /^(wingdings|webdings)/;
/** These number their glyphs as our substitutes do, but only as far as the end of ASCII. */
const SAME_GLYPH_ORDER = /^(helvetica|times|courier|verdana|tahoma|georgia)/;
const LAST_ASCII_GLYPH = 97;

/** The letters that a document sets in fonts that it does not include, by font family. */
type NeededLetters = Map<string, string>;

/** PDFium asks for a font without its style, and for Arial as Helvetica. */
function familyOf(name: string): string {
  const family = name
    .toLowerCase()
    .replace(/^\w{6}\+|[-,].*|bold|italic|newroman|new|ps|mt|\s/g, '');
  return family.replace('arial', 'helvetica');
}

function likenessOf(name: string, isBold = /bold/i.test(name)): string {
  const weight = isBold ? '700Bold' : '400Regular';
  if (/courier|consolas|mono(?!type)/i.test(name)) return `Cousine_${weight}.ttf`;
  const hasSerifs = /times|cambria|georgia|garamond|palatino|antiqua/i.test(name);
  return `${hasSerifs ? 'Tinos' : 'Arimo'}_${weight}.ttf`;
}

/** Our fonts are offered through FPDF_SYSFONTINFO. A handle is a place in `files`, from 1. */
export async function startPdfium(needed: NeededLetters): Promise<Pdfium> {
  const api = await init({});
  api.PDFiumExt_Init();
  const { pdfium } = api;
  const files: string[] = [];

  function mapFont(...[, weight = 0, , charset = 0, , face = 0]: number[]): number {
    const name = pdfium.UTF8ToString(face);
    const letters = needed.get(familyOf(name)) ?? SAMPLE_OF_CHARSET[charset] ?? '';
    const file = fontFor(letters, likenessOf(name, weight >= 700 || undefined));
    return file && !BUILT_IN.test(familyOf(name)) ? files.push(fontPath(file)) : 0;
  }

  function getFontData(...[, handle = 0, table, at = 0, size = 0]: number[]): number {
    if (table) return 0;
    const bytes = readFileSync(files[handle - 1] ?? '');
    if (size >= bytes.length) pdfium.HEAPU8.set(bytes, at);
    return bytes.length;
  }

  const map = pdfium.addFunction(mapFont, 'iiiiiiii');
  const read = pdfium.addFunction(getFontData, 'iiiiii');
  const fontInfo = Int32Array.of(1, 0, 0, map, 0, read, 0, 0, 0);
  api.FPDF_SetSystemFontInfo(copyIn(api, new Uint8Array(fontInfo.buffer)));
  return api;
}

export function addNeededLetters(api: Pdfium, page: number, needed: NeededLetters): void {
  const text = api.FPDFText_LoadPage(page);

  for (const index of indexes(api.FPDFText_CountChars(text))) {
    const run = api.FPDFText_GetTextObject(text, index);
    const font = api.FPDFTextObj_GetFont(run);
    if (!font || api.FPDFFont_GetIsEmbedded(font)) continue;
    if (api.FPDFTextObj_GetTextRenderMode(run) === INVISIBLE_TEXT) continue;

    const name = readText(api, (at, size) => api.FPDFFont_GetBaseFontName(font, at, size), 'utf8');
    const family = familyOf(name);
    if (BUILT_IN.test(family)) continue;

    const code = api.FPDFText_GetUnicode(text, index);
    const isGlyphNumber = api.FPDFText_HasUnicodeMapError(text, index);
    const isKnown = !isGlyphNumber || (SAME_GLYPH_ORDER.test(family) && code <= LAST_ASCII_GLYPH);
    if (!isKnown || PICTORIAL.test(family)) throw new UnusableFile('missingFont', name);

    const letter = String.fromCodePoint(code);
    const earlier = needed.get(family) ?? '';
    if (earlier.includes(letter)) continue;
    if (!fontFor(earlier + letter)) throw new UnusableFile('missingFont', name);
    needed.set(family, earlier + letter);
  }
  api.FPDFText_ClosePage(text);
}
