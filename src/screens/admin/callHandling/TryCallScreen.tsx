// ─── Screen: where a call would go, without ringing anyone ───────────────────

import { useState, type ReactNode } from 'react';

import { zoneCity } from '#domain/admin/timeZone';
import { timelineOf, type TimelineStep } from '#domain/callTimeline';
import { localTimeOf } from '#domain/localTime';
import { DialledField } from '../../../components/admin/pickers/DialledField';
import { trialForm } from '../../../components/admin/trialForm';
import { CallTimeline } from '../../../components/calls/CallTimeline';
import { FormPage } from '../../../components/form/FormPage';
import { MomentField } from '../../../components/form/MomentField';
import { PhoneField } from '../../../components/form/TextField';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { Words } from '../../../components/ui/Words';
import { useAccount } from '../../../context/AccountContext';
import { useSubmission } from '../../../hooks/form/useSubmission';
import { perform } from '../../../services/server';

export function TryCallScreen(): ReactNode {
  const { country, timeZone } = useAccount().company;
  const [now] = useState(() => localTimeOf(Date.now(), timeZone));
  const [steps, setSteps] = useState<TimelineStep[]>([]);
  const [showing, setShowing] = useState(false);
  const trial = useSubmission({
    schema: trialForm(country),
    initial: {
      to: null,
      from: '',
      date: now.date,
      time: now.time,
      keys: '',
    },
    async save(values) {
      setSteps(timelineOf(await perform('tryCall', values), country));
      setShowing(true);
    },
  });
  const { control } = trial.form;
  const close = (): void => setShowing(false);

  return (
    <FormPage
      title="Try a call"
      submitLabel="Show where it goes"
      submission={{ ...trial, unsaved: false }}
    >
      <Notice
        icon="flask"
        text="Follows a pretend call through your real set-up. No phone rings."
      />
      <DialledField control={control} name="to" label="Someone calls" />
      <MomentField control={control} name="date" mode="date" label="On" />
      <MomentField
        control={control}
        name="time"
        mode="time"
        label="At"
        hint={`${zoneCity(timeZone)} time.`}
      />
      <PhoneField
        control={control}
        name="keys"
        label="Keys they press (optional)"
        hint="A menu key or an extension. If one menu leads to another, put a comma between the keys."
      />
      <PhoneField
        control={control}
        name="from"
        label="Their number (optional)"
        hint="Leave it empty for a withheld number."
      />

      <Sheet open={showing} title="Where that call goes" onClose={close}>
        <Words tone="quiet">
          Nobody picks up in a pretend call, so you see it to the very end.
        </Words>
        <CallTimeline steps={steps} />
        <Button look="glass" label="Try another" onPress={close} />
      </Sheet>
    </FormPage>
  );
}
