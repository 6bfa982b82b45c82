// ─── Admin: when the company is open ─────────────────────────────────────────

import type { ReactNode } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';

import { MAX_OPENING_PERIODS, type Calendar } from '#domain/model/calendar';
import type { Schedule } from '#domain/schemas/fields';
import { OFFICE_HOURS } from '../../form/officeHours';
import { ScheduleField } from '../../form/ScheduleField';
import { Button } from '../../ui/Button';
import { Pane } from '../../ui/Pane';
import { SwitchRow } from '../../ui/SwitchRow';

const SATURDAY_MORNING: Schedule = { days: [6], start: '09:00', end: '13:00' };

export function HoursField(): ReactNode {
  const { control } = useFormContext<Calendar>();
  const {
    fields: periods,
    append,
    remove,
    replace,
  } = useFieldArray({ control, name: 'openingHours' });
  const alwaysOpen = periods.length === 0;

  return (
    <>
      <SwitchRow
        title="Open at all hours"
        detail={alwaysOpen ? 'Turn this off to set your opening hours.' : undefined}
        on={alwaysOpen}
        onChange={(on) => replace(on ? [] : [OFFICE_HOURS])}
      />
      {periods.map(({ id }, index) => (
        <Pane key={id}>
          <ScheduleField control={control} name={`openingHours.${index}`} label="Open on" />
          {periods.length > 1 && (
            <Button look="link" label="Remove these hours" onPress={() => remove(index)} />
          )}
        </Pane>
      ))}
      {!alwaysOpen && periods.length < MAX_OPENING_PERIODS && (
        <Button
          look="glass"
          icon="add"
          label="Add other hours"
          onPress={() => append(SATURDAY_MORNING)}
        />
      )}
    </>
  );
}
