// ─── Component: the player's speed and speaker ───────────────────────────────

import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { setSpeaker, setSpeed } from '../../services/audio/playback';
import { usePlaybackStore } from '../../stores/playbackStore';
import { RoundButton } from '../ui/RoundButton';
import { Segments } from '../ui/Segments';
import { Stack } from '../ui/Stack';

const SPEEDS = [1, 1.5, 2].map((value) => ({ value, label: `${value}×` }));

/** A page cannot choose between a phone's earpiece and its speaker. */
const HAS_EARPIECE = Platform.OS !== 'web';

export function PlaybackOptions(): ReactNode {
  const speed = usePlaybackStore((state) => state.speed);
  const speaker = usePlaybackStore((state) => state.speaker);
  return (
    <Stack across>
      <Stack grow centred={!HAS_EARPIECE}>
        <Segments as="radio" label="Speed" segments={SPEEDS} value={speed} onChange={setSpeed} />
      </Stack>
      {HAS_EARPIECE && (
        <RoundButton
          role="switch"
          aria-checked={speaker}
          label="Speaker"
          icon={speaker ? 'volume-high' : 'volume-high-outline'}
          fill={speaker ? 'brand' : undefined}
          onPress={() => setSpeaker(!speaker)}
        />
      )}
    </Stack>
  );
}
