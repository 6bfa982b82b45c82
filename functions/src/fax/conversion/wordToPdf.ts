// ─── Fax conversion: a Word document as a PDF ────────────────────────────────

import { readFile } from 'node:fs/promises';

import JSZip from 'jszip';

import { MEGABYTE } from '#domain/mediaKeys';
import { programPath } from './programs';
import { typeset } from './typesetter';
import { UnusableFile } from './unusableFile';
import type { WordLayout } from './wordLayout/main';

const MAX_PARTS = 2000;
const MAX_UNPACKED_BYTES = 64 * MEGABYTE;

/** Counts what really comes out, since an archive can lie about its sizes. */
function unpackedSize(part: JSZip.JSZipObject, room: number): Promise<number> {
  return new Promise((resolve, reject) => {
    let size = 0;
    const stream = part.nodeStream();
    stream.on('error', reject);
    stream.on('end', () => resolve(size));
    stream.on('data', (chunk: Buffer) => {
      size += chunk.length;
      if (size <= room) return;
      stream.pause();
      reject(new UnusableFile('tooComplex'));
    });
  });
}

async function requireSaneArchive(bytes: Uint8Array): Promise<void> {
  const parts = Object.values((await JSZip.loadAsync(bytes)).files);
  if (parts.length > MAX_PARTS) throw new UnusableFile('tooComplex');

  let room = MAX_UNPACKED_BYTES;
  for (const part of parts) room -= await unpackedSize(part, room);
}

export async function wordToPdf(bytes: Uint8Array, room: number): Promise<Uint8Array> {
  await requireSaneArchive(bytes);

  return typeset(async (page) => {
    await page.evaluate(await readFile(programPath('faxWordLayout'), 'utf8'));
    const pages = await page.evaluate(
      (base64) => (window as unknown as WordLayout).layOutWordDocument(base64),
      Buffer.from(bytes).toString('base64'),
    );
    if (pages > room) throw new UnusableFile('tooManyPages');
  });
}
