// ─── Service: uploads the files of a message or a task ───────────────────────

import { millisecondsInDay } from 'date-fns/constants';

import { kindOfFile, needsCompression } from '#domain/chat/sharedFiles';
import { conversationScope, mediaKey } from '#domain/mediaKeys';
import type { SharedFile } from '#domain/model/chat';
import { UPLOAD_GRACE_DAYS } from '#domain/model/pendingUpload';
import { appServices } from '../../config/appServices';
import { discardFiles, uploadFile, uriOfFile, type LocalFile } from '../media/localFiles';
import type { Delivery } from '../sendQueue/sender';
import { perform } from '../server';
import type { Envelope } from './chat';

const SURELY_KEPT_MS = (UPLOAD_GRACE_DAYS / 2) * millisecondsInDay;

/** Reports a step's own 0 to 1 as its part of the whole. */
function partOf(delivery: Delivery, step: number, steps: number): Delivery {
  return { ...delivery, onProgress: (fraction) => delivery.onProgress((step + fraction) / steps) };
}

/** Null for a video that this device cannot compress. Being under the cap, it goes as it is. */
async function compressedCopy(file: LocalFile, delivery: Delivery): Promise<LocalFile | null> {
  const uri = await uriOfFile(file);
  if (!uri) return null;
  const { compressVideo } = await import('./compressVideo');
  return compressVideo(file, uri, delivery).catch((error) => {
    if (delivery.signal.aborted) throw error;
    return null;
  });
}

async function uploadAsIs(key: string, file: LocalFile, delivery: Delivery): Promise<SharedFile> {
  await uploadFile(key, file, delivery);
  const { name, mime, sizeBytes, width, height } = file;
  return { key, name, mime, sizeBytes, width, height };
}

async function upload(key: string, file: LocalFile, delivery: Delivery): Promise<SharedFile> {
  if (kindOfFile(file) === 'voice') {
    await uploadFile(key, file, delivery);
    return perform('convertVoiceNote', { key });
  }
  if (!needsCompression(file)) return uploadAsIs(key, file, delivery);

  const copy = await compressedCopy(file, partOf(delivery, 0, 2));
  const smallest = copy && copy.sizeBytes < file.sizeBytes ? copy : file;
  try {
    return await uploadAsIs(key, smallest, partOf(delivery, 1, 2));
  } finally {
    if (copy) await discardFiles([copy]);
  }
}

/** It keeps the ending of `name`, by which a phone's player tells a file's type. */
function keyFor({ place, userId }: Envelope, id: string, name: string): string {
  const [ending = ''] = /\.\w{1,8}$/.exec(name) ?? [];
  return mediaKey(conversationScope(place.companyId, place.conversationId), userId, id + ending);
}

/** A key says who may read its file, so a forwarded file needs a copy under a new one. */
export async function copyAll(
  envelope: Envelope,
  files: SharedFile[],
  messageId: string,
): Promise<SharedFile[]> {
  const copies: SharedFile[] = [];
  for (const [index, file] of files.entries()) {
    const { key: fromKey, mime, sizeBytes } = file;
    const key = keyFor(envelope, `${messageId}-${index}`, fromKey);
    await perform('copyFile', { fromKey, key, mime, sizeBytes });
    copies.push({ ...file, key });
  }
  return copies;
}

export async function uploadAll(
  envelope: Envelope,
  files: LocalFile[],
  delivery: Delivery,
): Promise<SharedFile[]> {
  const uploaded: SharedFile[] = [];
  try {
    for (const [index, file] of files.entries()) {
      const name = needsCompression(file) ? 'compressed.mp4' : file.name;
      const key = keyFor(envelope, `${delivery.id}-${index}`, name);
      uploaded.push(await upload(key, file, partOf(delivery, index, files.length)));
    }
    return uploaded;
  } finally {
    if (delivery.signal.aborted) {
      await Promise.allSettled(uploaded.map(({ key }) => appServices().mediaStore.remove(key)));
    }
  }
}

/**
 * Drops the device's copies, now that a document holds the uploads. A write can wait offline for so
 * long that the server has swept its uploads away, so an old item sends them once more.
 */
export async function releaseFiles(
  envelope: Envelope,
  files: LocalFile[],
  delivery: Delivery,
): Promise<void> {
  if (Date.now() - delivery.queuedAt > SURELY_KEPT_MS) {
    // Cancelling removes uploads, which is wrong once they are held.
    await uploadAll(envelope, files, { ...delivery, signal: new AbortController().signal });
  }
  await discardFiles(files);
}
