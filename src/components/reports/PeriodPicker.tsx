// ─── Reports: choosing a day, week, month or year ────────────────────────────

import type { ReactNode } from 'react';

import { periodText, type Span } from '#domain/reports/periods';
import type { PeriodChoice } from '../../hooks/reports/usePeriod';
import { MOST_SCALE } from '../../theme/typography';
import { RoundButton } from '../ui/RoundButton';
import { Segments, type Segment } from '../ui/Segments';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';

export const SPAN_CHOICES: Segment<Span>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

export function PeriodStepper({ period, today, step }: PeriodChoice): ReactNode {
  return (
    <Stack across gap="sm">
      <RoundButton
        repeatable
        icon="chevron-back"
        label={`Previous ${period.span}`}
        onPress={() => step(-1)}
      />
      <Stack grow>
        <Words kind="bar" centred aria-live="polite" maxFontSizeMultiplier={MOST_SCALE.frame}>
          {periodText(period)}
        </Words>
      </Stack>
      <RoundButton
        repeatable
        icon="chevron-forward"
        label={`Next ${period.span}`}
        disabled={period.to >= today}
        onPress={() => step(1)}
      />
    </Stack>
  );
}

export function SpanPicker({ period, chooseSpan }: PeriodChoice): ReactNode {
  return (
    <Stack centred>
      <Segments label="Period" segments={SPAN_CHOICES} value={period.span} onChange={chooseSpan} />
    </Stack>
  );
}
