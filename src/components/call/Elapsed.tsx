// ─── Call: a running timer, for use inside text ──────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useSecondsSince } from '../../hooks/calls/useSecondsSince';
import { durationText } from '../../utils/timeText';

export function Elapsed({ since }: { since: number }): ReactNode {
  return (
    <Text role="timer" style={styles.figures}>
      {durationText(useSecondsSince(since))}
    </Text>
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
