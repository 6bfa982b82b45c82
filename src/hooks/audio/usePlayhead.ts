// ─── Hook: where a clip has got to; it stops when its screen is left ─────────

import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { stopClip } from '../../services/audio/playback';
import { AT_REST, usePlaybackStore, type Playhead } from '../../stores/playbackStore';

export function usePlayhead(mediaKey: string): Playhead {
  useFocusEffect(useCallback(() => () => stopClip(mediaKey), [mediaKey]));
  return usePlaybackStore((state) => (state.mediaKey === mediaKey ? state : AT_REST));
}
