// ─── Fax conversion: takes shadows and tint out of a photo ───────────────────

import type { GreyImage } from './paper';
import { fromGrey, toGrey } from './sheets';

/** Averaging this many dots each way stops sensor noise from passing for bright paper. */
const SMOOTHING = 4;
/** In smoothed dots: about 5 mm, so that even a patch of bold writing shows some paper. */
const PATCH = 10;
/** A patch darker than this share of the brightest is ink, and not paper in shadow. */
const DEEPEST_SHADOW = 0.3;
/** Shares of the nearby paper's brightness that become pure black and pure white. */
const BLACK_POINT = 0.3;
const WHITE_POINT = 0.92;
/** Added to both sides of a share, so that grain in the dark does not count as marks. */
const NOISE = 10;

function brightestPerPatch({ data, width, height }: GreyImage): GreyImage {
  const patches = { width: Math.ceil(width / PATCH), height: Math.ceil(height / PATCH) };
  const brightest = new Uint8Array(patches.width * patches.height);

  data.forEach((grey, at) => {
    const column = Math.floor(((at % width) / width) * patches.width);
    const row = Math.floor((Math.floor(at / width) / height) * patches.height);
    const patch = row * patches.width + column;
    brightest[patch] = Math.max(brightest[patch] ?? 0, grey);
  });
  return { ...patches, data: brightest };
}

/** Dark patches that reach the photo's edge are the desk, which would be slow to send. */
function deskPatches({ data, width, height }: GreyImage, darkestPaper: number): Set<number> {
  const isDark = (at: number): boolean => (data[at] ?? Infinity) < darkestPaper;
  const isOnEdge = (at: number): boolean =>
    [0, width - 1].includes(at % width) || [0, height - 1].includes(Math.floor(at / width));

  const desk = new Set([...data.keys()].filter(isOnEdge).filter(isDark));
  for (const at of desk) {
    [at - 1, at + 1, at - width, at + width].filter(isDark).forEach((next) => desk.add(next));
  }
  return desk;
}

/** The brightness that should come out white in each patch. */
function backgroundOf(patches: GreyImage): GreyImage {
  const darkestPaper = Math.max(...patches.data) * DEEPEST_SHADOW;
  const desk = deskPatches(patches, darkestPaper);
  const data = patches.data.map((grey, at) => (desk.has(at) ? grey : Math.max(grey, darkestPaper)));
  return { ...patches, data };
}

/** Measures each dot against the paper around it, however that part of the page was lit. */
export async function evenOutLight(photo: GreyImage): Promise<GreyImage> {
  const { width, height } = photo;
  const smoothed = await toGrey(
    fromGrey(photo).resize(Math.ceil(width / SMOOTHING), Math.ceil(height / SMOOTHING), {
      fit: 'fill',
      kernel: 'linear',
    }),
  );
  const patches = backgroundOf(brightestPerPatch(smoothed));
  const paper = await toGrey(
    fromGrey(patches).resize(width, height, { fit: 'fill', kernel: 'linear' }),
  );

  const evened = new Uint8ClampedArray(photo.data.length);
  photo.data.forEach((grey, at) => {
    const share = (grey + NOISE) / ((paper.data[at] ?? 0) + NOISE);
    evened[at] = (255 * (share - BLACK_POINT)) / (WHITE_POINT - BLACK_POINT);
  });
  return { width, height, data: new Uint8Array(evened.buffer) };
}
