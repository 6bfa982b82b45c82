// ─── Outside phone: a two-page order to fax ──────────────────────────────────

import sharp from 'sharp';

import { FAX_TIFF } from '../switch/fax/tiff';

/** A4 at a fax's fine resolution. */
const PAGE = { width: 1728, height: 2292 };

const PAGES = [
  {
    title: 'Purchase order 4471',
    lines: ['12 oak display shelves', '4 brass pendant lamps', '1 reception desk, curved'],
  },
  {
    title: 'Delivery',
    lines: ['Use the yard entrance.', 'Ring 020 7946 0555 on arrival.', 'Signed, R. Okafor'],
  },
];

function drawPage({ title, lines }: (typeof PAGES)[number], index: number): Buffer {
  const body = lines.map((line, row) => `<text x="160" y="${640 + row * 110}">${line}</text>`);
  return Buffer.from(`
    <svg xmlns="http://www.w3.org/2000/svg" width="${PAGE.width}" height="${PAGE.height}"
      font-family="sans-serif" font-size="52">
      <rect width="100%" height="100%" fill="white" />
      <text x="160" y="240">Okafor Joinery</text>
      <text x="160" y="400" font-size="104" font-weight="bold">${title}</text>
      <rect x="160" y="470" width="1408" height="8" />
      ${body.join('')}
      <text x="160" y="2120" font-size="40">Page ${index + 1} of ${PAGES.length}</text>
    </svg>`);
}

export function drawSampleFax(): Promise<Buffer> {
  return sharp(PAGES.map(drawPage), { join: { animated: true } })
    .removeAlpha()
    .toColourspace('b-w')
    .tiff(FAX_TIFF)
    .toBuffer();
}
