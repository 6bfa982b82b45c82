// ─── UI: the frame of every empty, loading and error state ───────────────────

import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import type { IconName } from '../../theme/iconName';
import { SPACE } from '../../theme/metrics';
import { useIsCramped } from '../../theme/useIsCramped';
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
  const cramped = useIsCramped();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.asNeeded}
    >
      <Stack centred style={[styles.frame, cramped && styles.tight]}>
        {!cramped && <GlyphTile name={icon} size={72} />}
        <Words kind="bar" centred>
          {title}
        </Words>
        <Words tone="quiet" centred>
          {hint}
        </Words>
        {action && <Button label={action.label} onPress={action.run} style={styles.action} />}
      </Stack>
    </ScrollView>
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
  asNeeded: { flexGrow: 0 },
  frame: { paddingHorizontal: SPACE.xl, paddingVertical: 56 },
  tight: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.lg },
  action: { marginTop: SPACE.xs, paddingHorizontal: SPACE.xl },
});
