// ─── Call: the other party's picture, name and number ────────────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useShownParty } from '../../hooks/calls/useShownParty';
import type { Party } from '../../services/calling/machine/call';
import { CORNER, SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { CallerMark } from '../calls/CallerMark';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

interface PartyHeadingProps extends Party {
  /** Of the picture. Null leaves it out. */
  size: number | null;
  /** Drawn behind the picture. */
  halo?: ReactNode;
}

const SMALLEST_WITH_LARGE_NAME = 100;

export function PartyHeading({ number, name, size, halo }: PartyHeadingProps): ReactNode {
  const styles = useStyles();
  const { title, subtitle } = useShownParty(number, name);
  const isLarge = size !== null && size >= SMALLEST_WITH_LARGE_NAME;

  return (
    <Stack centred gap="xs">
      {size !== null && (
        <View style={[styles.ring, isLarge && styles.spaced]}>
          {halo}
          <CallerMark name={title} number={number} size={size} />
        </View>
      )}
      <Words kind={isLarge ? 'title' : 'heading'} role="heading" centred numberOfLines={2}>
        {title}
      </Words>
      {subtitle !== null && (
        <Words tone="quiet" centred>
          {subtitle}
        </Words>
      )}
    </Stack>
  );
}

const useStyles = themedStyles(({ bevel }) => ({
  ring: {
    marginBottom: SPACE.xs,
    padding: 5,
    borderWidth: 3,
    borderColor: bevel.left,
    borderRadius: CORNER.round,
  },
  spaced: { marginBottom: SPACE.gutter },
}));
