// ─── Media: the URLs by which a user moves a file ────────────────────────────

import { secondsInMinute } from 'date-fns/constants';

import type { UploadTicket } from '#domain/api/media';
import { DOWNLOAD_LIFE_SEC, MAX_UPLOAD_BYTES, MEGABYTE } from '#domain/mediaKeys';
import type { Attachment } from '#domain/model/attachment';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { partsOf, requireReadable, requireWritable } from './access';
import { attachmentFor, recordAttachment } from './attachments';
import { notePendingUpload } from './pendingUploads';
import { signedUrl } from './signing';

const UPLOAD_LIFE_SEC = 10 * secondsInMinute;
const DOWNLOAD_STABLE_SEC = 2 * secondsInMinute;

/** Types that no browser runs as a page. It leaves out SVG and every other "+xml". */
const HARMLESS_TYPE = /^((image|audio|video)\/[a-z0-9.-]+|application\/pdf)$/;

/** Not octet-stream, which some stores take as leave to guess the type from the bytes. */
const OPAQUE_TYPE = 'application/x-binary';

export type Upload = Pick<Attachment, 'key' | 'mime' | 'sizeBytes'>;

/** At least one, so that the number of files is bounded too. */
function megabytesOf({ sizeBytes }: Upload): number {
  return Math.max(1, Math.ceil(sizeBytes / MEGABYTE));
}

/** Nothing for a second try at the same file, or for one that its size alone will have refused. */
export async function megabytesAddedBy(file: Upload): Promise<number> {
  if (file.sizeBytes > MAX_UPLOAD_BYTES[partsOf(file.key).scope.kind]) return 0;
  const earlier = (await attachmentFor(file.key).get()).data();
  return Math.max(0, megabytesOf(file) - (earlier ? megabytesOf(earlier) : 0));
}

export async function signUpload(file: Upload, user: User): Promise<UploadTicket> {
  const { scope } = await requireWritable(user, file.key);
  const limit = MAX_UPLOAD_BYTES[scope.kind];
  if (file.sizeBytes > limit) {
    throw new Refusal('invalid-argument', `A file can be at most ${limit / MEGABYTE} MB.`);
  }

  await notePendingUpload(file.key);
  await recordAttachment({ ...file, ownerId: user.id });
  const servedAs = HARMLESS_TYPE.test(file.mime) ? file.mime : OPAQUE_TYPE;
  const headers = { 'content-type': servedAs };
  const url = await signedUrl(file.key, {
    method: 'PUT',
    lifeSec: UPLOAD_LIFE_SEC,
    headers: { ...headers, 'content-length': String(file.sizeBytes) },
  });
  return { url, headers };
}

/** A player goes on reading a long file for as long as it plays, which is `playingSec`. */
export function downloadUrl(key: string, playingSec: number = 0): Promise<string> {
  return signedUrl(key, {
    method: 'GET',
    lifeSec: DOWNLOAD_LIFE_SEC + playingSec,
    stableSec: DOWNLOAD_STABLE_SEC,
    parameters: { 'response-content-disposition': 'attachment' },
  });
}

export async function signDownload(key: string, user: User): Promise<string> {
  await requireReadable(user, key);
  return downloadUrl(key);
}
