// ─── Service: makes a smaller copy of a video ────────────────────────────────

import { File } from 'expo-file-system';
import { Video } from 'react-native-compressor';

import { keepFile } from '../media/localFiles';
import { compressedSource, LONGEST_SIDE, type CompressVideo } from './compression';

export const compressVideo: CompressVideo = async (file, uri, { signal, onProgress }) => {
  const compressedUri = await Video.compress(
    uri,
    {
      maxSize: LONGEST_SIDE,
      progressDivider: 2,
      getCancellationId: (id) =>
        signal.addEventListener('abort', () => Video.cancelCompression(id)),
    },
    onProgress,
  );
  try {
    return await keepFile(compressedSource(file, compressedUri));
  } finally {
    // The library hands back the original when it can gain nothing.
    if (compressedUri !== uri) new File(compressedUri).delete();
  }
};
