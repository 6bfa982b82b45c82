// ─── Meeting room: what both kinds of video view take ────────────────────────

export interface PictureProps {
  track: MediaStreamTrack;
  mirrored: boolean;
}
