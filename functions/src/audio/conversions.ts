// ─── Audio: turning an upload into a Clip, and dropping an unused one ────────

import { randomUUID } from 'node:crypto';

import { mediaKey, SERVER, type MediaScope } from '#domain/mediaKeys';
import type { Clip } from '#domain/model/audio';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { requireContributor, requireWritable } from '../media/access';
import { getObject, removeObject } from '../media/objectStore';
import { isInUse } from '../media/usage';
import { storeClip } from './clips';
import { decodeUpload } from './decode';
import { toTelephoneAudio } from './telephoneAudio';

/** Tells converted audio from the server's other files in a scope. The rules know it too. */
const CLIP_PREFIX = 'clip-';

export async function storeConverted(
  bytes: Buffer,
  fileName: string,
  scope: MediaScope,
): Promise<Clip> {
  const samples = toTelephoneAudio(await decodeUpload(bytes, fileName));
  if (!samples) throw new Refusal('invalid-argument', `“${fileName}” is silent.`);
  return storeClip(mediaKey(scope, SERVER, `${CLIP_PREFIX}${randomUUID()}.wav`), samples);
}

export async function convertUpload(key: string, fileName: string, user: User): Promise<Clip> {
  const { scope } = await requireWritable(user, key);
  if (scope.kind === 'conversation') {
    throw new Refusal('invalid-argument', 'A file in a chat cannot be converted.');
  }

  const bytes = await getObject(key);
  await removeObject(key);
  return storeConverted(bytes, fileName, scope);
}

/** Leaves a clip that a greeting or hold music still plays. */
export async function discardClip(key: string, user: User): Promise<void> {
  const { author, name } = await requireContributor(user, key);
  if (author !== SERVER || !name.startsWith(CLIP_PREFIX)) {
    throw new Refusal('permission-denied', 'That file is not a greeting or hold music.');
  }

  if (!(await isInUse(key))) await removeObject(key);
}
