// ─── Meeting room: one video stream, in a browser ────────────────────────────

import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';

import type { PictureProps } from './picture';

const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
};
const MIRRORED: CSSProperties = { ...FILL, transform: 'scaleX(-1)' };

export function VideoPicture({ stream, mirrored, fit = 'cover', onSize }: PictureProps): ReactNode {
  const video = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (video.current) video.current.srcObject = stream;
  }, [stream]);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      aria-hidden
      onResize={({ currentTarget: { videoWidth, videoHeight } }) =>
        onSize?.({ width: videoWidth, height: videoHeight })
      }
      style={{ ...(mirrored ? MIRRORED : FILL), objectFit: fit }}
    />
  );
}
