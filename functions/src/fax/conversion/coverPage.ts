// ─── Fax conversion: the cover page ──────────────────────────────────────────

import { fontsFor } from './fonts';
import { typeset } from './typesetter';

export interface Cover {
  companyName: string;
  facts: [label: string, value: string][];
  note: string;
}

const STYLE = `
  body { box-sizing: border-box; width: 210mm; min-height: 297mm; padding: 24mm 22mm; }
  body { font: 13pt/1.5 ${fontsFor('Arial')}; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 46pt; line-height: 1.2; }
  h2 { margin: 0; font-size: 17pt; }
  dl { display: grid; grid-template-columns: 32mm 1fr; gap: 3mm; margin: 9mm 0; padding: 8mm 0; }
  dl { border-top: 3pt solid; border-bottom: 1pt solid; }
  dt { font-weight: bold; }
  dd { margin: 0; }
  p { white-space: pre-wrap; unicode-bidi: plaintext; }`;

/** More lines than this would shrink the page until it could not be read. */
const MAX_NOTE_LINES = 40;

function withinLineLimit(note: string): string {
  const lines = note.replace(/\n{3,}/g, '\n\n').split('\n');
  return [...lines.slice(0, MAX_NOTE_LINES), lines.slice(MAX_NOTE_LINES).join(' ')].join('\n');
}

/** Always one page, as `totalPages` counts on it: a long note makes a taller one, shrunk to fit. */
export function coverPdf(cover: Cover, totalPages: number): Promise<Uint8Array> {
  const facts = [...cover.facts, ['Pages', `${totalPages}, including this one`]];
  const parts = [
    { into: 'body', tag: 'h1', text: 'Fax' },
    { into: 'body', tag: 'h2', text: cover.companyName },
    { into: 'body', tag: 'dl', text: '' },
    ...facts.flatMap(([label, value]) => [
      { into: 'dl', tag: 'dt', text: label },
      { into: 'dl', tag: 'dd', text: value },
    ]),
    { into: 'body', tag: 'p', text: withinLineLimit(cover.note) },
  ];

  return typeset(async (page) => {
    await page.addStyleTag({ content: STYLE });
    const height = await page.evaluate(async (elements) => {
      for (const { into, tag, text } of elements) {
        const element = Object.assign(document.createElement(tag), { textContent: text });
        document.querySelector(into)?.append(element);
      }
      // Measuring starts the fonts loading.
      document.body.getBoundingClientRect();
      await document.fonts.ready;
      return document.body.offsetHeight;
    }, parts);
    await page.addStyleTag({ content: `@page { size: 210mm ${height + 2}px; margin: 0 }` });
  });
}
