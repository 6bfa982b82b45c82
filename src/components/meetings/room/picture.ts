// ─── Meeting room: what both kinds of video view take ────────────────────────

export interface PictureProps {
  /** It belongs to its camera or its connection, which also releases it. */
  stream: MediaStream;
  mirrored: boolean;
}
