// ─── Admin: who a queue rings, and what happens if nobody answers ────────────

import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import type { QueueInput } from '#domain/api/admin/callHandling';
import { ChoiceField, PillsField } from '../../form/ChoiceField';
import { ExtensionsField } from '../../form/ExtensionField';
import { SwitchField } from '../../form/SwitchField';
import { TextField } from '../../form/TextField';
import { Section } from '../../ui/Section';
import { LineHoursFields } from '../hours/LineHoursFields';
import { DestinationField } from '../pickers/DestinationField';
import { GreetingField } from '../pickers/GreetingField';
import { lengthChoices } from '../pickers/lengthChoices';
import { PlaceField } from '../pickers/PlaceField';
import { RingBackDeadlineField } from '../pickers/RingBackDeadlineField';

interface QueueFieldsProps {
  control: Control<QueueInput, unknown, QueueInput>;
  isNew: boolean;
}

const STRATEGIES = [
  { value: 'simultaneous', label: 'All at once' },
  { value: 'rotating', label: 'In turn' },
];

const STRATEGY_HINTS = {
  simultaneous: 'Everyone who is free rings together. The quickest for callers.',
  rotating: 'One person rings at a time, so calls are shared out evenly.',
};

const OWN_MESSAGES_HINT = 'While the queue is closed, or if an outside number doesn’t answer.';

const USUAL_WAITS_SEC = [15, 30, 60, 120, 300, 600, 1200, 1800];

export function QueueFields({ control, isNew }: QueueFieldsProps): ReactNode {
  const [strategy, maxWaitSec, overflowTo] = useWatch({
    control,
    name: ['strategy', 'maxWaitSec', 'overflowTo'],
  });

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        hint="The team it rings, like “Sales”."
      />
      <ExtensionsField control={control} name="memberExtensionIds" label="Who answers" />
      <PillsField
        control={control}
        name="strategy"
        label="Ring them"
        hint={STRATEGY_HINTS[strategy]}
        choices={STRATEGIES}
      />
      <GreetingField
        control={control}
        name="greetingId"
        label="Greeting"
        hint="Plays once, before the hold music."
        purpose="queue"
      />

      <Section title="If nobody answers">
        <ChoiceField
          control={control}
          name="maxWaitSec"
          label="Longest wait"
          choices={lengthChoices(USUAL_WAITS_SEC, maxWaitSec)}
        />
      </Section>
      <DestinationField control={control} name="overflowTo" label="Then" none="Take a message" />
      {overflowTo?.kind !== 'voicemailBox' && (
        <PlaceField
          control={control}
          name="overflowBoxId"
          kind="voicemailBox"
          label="Messages go to"
          hint={overflowTo ? OWN_MESSAGES_HINT : undefined}
          none={isNew ? 'A new voicemail box for this team' : undefined}
        />
      )}

      <LineHoursFields kind="queue" />

      <Section title="Ringing back">
        <SwitchField
          control={control}
          name="offersRingBack"
          label="Offer to ring callers back"
          hint="After hearing their place in line, they can press 1 to stop waiting. They then show under Missed."
        />
      </Section>
      <RingBackDeadlineField control={control} name="ringBackMinutes" />
    </>
  );
}
