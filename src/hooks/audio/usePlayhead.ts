// ─── Hook: where a clip has got to; it stops when its screen is left ─────────

import { useEffect } from 'react';

import { useIsScreenShown } from '../../context/PaneContext';
import { stopClip } from '../../services/audio/playback';
import { AT_REST, usePlaybackStore, type Playhead } from '../../stores/playbackStore';

export function usePlayhead(mediaKey: string): Playhead {
  const isShown = useIsScreenShown();
  useEffect(() => (isShown ? () => stopClip(mediaKey) : undefined), [isShown, mediaKey]);
  return usePlaybackStore((state) => (state.mediaKey === mediaKey ? state : AT_REST));
}
