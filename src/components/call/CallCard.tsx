// ─── Call: a live call in two lines, beside its buttons ──────────────────────

import type { ReactNode } from 'react';
import { StyleSheet, type Role } from 'react-native';

import { SPACE } from '../../theme/metrics';
import type { Tone } from '../../theme/palettes';
import { MOST_SCALE } from '../../theme/typography';
import { Pane } from '../ui/Pane';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

interface CallCardProps {
  name: string;
  status: ReactNode;
  tone: Tone;
  role?: Role;
  children: ReactNode;
}

/** It stays put beside other controls, so its text grows only as much as a bar's does. */
export function CallCard({ name, status, tone, role, children }: CallCardProps): ReactNode {
  return (
    <Pane role={role} style={styles.card}>
      <Stack grow gap="hair">
        <Words kind="strong" numberOfLines={1} maxFontSizeMultiplier={MOST_SCALE.frame}>
          {name}
        </Words>
        <Words kind="hint" tone={tone} numberOfLines={2} maxFontSizeMultiplier={MOST_SCALE.frame}>
          {status}
        </Words>
      </Stack>
      {children}
    </Pane>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    paddingLeft: SPACE.md,
  },
});
