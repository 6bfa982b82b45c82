// ─── Component: a bubble, blue when received and pale glass when one's own ───

import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER, LIFT, SPACE } from '../../../theme/metrics';
import { FILLS } from '../../../theme/palettes';
import { themedStyles } from '../../../theme/usePalette';
import { Monogram } from '../../ui/Monogram';

interface BubbleProps {
  own: boolean;
  /** In a team: whose initials go beside it, or null to leave only their room. */
  speaker?: string | null;
  children: ReactNode;
}

const AVATAR_SIZE = 30;
const TAIL_CORNER = 4;

export function Bubble({ own, speaker, children }: BubbleProps): ReactNode {
  const styles = useStyles();
  if (own) {
    return (
      <View style={[styles.line, styles.ownLine]}>
        <View style={[styles.bubble, styles.own]}>{children}</View>
      </View>
    );
  }
  return (
    <View style={styles.line}>
      {speaker !== undefined && (
        <View style={styles.avatar}>
          {speaker !== null && <Monogram name={speaker} size={AVATAR_SIZE} />}
        </View>
      )}
      <LinearGradient colors={FILLS.brand} style={[styles.bubble, styles.received]}>
        {children}
      </LinearGradient>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: SPACE.gutter,
    paddingBottom: SPACE.xs,
  },
  ownLine: { justifyContent: 'flex-end' },
  avatar: { width: AVATAR_SIZE },
  bubble: {
    maxWidth: '82%',
    minHeight: 40,
    flexShrink: 1,
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.card,
    boxShadow: LIFT.card,
  },
  own: {
    borderBottomRightRadius: TAIL_CORNER,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.fieldFill,
  },
  received: { borderBottomLeftRadius: TAIL_CORNER },
}));
