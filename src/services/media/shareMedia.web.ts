// ─── Service: saves a file to the browser's downloads ────────────────────────

import { Refusal } from '#domain/refusal';
import { appServices } from '../../config/appServices';
import { unreachable } from '../../utils/failure';
import type { LocalFile } from './localFiles';

const DOWNLOAD_START_MS = 60_000;

function download(content: BlobPart, name: string): void {
  // A browser takes our name for it only from our own origin, where it must never open as a page.
  const bytes = new Blob([content], { type: 'application/octet-stream' });
  const href = URL.createObjectURL(bytes);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export async function shareMedia(
  key: string,
  { name }: Pick<LocalFile, 'name' | 'mime'>,
): Promise<void> {
  const response = await fetch(await appServices().mediaStore.getUrl(key, 'download')).catch(() => {
    throw unreachable();
  });
  if (!response.ok) throw new Refusal('not-found', 'That file no longer exists.');

  download(await response.blob(), name);
}

export async function shareText(
  text: string,
  { name }: Pick<LocalFile, 'name' | 'mime'>,
): Promise<void> {
  download(text, name);
}
