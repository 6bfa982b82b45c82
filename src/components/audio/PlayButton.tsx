// ─── Component: plays or pauses a clip ───────────────────────────────────────

import type { ReactNode } from 'react';

import type { Clip } from '#domain/model/audio';
import { usePlayhead } from '../../hooks/audio/usePlayhead';
import { pauseClip, playClip } from '../../services/audio/playback';
import { RoundButton } from '../ui/RoundButton';

export interface PlayButtonProps {
  clip: Clip;
  /** Tells it from other clips on the screen: "Play Out of hours". */
  name?: string;
  /** It plays at the speed, and on the speaker, chosen in `PlaybackOptions`. */
  adjustable?: boolean;
}

export function PlayButton({ clip, name, adjustable }: PlayButtonProps): ReactNode {
  const { phase } = usePlayhead(clip.mediaKey);
  const playing = phase === 'playing';
  return (
    <RoundButton
      fill="brand"
      icon={playing ? 'pause' : 'play'}
      label={[playing ? 'Pause' : 'Play', name].filter(Boolean).join(' ')}
      busy={phase === 'loading'}
      onPress={playing ? pauseClip : () => playClip(clip.mediaKey, adjustable)}
    />
  );
}
