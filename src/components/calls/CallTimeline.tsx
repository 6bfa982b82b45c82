// ─── Calls: the steps that a call took, and when ─────────────────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { TimelineStep } from '#domain/callTimeline';
import { CORNER, SPACE } from '../../theme/metrics';
import { useIsCramped } from '../../theme/useIsCramped';
import { themedStyles, usePalette } from '../../theme/usePalette';
import { lengthInUnits } from '../../utils/timeText';
import { Glyph } from '../ui/Glyph';
import { Pane } from '../ui/Pane';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { lookOf } from './callEventLooks';

interface StepProps {
  step: TimelineStep;
  /** Since the call began. Null if no time has passed since the step before. */
  seconds: number | null;
  isLast: boolean;
}

const STOP_SIZE = 30;

function Step({ step: { text, detail, event }, seconds, isLast }: StepProps): ReactNode {
  const styles = useStyles();
  const cramped = useIsCramped();
  const { icon, tone } = lookOf(event);
  const borderColor = usePalette()[tone];
  const time = seconds !== null && (
    <Words kind="hint" tone="quiet" style={!cramped && styles.time}>
      after {lengthInUnits(seconds)}
    </Words>
  );

  return (
    <View role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <View style={[styles.stop, { borderColor }]}>
          <Glyph name={icon} tone={tone} size={15} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <Stack grow gap="hair" style={[styles.words, !isLast && styles.spaced]}>
        <Words kind={isLast ? 'strong' : 'body'}>
          {text.charAt(0).toUpperCase() + text.slice(1)}
        </Words>
        {detail !== undefined && (
          <Words kind="hint" tone="quiet">
            {detail}
          </Words>
        )}
        {cramped && time}
      </Stack>
      {!cramped && time}
    </View>
  );
}

export function CallTimeline({ steps }: { steps: TimelineStep[] }): ReactNode {
  const styles = useStyles();
  const startedAt = steps[0]?.event?.at ?? 0;
  const times = steps.map(({ event }) => Math.round(((event?.at ?? 0) - startedAt) / 1000));

  return (
    <Pane role="list" style={styles.pane}>
      {steps.map((step, place) => {
        const seconds = times[place] ?? 0;
        return (
          <Step
            key={place}
            step={step}
            seconds={seconds > (times[place - 1] ?? 0) ? seconds : null}
            isLast={place === steps.length - 1}
          />
        );
      })}
    </Pane>
  );
}

const useStyles = themedStyles(({ fieldFill, fieldRim }) => ({
  pane: { gap: 0 },
  step: { flexDirection: 'row', gap: SPACE.md },
  rail: { alignItems: 'center' },
  stop: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: CORNER.round,
    backgroundColor: fieldFill,
  },
  line: { flex: 1, minHeight: SPACE.md, width: 1.5, backgroundColor: fieldRim },
  words: { paddingTop: SPACE.xs },
  time: { paddingTop: SPACE.xs + SPACE.hair },
  spaced: { paddingBottom: SPACE.gutter },
}));
