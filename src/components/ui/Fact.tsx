// ─── UI: a name and its value, on a detail card ──────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../theme/metrics';
import { Stack } from './Stack';
import { Words } from './Words';

export function Fact({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <Stack across accessible style={styles.line}>
      <Words kind="hint" tone="quiet">
        {name}
      </Words>
      <Words kind="strong" selectable style={styles.value}>
        {value}
      </Words>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // A value too long to sit beside its name goes under it.
  line: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACE.hair },
  value: { flexShrink: 1, maxWidth: '100%' },
});
