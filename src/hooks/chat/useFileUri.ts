// ─── Hook: where a file's bytes are, on this device or in the store ──────────

import type { ShownFile } from '../../services/chat/thread';
import { useLocalFileUri } from '../media/useLocalFileUri';
import { useMediaUrl, type MediaUrl } from '../media/useMediaUrl';

export function useFileUri(file: ShownFile): MediaUrl {
  const local = useLocalFileUri('id' in file ? file : null);
  const stored = useMediaUrl('key' in file ? file.key : null);
  return { ...stored, url: stored.url ?? local };
}
