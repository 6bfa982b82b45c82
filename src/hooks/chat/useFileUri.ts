// ─── Hook: where a file's bytes are, on this device or in the store ──────────

import type { ShownFile } from '../../services/chat/thread';
import { useLocalFileUri } from '../media/useLocalFileUri';
import { useMediaUrl } from '../media/useMediaUrl';

export function useFileUri(file: ShownFile): string | undefined {
  const local = useLocalFileUri('id' in file ? file : null);
  return useMediaUrl('key' in file ? file.key : null).url ?? local;
}
