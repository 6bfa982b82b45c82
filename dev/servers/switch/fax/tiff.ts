// ─── Stand-in switch: the pages of a fax's TIFF ──────────────────────────────

import sharp, { type TiffOptions } from 'sharp';

const MM_PER_INCH = 25.4;

/** Black and white at a fax's fine resolution. */
export const FAX_TIFF: TiffOptions = {
  compression: 'ccittfax4',
  bitdepth: 1,
  miniswhite: true,
  xres: 204 / MM_PER_INCH,
  yres: 196 / MM_PER_INCH,
};

export async function countPages(tiff: Buffer): Promise<number> {
  return (await sharp(tiff).metadata()).pages ?? 1;
}

export async function firstPages(tiff: Buffer, pages: number): Promise<Buffer> {
  if (pages === (await countPages(tiff))) return tiff;
  return sharp(tiff, { pages, limitInputPixels: false })
    .toColourspace('b-w')
    .tiff(FAX_TIFF)
    .toBuffer();
}
