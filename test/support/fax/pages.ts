// ─── Test support: what is on a PDF's pages ──────────────────────────────────

import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

const GRID = 100;

/** The share of ink in each cell of a grid laid over the page, from 0 to 1. */
export type InkMap = number[];

export async function inkMapsOf(pdf: Uint8Array): Promise<InkMap[]> {
  const document = await (await PDFiumLibrary.init()).loadDocument(pdf);
  const maps = [];
  for (const page of document.pages()) {
    const { data, width, height } = await page.render({ scale: 2, colorSpace: 'Gray' });
    const cells = await sharp(Buffer.from(data), { raw: { width, height, channels: 1 } })
      .resize(GRID, GRID, { fit: 'fill', kernel: 'linear' })
      .toColourspace('b-w')
      .raw()
      .toBuffer();
    maps.push([...cells].map((grey) => 1 - grey / 255));
  }
  return maps;
}

export async function textOf(pdf: Uint8Array) {
  const document = await (await PDFiumLibrary.init()).loadDocument(pdf);
  return [...document.pages()].map((page) => page.getText().replaceAll('\r', '')).join('\n');
}

/** Each band of ink on a fax page, from the top, measured in dots. */
export async function linesOn(tiff: Uint8Array, page = 0) {
  const grey = sharp(tiff, { page }).toColourspace('b-w').raw();
  const { data, info } = await grey.toBuffer({ resolveWithObject: true });
  const bands: { left: number; right: number; top: number; bottom: number }[] = [];

  for (let y = 0; y < info.height; y++) {
    const row = data.subarray(y * info.width, (y + 1) * info.width);
    const [left, right] = [row.indexOf(0), row.lastIndexOf(0) + 1];
    if (left < 0) continue;
    const band = bands.at(-1)?.bottom === y ? bands.pop()! : { left, right, top: y };
    bands.push({
      left: Math.min(left, band.left),
      right: Math.max(right, band.right),
      top: band.top,
      bottom: y + 1,
    });
  }
  return bands.map(({ left, right, top, bottom }) => ({
    left,
    top,
    width: right - left,
    height: bottom - top,
  }));
}

/** The edges are percentages of the page. */
export function inkIn(map: InkMap, { left = 0, right = 100, top = 0, bottom = 100 } = {}) {
  const cells = map.filter((_, at) => {
    const [x, y] = [at % GRID, Math.floor(at / GRID)];
    return x >= left && x < right && y >= top && y < bottom;
  });
  return cells.reduce((sum, ink) => sum + ink, 0) / cells.length;
}
