// ─── UI: the frame of every empty, loading and error state ───────────────────

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { IconName } from '../../theme/iconName';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/usePalette';
import { Button } from './Button';
import { GlyphTile } from './GlyphTile';
import { Stack } from './Stack';
import { Words } from './Words';

export interface BlankProps {
  icon: IconName;
  title: string;
  /** Names the next step. */
  hint: string;
  action?: { label: string; run(): void };
}

export function Blank({ icon, title, hint, action }: BlankProps): ReactNode {
  return (
    <Stack centred style={styles.frame}>
      <GlyphTile name={icon} size={72} />
      <Words kind="bar" centred>
        {title}
      </Words>
      <Words tone="quiet" centred>
        {hint}
      </Words>
      {action && <Button label={action.label} onPress={action.run} style={styles.action} />}
    </Stack>
  );
}

export function Waiting(): ReactNode {
  return (
    <Stack centred style={styles.frame}>
      <ActivityIndicator size="large" color={usePalette().accent} aria-label="Loading" />
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACE.xl, paddingVertical: 56 },
  action: { marginTop: SPACE.xs, paddingHorizontal: SPACE.xl },
});
