// ─── UI: a name and its value, on a detail card ──────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Stack } from './Stack';
import { Words } from './Words';

export function Fact({ name, value }: { name: string; value: string }): ReactNode {
  return (
    <Stack across accessible>
      <Words kind="hint" tone="quiet">
        {name}
      </Words>
      <Words kind="strong" selectable style={styles.value}>
        {value}
      </Words>
    </Stack>
  );
}

const styles = StyleSheet.create({ value: { flex: 1, textAlign: 'right' } });
