// ─── Service: hands a file to the phone's share sheet ────────────────────────

import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { appServices } from '../../config/appServices';
import { unreachable } from '../../utils/failure';
import { scratchFolder } from './fileShelf';
import type { LocalFile } from './localFiles';

const LONGEST_NAME = 80;

/** The name comes from whoever sent the file, so it must not be able to name a folder. */
function safeName(name: string): string {
  const plain = name.replace(/[^\p{L}\p{N} ._()-]/gu, '_').replace(/^\.*/, '');
  return [...plain].slice(-LONGEST_NAME).join('') || 'file';
}

export async function shareMedia(
  key: string,
  { name, mime }: Pick<LocalFile, 'name' | 'mime'>,
): Promise<void> {
  const url = await appServices().mediaStore.getUrl(key, 'download');
  const copy = new File(scratchFolder(), safeName(name));
  if (url.startsWith('file:')) {
    await new File(url).copy(copy, { overwrite: true });
  } else {
    await File.downloadFileAsync(url, copy, { idempotent: true }).catch(() => {
      throw unreachable();
    });
  }
  await shareAsync(copy.uri, { mimeType: mime });
}

export async function shareText(
  text: string,
  { name, mime }: Pick<LocalFile, 'name' | 'mime'>,
): Promise<void> {
  const file = new File(scratchFolder(), safeName(name));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: mime });
}
