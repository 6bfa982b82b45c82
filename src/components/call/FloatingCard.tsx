// ─── Call: a navy card that drags and settles at either side ─────────────────

import type { ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';

import { CORNER, LIFT, SPACE } from '../../theme/metrics';
import { NAVY } from '../../theme/palettes';
import { PaletteOverride } from '../../theme/usePalette';
import { Tap } from '../ui/Tap';
import { HangUpButton } from './RoundControl';
import { useCardDrag } from './useCardDrag';

export interface FloatingCardProps {
  label: string;
  open: { label: string; run(): void };
  end: { label: string; run(): void };
  children: ReactNode;
}

const WIDTH = 116;
const HEIGHT = 164;

export function FloatingCard({ label, open, end, children }: FloatingCardProps): ReactNode {
  const { grip, position, unlessDragged } = useCardDrag(WIDTH, HEIGHT);

  return (
    <PaletteOverride value={NAVY}>
      <Animated.View role="region" aria-label={label} style={[styles.card, position]} {...grip}>
        <Tap aria-label={open.label} onPress={unlessDragged(open.run)} style={styles.face}>
          {children}
        </Tap>
        <HangUpButton label={end.label} onPress={unlessDragged(end.run)} style={styles.end} />
      </Animated.View>
    </PaletteOverride>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    top: 0,
    left: SPACE.gutter,
    width: WIDTH,
    minHeight: HEIGHT,
    justifyContent: 'space-between',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderWidth: 2,
    borderColor: NAVY.bevel.left,
    borderRadius: CORNER.card,
    backgroundColor: NAVY.raised,
    boxShadow: LIFT.glow,
  },
  face: { alignItems: 'center', gap: SPACE.xs, paddingTop: SPACE.xs },
  end: { alignSelf: 'center' },
});
