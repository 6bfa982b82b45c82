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

/** The edges are percentages of the page. */
export function inkIn(map: InkMap, { left = 0, right = 100, top = 0, bottom = 100 } = {}) {
  const cells = map.filter((_, at) => {
    const [x, y] = [at % GRID, Math.floor(at / GRID)];
    return x >= left && x < right && y >= top && y < bottom;
  });
  return cells.reduce((sum, ink) => sum + ink, 0) / cells.length;
}
