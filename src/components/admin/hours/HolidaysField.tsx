// ─── Admin: whole days on which the company is closed ────────────────────────

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import {
  daysOfHoliday,
  holidayOn,
  inDateOrder,
  MAX_HOLIDAYS,
  type Calendar,
} from '#domain/model/calendar';
import { holidayDaysSchema } from '#domain/schemas/calendar';
import { dateField } from '#domain/schemas/fields';
import { useSubmission } from '../../../hooks/form/useSubmission';
import { MomentField } from '../../form/MomentField';
import { SubmitButton } from '../../form/SubmitButton';
import { Button } from '../../ui/Button';
import { RoundButton } from '../../ui/RoundButton';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';

const holidayForm = z
  .object({ first: dateField, last: z.string().nullable() })
  .transform(({ first, last }) => ({ first, last: last ?? first }))
  .pipe(holidayDaysSchema);

function holidayText(holiday: string): string {
  const { first, last } = daysOfHoliday(holiday);
  return [...new Set([first, last])]
    .map((date) => format(parseISO(date), 'EEE d MMM yyyy'))
    .join(' to ');
}

function HolidayForm({ onAdd }: { onAdd(holiday: string): void }): ReactNode {
  const submission = useSubmission({
    schema: holidayForm,
    initial: { first: '', last: null },
    save: async (days) => onAdd(holidayOn(days)),
  });
  const { control } = submission.form;
  return (
    <>
      <MomentField control={control} name="first" mode="date" label="First day" />
      <MomentField
        control={control}
        name="last"
        mode="date"
        optional
        label="Last day (optional)"
        hint="You’re closed on both days and all between, whatever your opening hours."
      />
      <SubmitButton label="Add" submission={submission} />
    </>
  );
}

export function HolidaysField(): ReactNode {
  const { value: holidays, onChange } = useController<Calendar, 'holidays'>({
    name: 'holidays',
  }).field;
  const [adding, setAdding] = useState(false);

  function add(holiday: string): void {
    onChange(inDateOrder([...holidays, holiday]));
    setAdding(false);
  }

  return (
    <>
      {holidays.map((holiday) => (
        <Row
          key={holiday}
          icon="sunny-outline"
          title={holidayText(holiday)}
          detail="Closed all day"
          actions={
            <RoundButton
              icon="remove"
              tone="danger"
              label={`Remove ${holidayText(holiday)}`}
              onPress={() => onChange(holidays.filter((other) => other !== holiday))}
            />
          }
        />
      ))}
      {holidays.length < MAX_HOLIDAYS && (
        <Button look="glass" icon="add" label="Add a holiday" onPress={() => setAdding(true)} />
      )}
      <Sheet open={adding} title="Add a holiday" onClose={() => setAdding(false)}>
        <HolidayForm onAdd={add} />
      </Sheet>
    </>
  );
}
