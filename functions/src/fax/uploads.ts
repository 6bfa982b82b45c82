// ─── Fax: the files that a user uploaded for one ─────────────────────────────

import { faxUploadKey } from '#domain/fax/keys';
import { MAX_FAX_BYTES, tooLargeMessage } from '#domain/fax/limits';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { extensionIdOf } from '../core/caller';
import { getObject, removeObject } from '../media/objectStore';
import type { ConversionOrder } from './conversion/convert';

interface Upload {
  id: string;
  name: string;
}

function keyOf({ id }: Upload, user: User): string {
  const author = { userId: user.id, companyId: user.companyId, extensionId: extensionIdOf(user) };
  return faxUploadKey(author, id);
}

/** Weighs the bytes themselves, whatever sizes the app declared. */
export async function readUploads(
  uploads: Upload[],
  user: User,
): Promise<ConversionOrder['files']> {
  const files: ConversionOrder['files'] = [];
  let totalBytes = 0;
  for (const upload of uploads) {
    const bytes = await getObject(keyOf(upload, user));
    totalBytes += bytes.length;
    if (totalBytes > MAX_FAX_BYTES)
      throw new Refusal('invalid-argument', tooLargeMessage(upload.name));
    files.push({ name: upload.name, bytes });
  }
  return files;
}

export async function removeUploads(uploads: Upload[], user: User): Promise<void> {
  await Promise.all(uploads.map((upload) => removeObject(keyOf(upload, user))));
}
