// ─── Fax conversion: the cover page ──────────────────────────────────────────

import sharp, { type Create, type OverlayOptions } from 'sharp';

import { drawText, type TextBox } from './lettering';
import type { Size } from './paper';
import { toGrey, toSheet, type Sheet } from './sheets';

export interface Cover {
  companyName: string;
  facts: [label: string, value: string][];
  note: string;
}

// In dots, eight to the millimetre.
const MARGIN = 180;
const COMPANY_TOP = 320;
const FACTS_TOP = 510;
const VALUES_LEFT = 440;
const ROW = 76;

/** More lines than this would shrink the note until it could not be read. */
const MAX_NOTE_LINES = 30;

function withinLineLimit(note: string): string {
  const lines = note.replace(/\n{3,}/g, '\n\n').split('\n');
  return [...lines.slice(0, MAX_NOTE_LINES), lines.slice(MAX_NOTE_LINES).join(' ')].join('\n');
}

function filled(background: string, size: Size): { create: Create } {
  return { create: { ...size, channels: 3, background } };
}

export async function coverSheet(cover: Cover, totalPages: number, paper: Size): Promise<Sheet> {
  const facts: Cover['facts'] = [...cover.facts, ['Pages', `${totalPages}, including this one`]];
  const factsEnd = FACTS_TOP + facts.length * ROW;
  const noteTop = factsEnd + ROW;

  function rule(top: number, height: number): OverlayOptions {
    const width = paper.width - 2 * MARGIN;
    return { input: filled('black', { width, height }), left: MARGIN, top };
  }

  async function text(
    words: string,
    top: number,
    style: Partial<TextBox>,
    left = MARGIN,
  ): Promise<OverlayOptions> {
    const box = { width: paper.width - MARGIN - left, height: ROW, fontSize: 36, ...style };
    const { data, ...size } = await drawText(words, box);
    return { input: Buffer.from(data), raw: { ...size, channels: 1 }, left, top };
  }

  const parts = await Promise.all([
    text('Fax', MARGIN, { fontSize: 128, height: 128, bold: true }),
    text(cover.companyName, COMPANY_TOP, { fontSize: 48, bold: true }),
    rule(FACTS_TOP - ROW, 8),
    ...facts.flatMap(([label, value], row) => [
      text(label, FACTS_TOP + row * ROW, { bold: true }),
      text(value, FACTS_TOP + row * ROW, {}, VALUES_LEFT),
    ]),
    rule(factsEnd, 3),
    text(withinLineLimit(cover.note), noteTop, { height: paper.height - MARGIN - noteTop }),
  ]);
  return toSheet(await toGrey(sharp(filled('white', paper)).composite(parts).removeAlpha()), paper);
}
