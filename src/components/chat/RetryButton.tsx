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

interface RetryPromptProps {
  headline: string;
  reason: string;
  onRetry(): Promise<void>;
}

export function RetryPrompt({ headline, reason, onRetry }: RetryPromptProps): ReactNode {
  return (
    <Tap aria-live="polite" onPress={() => onRetry().catch(showFailure)} style={styles.button}>
      <Glyph name="alert-circle" tone="danger" />
      <Stack gap="hair" style={styles.words}>
        <Words kind="label" tone="danger">
          {`${headline} – tap to retry`}
        </Words>
        <Words kind="caption" tone="quiet">
          {reason}
        </Words>
      </Stack>
    </Tap>
  );
}

export function RetryButton({ unsent: { failure, itemId } }: { unsent: Unsent }): ReactNode {
  if (!failure) return null;
  return <RetryPrompt headline="Not sent" reason={failure} onRetry={() => retryQueued(itemId)} />;
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  words: { flexShrink: 1 },
});
