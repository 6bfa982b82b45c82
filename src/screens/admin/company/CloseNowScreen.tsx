// ─── Screen: closing the company until a chosen time ─────────────────────────

import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { closureEnds, type ClosureLength } from '#domain/admin/closureEnds';
import { zoneCity } from '#domain/admin/timeZone';
import { instantOf, localTimeOf } from '#domain/localTime';
import { clockTimeField, dateField, idField } from '#domain/schemas/fields';
import { GreetingField } from '../../../components/admin/pickers/GreetingField';
import { FormPage } from '../../../components/form/FormPage';
import { MomentField } from '../../../components/form/MomentField';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { Section } from '../../../components/ui/Section';
import { useAccount } from '../../../context/AccountContext';
import { useFinish } from '../../../hooks/admin/useFinish';
import { useRoughNow } from '../../../hooks/data/useRoughNow';
import { useSubmission } from '../../../hooks/form/useSubmission';
import { useClosure } from '../../../hooks/hours/useClosure';
import { perform } from '../../../services/server';
import type { IconName } from '../../../theme/iconName';
import { untilText } from '../../../utils/timeText';

const closureForm = z.object({
  date: dateField,
  time: clockTimeField,
  greetingId: idField.nullable(),
});

const LENGTHS: { length: ClosureLength; icon: IconName; title: string }[] = [
  { length: 'hour', icon: 'time-outline', title: 'For an hour' },
  { length: 'day', icon: 'today-outline', title: 'For the rest of today' },
  { length: 'week', icon: 'calendar-outline', title: 'For the rest of the week' },
];

export function CloseNowScreen(): ReactNode {
  const { company } = useAccount();
  const { timeZone } = company;
  const closure = useClosure();
  const finish = useFinish();
  const ends = closureEnds(company, useRoughNow());
  const [suggested] = useState(() => localTimeOf(closure?.until ?? ends.day, timeZone));
  const submission = useSubmission({
    schema: closureForm,
    initial: {
      date: suggested.date,
      time: suggested.time,
      greetingId: closure?.greetingId ?? null,
    },
    async save({ greetingId, ...end }) {
      const until = instantOf(end, timeZone);
      await perform('closeNow', { until, greetingId });
      finish({ icon: 'moon', title: `Closed ${untilText(until)}` });
    },
  });
  const { control, setValue } = submission.form;
  const lengths = LENGTHS.filter(({ length }) => length !== 'week' || ends.week > ends.day);

  function closeUntil(until: number): Promise<void> {
    const { date, time } = localTimeOf(until, timeZone);
    setValue('date', date);
    setValue('time', time);
    return submission.submit();
  }

  return (
    <FormPage title="Close now" submitLabel="Close until then" submission={submission}>
      <Notice
        icon="moon"
        text="Receptionists and queues close at once, as they do out of hours, and reopen by themselves. Direct lines still ring."
      />
      <GreetingField
        control={control}
        name="greetingId"
        label="Message for callers"
        purpose="closure"
      />
      <Section title="Tap to close">
        {lengths.map(({ length, ...row }) => (
          <Row
            key={length}
            {...row}
            detail={`Closed ${untilText(ends[length])}`}
            disabled={submission.busy}
            onPress={() => closeUntil(ends[length])}
          />
        ))}
      </Section>
      <Section title="Or choose when to reopen" hint={`In ${zoneCity(timeZone)} time.`}>
        <MomentField control={control} name="date" mode="date" label="On" />
        <MomentField control={control} name="time" mode="time" label="At" />
      </Section>
    </FormPage>
  );
}
