// ─── Meeting room: what both kinds of video view take ────────────────────────

import type { Size } from '#domain/meetings/zoom';

export interface PictureProps {
  /** It belongs to its camera or its connection, which also releases it. */
  stream: MediaStream;
  mirrored?: boolean;
  /** A face fills its frame; a screen is shown whole. */
  fit?: 'cover' | 'contain';
  onSize?(pixels: Size): void;
}
