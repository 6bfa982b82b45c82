// ─── Seed: the paperwork in the sample faxes ─────────────────────────────────

import { PageSizes, PDFDocument, StandardFonts, type PDFFont, type PDFPage } from 'pdf-lib';

import { A4 } from '#functions/src/fax/conversion/paper';
import { runConverter } from '#functions/src/fax/conversion/runConverter';
import { wordToPdf } from '#functions/src/fax/gotenberg';
import { FUNCTIONS_FOLDER } from '#scripts/serverBundle';

interface Leaf {
  title: string;
  lines: [item: string, amount: string][];
}

export interface Paper {
  letterhead: string;
  leaves: Leaf[];
}

export const PAPERS = {
  confirmation: {
    letterhead: 'Pennine Timber Ltd',
    leaves: [
      {
        title: 'Order confirmation 20418',
        lines: [
          ['European oak boards, 22 mm, 36 square metres', '£2,844.00'],
          ['Oak skirting, 48 metres', '£566.40'],
          ['Delivery to site', '£85.00'],
          ['Total before VAT', '£3,495.40'],
        ],
      },
      {
        title: 'Delivery schedule',
        lines: [
          ['Boards, to rest on site for a week', 'Tuesday, before noon'],
          ['Skirting', 'Friday'],
        ],
      },
    ],
  },
  consent: {
    letterhead: 'Marlowe Court Management',
    leaves: [
      {
        title: 'Consent to works, Flat 12',
        lines: [
          ['Working hours', 'Weekdays, 8:00 to 17:00'],
          ['Goods lift', 'Book a day ahead'],
          ['Deposit against damage', '£500.00'],
        ],
      },
    ],
  },
  order: {
    letterhead: 'Harbour Lane Interiors',
    leaves: [
      {
        title: 'Purchase order 4471',
        lines: [
          ['Washed linen, oatmeal, 24 metres', '£912.00'],
          ['Blackout lining, 24 metres', '£204.00'],
          ['Total before VAT', '£1,116.00'],
        ],
      },
    ],
  },
} satisfies Record<string, Paper>;

const LEFT = 60;
const RIGHT = 535;
const LINE_HEIGHT = 34;
const SIGNATURE = 'M0 20C20-20 30-10 22 18S50-5 56 12S76 0 84 12S110 4 140 6';

function drawLeaf(page: PDFPage, letterhead: string, { title, lines }: Leaf, bold: PDFFont): void {
  page.drawText(letterhead, { x: LEFT, y: 760, size: 26, font: bold });
  page.drawLine({ start: { x: LEFT, y: 742 }, end: { x: RIGHT, y: 742 }, thickness: 3 });
  page.drawText(title, { x: LEFT, y: 690, size: 18, font: bold });

  let y = 640;
  for (const [item, amount] of lines) {
    page.drawText(item, { x: LEFT, y, size: 13 });
    page.drawText(amount, {
      x: RIGHT - bold.widthOfTextAtSize(amount, 13),
      y,
      size: 13,
      font: bold,
    });
    page.drawLine({ start: { x: LEFT, y: y - 12 }, end: { x: RIGHT, y: y - 12 }, thickness: 0.6 });
    y -= LINE_HEIGHT;
  }
  page.drawSvgPath(SIGNATURE, { x: LEFT, y: y - 40, borderWidth: 1.4 });
  page.drawText(`Signed for ${letterhead}`, { x: LEFT, y: y - 85, size: 11 });
}

export async function asFaxTiff({ letterhead, leaves }: Paper): Promise<Buffer> {
  const pdf = await PDFDocument.create();
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const leaf of leaves) drawLeaf(pdf.addPage(PageSizes.A4), letterhead, leaf, bold);

  const { tiff } = await runConverter(
    { files: [{ name: letterhead, bytes: await pdf.save() }], cover: null, paper: A4 },
    { folder: FUNCTIONS_FOLDER, timeLimitMs: 60_000, wordToPdf },
  );
  return Buffer.from(tiff);
}
