// ─── Fax conversion: a picture as pages ──────────────────────────────────────

import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';

import { evenOutLight } from './evenLight';
import { EDGE, fitOn, type Size } from './paper';
import { toGrey, toSheets, type Sheet } from './sheets';
import { UnusableFile } from './unusableFile';

/** Room for a 50-megapixel camera. */
const MAX_PIXELS = 52_000_000;
/** Puts a phone's screenshot across the sheet, where its smallest writing can be read. */
const PIXELS_PER_INCH = 140;

function requireSaneSize({ width, height }: Size): void {
  if (width * height > MAX_PIXELS) throw new UnusableFile('tooComplex');
}

export function openPhoto(bytes: Uint8Array): Sharp {
  return sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
}

/** sharp cannot read HEIC. The decoder turns the photo upright itself. */
export async function openHeic(bytes: Uint8Array): Promise<Sharp> {
  const images = await decodeHeic.all({ buffer: bytes });
  try {
    const [first] = images;
    if (!first) throw new UnusableFile('damaged');
    requireSaneSize(first);
    const { data, width, height } = await first.decode();
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    images.dispose();
  }
}

export async function photoSheets(photo: Sharp, paper: Size): Promise<Sheet[]> {
  const { autoOrient: uprightSize } = await photo.metadata();
  requireSaneSize(uprightSize);

  const printable = { width: paper.width - 2 * EDGE, height: paper.height - 2 * EDGE };
  const { width, height, turned } = fitOn(printable, uprightSize, PIXELS_PER_INCH);
  const grey = await toGrey(
    photo.flatten({ background: 'white' }).resize(width, height, { fit: 'fill' }),
  );
  return toSheets(await evenOutLight(grey), turned, paper);
}
