// ─── Component: says that something failed to go out, and tries again ────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Unsent } from '../../services/data/unsent';
import { retryQueued } from '../../services/sendQueue/sendQueue';
import { showFailure } from '../../stores/toastStore';
import { SPACE } from '../../theme/metrics';
import { Glyph } from '../ui/Glyph';
import { Stack } from '../ui/Stack';
import { Tap } from '../ui/Tap';
import { Words } from '../ui/Words';

export function RetryButton({ unsent }: { unsent: Unsent }): ReactNode {
  if (!unsent.failure) return null;
  return (
    <Tap
      aria-live="polite"
      onPress={() => retryQueued(unsent.itemId).catch(showFailure)}
      style={styles.button}
    >
      <Glyph name="alert-circle" tone="danger" />
      <Stack gap="hair" style={styles.words}>
        <Words kind="label" tone="danger">
          Not sent – tap to retry
        </Words>
        <Words kind="caption" tone="quiet">
          {unsent.failure}
        </Words>
      </Stack>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flexShrink: 1 },
});
