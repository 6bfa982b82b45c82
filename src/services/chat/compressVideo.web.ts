// ─── Service: makes a smaller copy of a video, with WebCodecs ────────────────

import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
  Quality,
  type ConversionVideoOptions,
  type InputVideoTrack,
} from 'mediabunny';

import { keepFile } from '../media/localFiles';
import { compressedSource, LONGEST_SIDE, type CompressVideo } from './compression';

async function smaller(track: InputVideoTrack): Promise<ConversionVideoOptions> {
  const [width, height] = await Promise.all([track.getDisplayWidth(), track.getDisplayHeight()]);
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  // Encoders take only even sizes.
  return { width: 2 * Math.round((width * scale) / 2), quality: new Quality('medium') };
}

export const compressVideo: CompressVideo = async (file, uri, { signal, onProgress }) => {
  const source = new BlobSource(await (await fetch(uri)).blob());
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({ source, formats: ALL_FORMATS }),
    output: new Output({ target, format: new Mp4OutputFormat() }),
    tracks: 'primary',
    video: smaller,
    showWarnings: false,
  });
  if (conversion.discardedTracks.length > 0) throw new Error('It would lose its picture or sound.');

  conversion.onProgress = onProgress;
  signal.addEventListener('abort', () => conversion.cancel());
  await conversion.execute();
  if (!target.buffer) throw new Error('Nothing was written.');

  const compressedUri = URL.createObjectURL(new Blob([target.buffer]));
  return keepFile(compressedSource(file, compressedUri)).finally(() =>
    URL.revokeObjectURL(compressedUri),
  );
};
