// ─── Store: the one clip that is playing ─────────────────────────────────────

import { create } from 'zustand';

export interface Playhead {
  phase: 'loading' | 'playing' | 'paused';
  positionSec: number;
}

interface PlaybackState extends Playhead {
  mediaKey: string | null;
  /** The sound has been heard to advance since Play was pressed. */
  heard: boolean;
  /** The clip's player offers the speed and the speaker. Other clips ignore both. */
  adjustable: boolean;
  speed: number;
  /** Off means the earpiece. */
  speaker: boolean;
}

export const AT_REST: Playhead = { phase: 'paused', positionSec: 0 };

export const usePlaybackStore = create<PlaybackState>(() => ({
  ...AT_REST,
  mediaKey: null,
  heard: false,
  adjustable: false,
  speed: 1,
  speaker: true,
}));
