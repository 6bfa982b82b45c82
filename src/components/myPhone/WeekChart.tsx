// ─── My phone: the week, showing which rule holds when ───────────────────────

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { AnsweringRule } from '#domain/model/answeringRule';
import { dayPlan } from '#domain/ruleEditing';
import { SPACE } from '../../theme/metrics';
import { themedStyles } from '../../theme/usePalette';
import { DAY_NAMES } from '../../utils/scheduleText';
import { Pane } from '../ui/Pane';
import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { ruleFill } from './ruleLook';

const HOUR_MARKS = ['0', '6', '12', '18', '24'];
const DAY_LABEL_WIDTH = 34;
/** A shorter stretch has no room for its rule's number. */
const NUMBERED_MINUTES = 90;

function DayBar({
  rules,
  day,
  name,
}: {
  rules: AnsweringRule[];
  day: number;
  name: string;
}): ReactNode {
  const styles = useStyles();
  const stretches = dayPlan(rules, day);
  const spoken = stretches.map(({ start, rule }) => `from ${start} ${rule?.name ?? 'no rule'}`);

  return (
    <Stack across gap="xs" accessible role="img" aria-label={`${name}: ${spoken.join(', ')}`}>
      <Words kind="tag" tone="quiet" maxFontSizeMultiplier={1.2} style={styles.day}>
        {name.slice(0, 3)}
      </Words>
      <View style={styles.bar}>
        {stretches.map(({ start, minutes, rule }) => (
          <Stack
            key={start}
            centred
            style={{ flex: minutes, backgroundColor: rule && ruleFill(rules.indexOf(rule)) }}
          >
            {rule && minutes >= NUMBERED_MINUTES && (
              <Words kind="tag" tone="onFill" allowFontScaling={false}>
                {rules.indexOf(rule) + 1}
              </Words>
            )}
          </Stack>
        ))}
      </View>
    </Stack>
  );
}

export function WeekChart({ rules }: { rules: AnsweringRule[] }): ReactNode {
  const styles = useStyles();
  return (
    <Pane style={styles.chart}>
      <Stack across aria-hidden style={styles.hours}>
        {HOUR_MARKS.map((hour) => (
          <Words key={hour} kind="tag" tone="quiet" maxFontSizeMultiplier={1.2}>
            {hour}
          </Words>
        ))}
      </Stack>
      {DAY_NAMES.map((name, index) => (
        <DayBar key={name} rules={rules} day={index + 1} name={name} />
      ))}
    </Pane>
  );
}

const useStyles = themedStyles((palette) => ({
  chart: { gap: SPACE.xs },
  hours: { justifyContent: 'space-between', marginLeft: DAY_LABEL_WIDTH + SPACE.xs },
  day: { width: DAY_LABEL_WIDTH },
  bar: {
    flex: 1,
    height: 20,
    flexDirection: 'row',
    borderRadius: 6,
    overflow: 'hidden',
    backgroundColor: palette.hairline,
  },
}));
