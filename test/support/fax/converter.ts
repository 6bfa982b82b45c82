// ─── Test support: the built fax converter, without the server around it ─────

import type { Cover } from '#functions/src/fax/conversion/coverPage';
import { A4 } from '#functions/src/fax/conversion/paper';
import { runConverter, type Converter } from '#functions/src/fax/conversion/runConverter';
import { UnusableFile } from '#functions/src/fax/conversion/unusableFile';
import { fromRoot } from '#scripts/paths';
import { inkMapsOf } from './pages';

const CONVERTER: Converter = {
  folder: fromRoot('functions/dist'),
  timeLimitMs: 120_000,
  wordToPdf: () => Promise.reject(new UnusableFile('noConverter')),
};

export function convert(
  files: Uint8Array[],
  cover: Cover | null = null,
  converter: Partial<Converter> = {},
) {
  const named = files.map((bytes, index) => ({ name: `file ${index + 1}`, bytes }));
  return runConverter({ files: named, cover, paper: A4 }, { ...CONVERTER, ...converter });
}

export const pagesOf = async (files: Uint8Array[], cover?: Cover) =>
  inkMapsOf((await convert(files, cover)).pdf);
