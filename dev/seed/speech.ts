// ─── Seed: the sample recordings, spoken by espeak-ng ────────────────────────

import { readFile } from 'node:fs/promises';

import type { MediaScope } from '#domain/mediaKeys';
import type { Clip } from '#domain/model/audio';
import { storeConverted } from '#functions/src/audio/conversions';
import { fromRoot } from '#scripts/paths';

/** `name` is a file in speech/. */
export function readSpoken(name: string): Promise<Buffer> {
  return readFile(fromRoot('dev/seed/speech', `${name}.opus`));
}

export async function storeSpoken(scope: MediaScope, name: string): Promise<Clip> {
  return storeConverted(await readSpoken(name), name, scope);
}
