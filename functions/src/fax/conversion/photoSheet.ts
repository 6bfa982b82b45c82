// ─── Fax conversion: a photo as a page ───────────────────────────────────────

import decodeHeic from 'heic-decode';
import sharp, { type Sharp } from 'sharp';

import { evenOutLight } from './evenLight';
import { fitOn, type Size } from './paper';
import { toGrey, toSheet, type Sheet } from './sheets';
import { UnusableFile } from './unusableFile';

/** Room for a 50-megapixel camera. */
const MAX_PIXELS = 52_000_000;
/** About 5 mm: fax machines cannot print to the edge, and a photo has no margin of its own. */
const MARGIN = 40;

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

export async function photoSheet(photo: Sharp, paper: Size): Promise<Sheet> {
  const { autoOrient: uprightSize } = await photo.metadata();
  requireSaneSize(uprightSize);

  const printable = { width: paper.width - 2 * MARGIN, height: paper.height - 2 * MARGIN };
  const { width, height, turned } = fitOn(printable, uprightSize);
  const grey = await toGrey(
    photo.flatten({ background: 'white' }).resize(width, height, { fit: 'fill' }),
  );
  return toSheet(await evenOutLight(grey), turned, paper);
}
