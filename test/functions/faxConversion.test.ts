// ─── Functions test: turning files into fax pages ────────────────────────────

import { readFileSync } from 'node:fs';

import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

import type { Cover } from '#functions/src/fax/conversion/coverPage';
import { A4 } from '#functions/src/fax/conversion/paper';
import { tiffToPdf } from '#functions/src/fax/conversion/tiffToPdf';
import { fromRoot } from '#scripts/paths';
import { convert, pagesOf } from '../support/fax/converter';
import { faxTiff, lockedPdf, pdfOf, photo, sidewaysJpeg } from '../support/fax/documents';
import { inkIn, inkMapsOf, linesOn } from '../support/fax/pages';
import { paragraph, wordDocument } from '../support/fax/wordDocument';

const coverWith = (note: string): Cover => ({
  companyName: 'Alder & Finch',
  facts: [['From', 'Zoë']],
  note,
});

test('a photo comes out upright, on white, with faint lines kept in the shadow', async () => {
  const heic = readFileSync(fromRoot('test/support/fax/form.heic'));
  const pages = await pagesOf([await sidewaysJpeg(), await photo().png().toBuffer(), heic]);

  expect(pages).toHaveLength(3);
  for (const page of pages) {
    expect(inkIn(page, { left: 16, right: 28, top: 12, bottom: 21 })).toBeGreaterThan(0.95);
    expect(inkIn(page, { top: 88 })).toBeLessThan(0.001);
    expect(inkIn(page, { left: 20, right: 80, top: 80, bottom: 86 })).toBeGreaterThan(0.02);
  }
});

test('landscape, rotated, tiny and huge pages all fill a sheet', async () => {
  const pdf = await pdfOf([
    { size: [842, 595] },
    { rotation: 90 },
    { size: [298, 420] },
    { size: [1191, 1684] },
  ]);
  const { tiff, pdf: preview } = await convert([pdf]);

  expect(await sharp(tiff).metadata()).toMatchObject({ ...A4, pages: 4 });
  const [landscape, rotated, tiny, huge] = await inkMapsOf(preview);
  expect(inkIn(landscape, { left: 21, right: 27, top: 77, bottom: 91 })).toBeGreaterThan(0.95);
  expect(inkIn(rotated, { left: 38, right: 58, top: 15, bottom: 19 })).toBeGreaterThan(0.95);
  expect(inkIn(tiny, { left: 90, right: 98 })).toBeGreaterThan(0.01);
  expect(inkIn(huge, { top: 90, bottom: 95 })).toBeGreaterThan(0.01);
});

test('what was typed into a PDF form is faxed, on a clear background', async () => {
  const form = await PDFDocument.create();
  const name = form.getForm().createTextField('name');
  name.setText('Robin Hale');
  name.addToPage(form.addPage(), { x: 60, y: 700, width: 470, height: 40, borderWidth: 0 });
  const [page] = await pagesOf([Buffer.concat([Buffer.from('\r\n'), await form.save()])]);

  expect(inkIn(page, { left: 10, right: 30, top: 12, bottom: 17 })).toBeGreaterThan(0.05);
  expect(inkIn(page, { left: 60 })).toBe(0);
});

test('a cover is one page at the front, and its note stays text', async () => {
  const note = `<div style="background: black; height: 20cm">Voilà</div>${'\nà'.repeat(300)}`;
  const [cover, ...rest] = await pagesOf([await pdfOf(1)], coverWith(note));

  expect(rest).toEqual(await pagesOf([await pdfOf(1)]));
  expect(inkIn(cover)).toBeGreaterThan(0.003);
  expect(inkIn(cover)).toBeLessThan(0.05);
});

test('a cover note is shaped in its own script and direction', async () => {
  const note = ['Hello', 'שלום', 'ببببببببب', 'ب\u200c'.repeat(9), 'क्ष', 'क्\u200cष', '一二三'];
  const { tiff } = await convert([], coverWith(note.map((line) => `|${line}`).join('\n')));
  const [latin, hebrew, joined, apart, conjunct, spelt, han] = (await linesOn(tiff)).slice(-7);

  expect(latin.left).toBeLessThan(200);
  expect(hebrew.left).toBeGreaterThan(1400);
  expect(joined.width).toBeLessThan(apart.width / 2);
  expect(conjunct.width).toBeLessThan(spelt.width);
  expect(han.width).toBeGreaterThan(3 * 36);
});

test('a letter that no font has is named, and not left out', async () => {
  await expect(convert([], coverWith('Hello 𓀀'))).rejects.toThrow('can’t be drawn: 𓀀');
});

test('a long screenshot runs over several pages, and no line is cut or lost', async () => {
  const bars = Array.from({ length: 50 }, (_, at) => `M100 ${100 * at + 20}h900v70h-900z`);
  const svg = `<svg width="1170" height="5000"><path d="${bars.join('')}"/></svg>`;
  const { tiff, pages } = await convert([await sharp(Buffer.from(svg)).png().toBuffer()]);

  expect(pages).toBe(4);
  const lines = (await Promise.all([0, 1, 2, 3].map((page) => linesOn(tiff, page)))).flat();
  expect(lines).toHaveLength(50);
  expect(lines.filter(({ width, height }) => width < 1200 || height < 90)).toEqual([]);
});

const blank = (side: number) =>
  sharp({ create: { width: side, height: side, channels: 3, background: 'white' } });

test.each([
  ['a locked PDF', lockedPdf, 'is locked with a password'],
  ['a PDF that is cut short', async () => (await pdfOf(1)).subarray(0, 200), 'is damaged'],
  ['a JPEG that is cut short', async () => (await sidewaysJpeg()).subarray(0, 9000), 'is damaged'],
  ['a Word document of broken XML', () => wordDocument('<w:p>'), 'is damaged'],
  ['an empty file', async () => Buffer.alloc(0), 'is damaged'],
  ['a picture of nothing', () => blank(8).png().toBuffer(), 'is empty'],
  ['a GIF', () => blank(8).gif().toBuffer(), 'can’t be faxed'],
  ['200 pages after the first', () => pdfOf(200), 'takes this fax over the limit of 200 pages'],
  ['64 megapixels', () => blank(8000).png().toBuffer(), 'is too large'],
  [
    'an archive that unpacks to 70 MB',
    () => wordDocument(paragraph(' '.repeat(70e6))),
    'is too large',
  ],
])('%s is refused by name', async (_, make, words) => {
  await expect(convert([await pdfOf(1), await make()])).rejects.toThrow(`“file 2” ${words}`);
});

test('conversion is stopped at its time limit', async () => {
  const converting = convert([await pdfOf(200)], null, { timeLimitMs: 2000 });
  await expect(converting).rejects.toThrow(/too large or complex|could not be prepared/);
});

test.each([
  [204, 98],
  [204, 196],
  [204, 391],
  [300, 300],
  [408, 391],
])('a fax received at %i by %i dots an inch keeps its proportions', async (across, down) => {
  const { pdf, pages } = await tiffToPdf(await faxTiff(2, across, down));
  const { width, height } = (await PDFDocument.load(pdf)).getPage(1).getSize();

  expect(pages).toBe(2);
  expect(width / 72).toBeCloseTo(8.47, 1);
  expect(height / 72).toBeCloseTo(11.69, 1);
  const [, second] = await inkMapsOf(pdf);
  expect(inkIn(second, { left: 25, right: 34, top: 10, bottom: 16 })).toBeGreaterThan(0.95);
  expect(inkIn(second) * 8.47 * 11.69).toBeCloseTo(1, 1);
});
