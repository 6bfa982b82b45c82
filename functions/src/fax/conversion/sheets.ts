// ─── Fax conversion: pages as the TIFF that a switch transmits ───────────────

import sharp, { type Sharp, type TiffOptions } from 'sharp';

import { toBlackAndWhite } from './blackAndWhite';
import { DOTS_PER_INCH, EDGE, type GreyImage, type Size } from './paper';

/** One finished page, as a TIFF of its own. Compressed, 200 of them fit in a few megabytes. */
export interface Sheet {
  tiff: Buffer;
  isBlank: boolean;
}

const MILLIMETRES_PER_INCH = 25.4;
/** How many rows early a sheet may end, so as not to cut through a line of writing. */
const CUT_RANGE = 300;

export const GROUP_4: TiffOptions = {
  compression: 'ccittfax4',
  bitdepth: 1,
  miniswhite: true,
  resolutionUnit: 'inch',
  xres: DOTS_PER_INCH.across / MILLIMETRES_PER_INCH,
  yres: DOTS_PER_INCH.down / MILLIMETRES_PER_INCH,
};

// No page is worked on twice, so a cache would only hold memory.
sharp.cache(false);

export function fromGrey({ data, width, height }: GreyImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 1 } });
}

export async function toGrey(image: Sharp): Promise<GreyImage> {
  const { data, info } = await image
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export async function toSheet(
  image: GreyImage,
  paper: Size,
  top = Math.floor((paper.height - image.height) / 2),
): Promise<Sheet> {
  const left = Math.floor((paper.width - image.width) / 2);
  const right = paper.width - image.width - left;
  const bottom = paper.height - image.height - top;

  const dots = toBlackAndWhite(image);
  const tiff = await fromGrey(dots)
    .extend({ left, top, right, bottom, background: 'white' })
    .toColourspace('b-w')
    .tiff(GROUP_4)
    .toBuffer();
  return { tiff, isBlank: !dots.data.includes(0) };
}

/** The row with the least detail, at or a little above `last`. */
function plainestRow({ data, width }: GreyImage, last: number): number {
  const details = Array.from({ length: CUT_RANGE }, (_, above) => {
    const row = data.subarray((last - above) * width, (last - above + 1) * width);
    return row.reduce((sum, grey, x) => sum + Math.abs(grey - (row[x - 1] ?? grey)), 0);
  });
  return last - details.indexOf(Math.min(...details));
}

export async function toSheets(image: GreyImage, turned: boolean, paper: Size): Promise<Sheet[]> {
  const upright = turned ? await toGrey(fromGrey(image).rotate(-90)) : image;
  const { data, width, height } = upright;
  if (height <= paper.height) return [await toSheet(upright, paper)];

  const sheets: Sheet[] = [];
  for (let start = 0; start < height;) {
    const last = start + paper.height - 2 * EDGE;
    const end = last < height ? plainestRow(upright, last) : height;
    const part = { data: data.subarray(start * width, end * width), width, height: end - start };
    sheets.push(await toSheet(part, paper, EDGE));
    start = end;
  }
  // Turning puts a wide original's right end first.
  return (turned ? sheets.reverse() : sheets).filter(({ isBlank }) => !isBlank);
}

export async function joinSheets(sheets: Sheet[]): Promise<Buffer> {
  const [only] = sheets;
  if (only && sheets.length === 1) return only.tiff;

  const pages = sheets.map(({ tiff }) => tiff);
  return sharp(pages, { join: { animated: true }, limitInputPixels: false })
    .removeAlpha()
    .toColourspace('b-w')
    .tiff(GROUP_4)
    .toBuffer();
}
