// ─── Component: a video's first frame, in a browser ──────────────────────────

import type { CSSProperties, ReactNode } from 'react';

const COVER: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** Safari draws a frame only when the address names a time. */
export function VideoStill({ uri }: { uri: string }): ReactNode {
  return (
    <video src={`${uri}#t=0.1`} preload="metadata" muted playsInline tabIndex={-1} style={COVER} />
  );
}
