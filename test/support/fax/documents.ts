// ─── Test support: files to fax ──────────────────────────────────────────────

import { degrees, PageSizes, PDFDocument, PDFHexString } from 'pdf-lib';
import sharp from 'sharp';

interface PageShape {
  size?: [number, number];
  rotation?: number;
}

const CLAUSE = 'The supplier shall deliver the goods to the address below within ten working days.';

/** Each page has a black bar in a place of its own, so that no two are alike. */
export async function pdfOf(pages: number | PageShape[]) {
  const shapes = typeof pages === 'number' ? Array<PageShape>(pages).fill({}) : pages;
  const pdf = await PDFDocument.create();

  shapes.forEach(({ size = PageSizes.A4, rotation = 0 }, index) => {
    const page = pdf.addPage(size);
    const top = page.getHeight() - 80;
    page.setRotation(degrees(rotation));
    page.drawText(`Supply agreement, page ${index + 1}`, { x: 60, y: top, size: 22 });
    page.drawRectangle({ x: 60 + (index % 3) * 150, y: top - 90, width: 150, height: 60 });
    for (let y = top - 130; y > 80; y -= 90) page.drawText(CLAUSE, { x: 60, y, size: 11 });
  });
  return Buffer.from(await pdf.save());
}

/** No password matches these keys, the empty one included. */
export async function lockedPdf() {
  const pdf = await PDFDocument.load(await pdfOf(1));
  const key = PDFHexString.of('ab'.repeat(32));
  const lock = pdf.context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: key, U: key });
  pdf.context.trailerInfo.Encrypt = pdf.context.register(lock);
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

/** Cream paper with a black square at its top left, faint ruled lines, and its foot in shadow. */
const FORM_ON_A_DESK = `<svg xmlns="http://www.w3.org/2000/svg" width="1500" height="2000">
  <linearGradient id="shade" x2="0" y2="1">
    <stop stop-opacity="0"/><stop offset="1" stop-opacity="0.6"/>
  </linearGradient>
  <rect width="1500" height="2000" fill="#e6dcc4"/>
  <rect x="150" y="150" width="300" height="300" fill="#080808"/>
  <path d="M200 1300h1100M200 1500h1100M200 1700h1100" stroke="#7d8bb5" stroke-width="5"/>
  <rect width="1500" height="2000" fill="url(#shade)"/>
</svg>`;

export const photo = () => sharp(Buffer.from(FORM_ON_A_DESK));

/** As a phone stores a portrait shot: on its side, with a note of which way is up. */
export const sidewaysJpeg = () =>
  photo().rotate(-90).withMetadata({ orientation: 6 }).jpeg().toBuffer();

/** A fax as a switch stores it: A4 pages with a black inch square on each. */
export function faxTiff(pages: number, across = 204, down = 196) {
  const width = Math.round((1728 * across) / 204);
  const height = Math.round(11.69 * down);
  const dots = Buffer.alloc(width * height * pages, 255);
  for (let page = 0; page < pages; page++) {
    for (let y = down; y < 2 * down; y++) {
      const start = (page * height + y) * width + (page + 1) * across;
      dots.fill(0, start, start + across);
    }
  }
  return sharp(dots, { raw: { width, height: height * pages, channels: 1, pageHeight: height } })
    .toColourspace('b-w')
    .tiff({
      compression: 'ccittfax4',
      bitdepth: 1,
      miniswhite: true,
      xres: across / 25.4,
      yres: down / 25.4,
    })
    .toBuffer();
}
