// ─── Service: picked files, kept until they have been sent ───────────────────

import { randomUUID } from 'expo-crypto';

import { Refusal } from '#domain/refusal';
import { appServices } from '../../config/appServices';
import { fileShelf } from './fileShelf';
import type { UploadOptions } from './mediaStore';

/** Plain JSON, so it can wait in the send queue or a draft. Its bytes outlive a restart. */
export interface LocalFile {
  id: string;
  name: string;
  mime: string;
  sizeBytes: number;
  /** Of a photo or a video, where the picker knew. */
  width: number | null;
  height: number | null;
  /** Of a recording made in the app. */
  durationSec?: number;
}

export interface FileSource {
  uri: string;
  name: string;
  mime?: string | null;
  width?: number | null;
  height?: number | null;
}

function pathOf({ id, name }: Pick<LocalFile, 'id' | 'name'>): string {
  const [ending = ''] = /\.[a-z0-9]{1,8}$/.exec(name.toLowerCase()) ?? [];
  return `picked/${id}${ending}`;
}

export async function keepFile(source: FileSource): Promise<LocalFile> {
  const { uri, name, width, height } = source;
  const id = randomUUID();
  const mime = source.mime || 'application/octet-stream';
  try {
    const blob = await fileShelf.open(uri, mime);
    await fileShelf.put(pathOf({ id, name }), blob);
    return { id, name, mime, sizeBytes: blob.size, width: width || null, height: height || null };
  } catch {
    const advice = 'Check that this device has storage to spare.';
    throw new Refusal('resource-exhausted', `“${name}” couldn’t be added. ${advice}`);
  }
}

/** For a picker's or a recorder's temporary copy, so that a large video is not held twice. */
export function moveToShelf(source: FileSource): Promise<LocalFile> {
  return keepFile(source).finally(() => fileShelf.release(source.uri));
}

export function uriOfFile(file: LocalFile): Promise<string | undefined> {
  return fileShelf.uriOf(pathOf(file));
}

export async function uploadFile(
  key: string,
  file: LocalFile,
  options?: UploadOptions,
): Promise<void> {
  const blob = await fileShelf.get(pathOf(file));
  if (!blob) throw new Refusal('not-found', `“${file.name}” is no longer on this device.`);
  await appServices().mediaStore.put(key, blob, options);
}

/** Never rejects: whatever is left behind goes at sign-out. */
export async function discardFiles(files: LocalFile[]): Promise<void> {
  await Promise.allSettled(files.map((file) => fileShelf.remove(pathOf(file))));
}
