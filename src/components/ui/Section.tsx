// ─── UI: a titled group of rows ──────────────────────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../theme/metrics';
import { Stack } from './Stack';
import { Words } from './Words';

interface SectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function Section({ title, hint, children }: SectionProps): ReactNode {
  return (
    <Stack gap="sm">
      <Stack gap="xs" style={styles.heading}>
        <Words kind="section" role="heading" aria-level={2}>
          {title}
        </Words>
        {hint !== undefined && (
          <Words kind="hint" tone="quiet">
            {hint}
          </Words>
        )}
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.sm },
});
