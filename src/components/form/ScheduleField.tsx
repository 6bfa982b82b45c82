// ─── Form: days of the week, with a start and an end ─────────────────────────

import { useState, type ReactNode } from 'react';
import { useController, useWatch, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ALL_DAY, isAllDay } from '#domain/localTime';
import type { Schedule } from '#domain/schemas/fields';
import { SPACE } from '../../theme/metrics';
import { DAY_NAMES, scheduleText } from '../../utils/scheduleText';
import { Pill } from '../ui/Pill';
import { Stack } from '../ui/Stack';
import { SwitchRow } from '../ui/SwitchRow';
import { Words } from '../ui/Words';
import { Labelled, type Binding } from './Labelled';
import { MomentField } from './MomentField';
import { OFFICE_HOURS } from './officeHours';
import { toggled } from './toggled';

const WEEKDAYS = 5;

export function ScheduleField<Values extends FieldValues, Valid>({
  control,
  name,
  label,
}: Binding<Values, Valid>): ReactNode {
  const part = (key: keyof Schedule): FieldPath<Values> => `${name}.${key}` as FieldPath<Values>;
  const { field, fieldState } = useController({ control, name: part('days') });
  const schedule: Schedule | undefined = useWatch({ control, name });
  const days: number[] = field.value;

  const start = useController({ control, name: part('start') }).field;
  const end = useController({ control, name: part('end') }).field;
  // Not derived from the times, or typing 00:00 would take the fields away.
  const [allDay, setAllDay] = useState(() => Boolean(schedule && isAllDay(schedule)));
  const [typedHours, setTypedHours] = useState<Omit<Schedule, 'days'>>(OFFICE_HOURS);

  function changeAllDay(on: boolean): void {
    const hours = on ? ALL_DAY : typedHours;
    if (on) setTypedHours({ start: start.value, end: end.value });
    start.onChange(hours.start);
    end.onChange(hours.end);
    setAllDay(on);
  }

  const pills = DAY_NAMES.map((dayName, index) => {
    const chosen = days.includes(index + 1);
    return (
      <Pill
        key={dayName}
        role="checkbox"
        aria-label={dayName}
        aria-checked={chosen}
        label={dayName.slice(0, 3)}
        chosen={chosen}
        onPress={() => field.onChange(toggled(days, index + 1).sort())}
        style={styles.day}
      />
    );
  });

  return (
    <Stack>
      <Labelled label={label} error={fieldState.error?.message}>
        <Stack across gap="hair" style={styles.days}>
          {pills.slice(0, WEEKDAYS)}
          {/* On a small phone the weekend moves to a second line together. */}
          <Stack across gap="hair">
            {pills.slice(WEEKDAYS)}
          </Stack>
        </Stack>
      </Labelled>
      <SwitchRow title="All day" on={allDay} onChange={changeAllDay} />
      {!allDay && (
        <Stack across style={styles.times}>
          <Stack style={styles.time}>
            <MomentField control={control} name={part('start')} mode="time" label="From" />
          </Stack>
          <Stack style={styles.time}>
            <MomentField control={control} name={part('end')} mode="time" label="Until" />
          </Stack>
        </Stack>
      )}
      {schedule && days.length > 0 && (
        <Words kind="hint" tone="quiet">
          {scheduleText(schedule)}
        </Words>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  days: { flexWrap: 'wrap', rowGap: SPACE.xs },
  day: { paddingHorizontal: 0 },
  times: { flexWrap: 'wrap', alignItems: 'flex-start' },
  time: { flexGrow: 1 },
});
