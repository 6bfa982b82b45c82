// ─── UI: a row of pills, one of them chosen ──────────────────────────────────

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Pill } from './Pill';
import { Stack } from './Stack';

export interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
  /** What a screen reader calls the count, if not "unread". */
  counted?: string;
}

interface SegmentsProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Tabs switch what a screen shows; radios set a value. */
  as?: 'tab' | 'radio';
}

const MOST_ROOMY_TABS = 3;

export function Segments<Value extends string | number>({
  label,
  segments,
  value,
  onChange,
  as = 'tab',
}: SegmentsProps<Value>): ReactNode {
  const snug = as === 'tab' && segments.length > MOST_ROOMY_TABS;
  return (
    <Stack
      across
      gap={snug ? 'xs' : 'sm'}
      role={as === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.wrap}
    >
      {segments.map((segment) => {
        const chosen = segment.value === value;
        return (
          <Pill
            key={segment.value}
            role={as}
            {...(as === 'tab' ? { 'aria-selected': chosen } : { 'aria-checked': chosen })}
            label={segment.label}
            count={segment.count}
            counted={segment.counted}
            chosen={chosen}
            snug={snug}
            onPress={() => onChange(segment.value)}
          />
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({ wrap: { flexWrap: 'wrap' } });
