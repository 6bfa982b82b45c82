// ─── Fax conversion: pages as the TIFF that a switch transmits ───────────────

import sharp, { type Sharp, type TiffOptions } from 'sharp';

import { toBlackAndWhite } from './blackAndWhite';
import { DOTS_PER_INCH, type GreyImage, type Size } from './paper';

/** One finished page, as a TIFF of its own. Compressed, 200 of them fit in a few megabytes. */
export type Sheet = Buffer;

const MILLIMETRES_PER_INCH = 25.4;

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

export async function toSheet(image: GreyImage, turned: boolean, paper: Size): Promise<Sheet> {
  const upright = turned ? await toGrey(fromGrey(image).rotate(-90)) : image;
  const left = Math.floor((paper.width - upright.width) / 2);
  const top = Math.floor((paper.height - upright.height) / 2);
  const right = paper.width - upright.width - left;
  const bottom = paper.height - upright.height - top;

  return fromGrey(toBlackAndWhite(upright))
    .extend({ left, top, right, bottom, background: 'white' })
    .toColourspace('b-w')
    .tiff(GROUP_4)
    .toBuffer();
}

export async function joinSheets(sheets: Sheet[]): Promise<Buffer> {
  const [only] = sheets;
  if (only && sheets.length === 1) return only;

  return sharp(sheets, { join: { animated: true }, limitInputPixels: false })
    .removeAlpha()
    .toColourspace('b-w')
    .tiff(GROUP_4)
    .toBuffer();
}
