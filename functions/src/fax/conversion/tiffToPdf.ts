// ─── Fax conversion: transmitted pages as a PDF ──────────────────────────────

import { concatTransformationMatrix, drawObject, PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { decode as readDirectories, type IFD } from 'utif2';

import { DOTS_PER_INCH, POINTS_PER_INCH } from './paper';
import { GROUP_4 } from './sheets';

export interface FaxPdf {
  pdf: Uint8Array;
  pages: number;
}

const POINTS_PER_CENTIMETRE = POINTS_PER_INCH / 2.54;
const CENTIMETRE_UNIT = 3;

const TAGS = {
  width: 't256',
  height: 't257',
  stripOffset: 't273',
  stripLength: 't279',
  resolutionAcross: 't282',
  resolutionDown: 't283',
  resolutionUnit: 't296',
} as const;

/** Zero when the page lacks the tag. A resolution is stored as a fraction. */
function tagOf(page: IFD | undefined, name: keyof typeof TAGS): number {
  const [value = 0] = (page?.[TAGS[name]] ?? []) as (number | [number, number])[];
  return Array.isArray(value) ? value[0] / value[1] : value;
}

/** Each page has its own two resolutions: a standard one's dots are twice as tall as wide. */
function sizeInPoints(page: IFD): [width: number, height: number] {
  const isMetric = tagOf(page, 'resolutionUnit') === CENTIMETRE_UNIT;
  const unit = isMetric ? POINTS_PER_CENTIMETRE : POINTS_PER_INCH;
  return [
    (unit * tagOf(page, 'width')) / (tagOf(page, 'resolutionAcross') || DOTS_PER_INCH.across),
    (unit * tagOf(page, 'height')) / (tagOf(page, 'resolutionDown') || DOTS_PER_INCH.down),
  ];
}

/** However the page was coded, gives it as one Group 4 strip, which a PDF holds as it is. */
async function groupFourStrip(tiff: Uint8Array, page: number, height: number): Promise<Buffer> {
  const single = await sharp(tiff, { page, failOn: 'none' })
    .toColourspace('b-w')
    // libvips takes the rows in a strip from this, and wants a multiple of 16.
    .tiff({ ...GROUP_4, tileHeight: Math.ceil(height / 16) * 16 })
    .toBuffer();
  const [directory] = readDirectories(single);
  const start = tagOf(directory, 'stripOffset');
  return single.subarray(start, start + tagOf(directory, 'stripLength'));
}

export async function tiffToPdf(tiff: Uint8Array): Promise<FaxPdf> {
  const document = await PDFDocument.create();

  for (const [index, directory] of readDirectories(Buffer.from(tiff)).entries()) {
    const width = tagOf(directory, 'width');
    const height = tagOf(directory, 'height');
    const image = document.context.stream(await groupFourStrip(tiff, index, height), {
      Type: 'XObject',
      Subtype: 'Image',
      Width: width,
      Height: height,
      ColorSpace: 'DeviceGray',
      BitsPerComponent: 1,
      // Without it, viewers drop thin strokes as they shrink the page.
      Interpolate: true,
      Filter: 'CCITTFaxDecode',
      DecodeParms: { K: -1, Columns: width, Rows: height },
    });

    const page = document.addPage(sizeInPoints(directory));
    page.pushOperators(
      concatTransformationMatrix(page.getWidth(), 0, 0, page.getHeight(), 0, 0),
      drawObject(page.node.newXObject('Page', document.context.register(image))),
    );
  }
  return { pages: document.getPageCount(), pdf: await document.save() };
}
