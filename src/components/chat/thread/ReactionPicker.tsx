// ─── Component: the emoji to react with; a second tap takes one back ─────────

import type { ReactNode } from 'react';

import { REACTION_EMOJI, type ReactionEmoji } from '#domain/model/chat';
import { CORNER, SPACE } from '../../../theme/metrics';
import { bevelOf, themedStyles } from '../../../theme/usePalette';
import { Stack } from '../../ui/Stack';
import { Tap } from '../../ui/Tap';
import { Words } from '../../ui/Words';

interface ReactionPickerProps {
  chosen: ReactionEmoji | null | undefined;
  onChoose(emoji: ReactionEmoji | null): void;
}

export function ReactionPicker({ chosen, onChoose }: ReactionPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <Stack across gap="hair" style={styles.tray}>
      {REACTION_EMOJI.map((emoji) => {
        const isChosen = emoji === chosen;
        return (
          <Tap
            key={emoji}
            aria-label={`${isChosen ? 'Take back' : 'React with'} ${emoji}`}
            onPress={() => onChoose(isChosen ? null : emoji)}
            style={[styles.choice, isChosen && styles.chosen]}
          >
            <Words allowFontScaling={false} style={styles.emoji}>
              {emoji}
            </Words>
          </Tap>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  tray: {
    ...bevelOf(palette),
    justifyContent: 'space-around',
    padding: SPACE.hair,
    borderRadius: CORNER.round,
  },
  choice: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.round },
  chosen: { borderWidth: 2, borderColor: palette.accent, backgroundColor: palette.selected },
  emoji: { fontSize: 24, lineHeight: 32 },
}));
