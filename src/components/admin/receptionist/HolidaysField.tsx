// ─── Admin: whole days on which the company is closed ────────────────────────

import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';

import { MAX_HOLIDAYS } from '#domain/model/callHandling';
import { Labelled } from '../../form/Labelled';
import { MomentInput } from '../../form/MomentInput';
import { Button } from '../../ui/Button';
import { RoundButton } from '../../ui/RoundButton';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import type { ReceptionistControl } from './receptionistForm';

function holidayText(date: string): string {
  return format(parseISO(date), 'EEE d MMM yyyy');
}

export function HolidaysField({ control }: { control: ReceptionistControl }): ReactNode {
  const { value: holidays, onChange } = useController({ control, name: 'holidays' }).field;
  const [adding, setAdding] = useState(false);
  const [date, setDate] = useState<string | null>(null);

  function add(): void {
    onChange([...new Set([...holidays, date])].sort());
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
        <Labelled label="Date" hint="You’re closed all that day, whatever your opening hours.">
          <MomentInput label="Date" mode="date" value={date} onChange={setDate} />
        </Labelled>
        <Button label="Add" disabled={!z.iso.date().safeParse(date).success} onPress={add} />
      </Sheet>
    </>
  );
}
