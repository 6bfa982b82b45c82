// ─── Admin: who a queue rings, and what happens if nobody answers ────────────

import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import type { QueueInput } from '#domain/api/admin/callHandling';
import { countText } from '../../../utils/countText';
import { ChoiceField, PillsField } from '../../form/ChoiceField';
import { ExtensionsField } from '../../form/ExtensionField';
import { SwitchField } from '../../form/SwitchField';
import { PhoneField, TextField } from '../../form/TextField';
import type { Choice } from '../../ui/ChoiceSheet';
import { Section } from '../../ui/Section';
import { GreetingField } from '../pickers/GreetingField';
import { PlaceField } from '../pickers/PlaceField';
import { RingBackDeadlineField } from '../pickers/RingBackDeadlineField';
import type { TypedQueue } from './queueForm';

interface QueueFieldsProps {
  control: Control<TypedQueue, unknown, QueueInput>;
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

const OVERFLOW_ACTIONS = [
  { value: 'voicemail', label: 'Take a message' },
  { value: 'forward', label: 'Forward the call' },
];

const USUAL_WAITS_SEC = [15, 30, 60, 120, 300, 600, 1200, 1800];

function waitChoices(currentSec: number): Choice<number>[] {
  const waits = [...new Set([...USUAL_WAITS_SEC, currentSec])].sort((a, b) => a - b);
  return waits.map((value) => ({
    value,
    label: value % 60 === 0 ? countText(value / 60, 'minute') : countText(value, 'second'),
  }));
}

export function QueueFields({ control, isNew }: QueueFieldsProps): ReactNode {
  const [strategy, maxWaitSec, overflowAction] = useWatch({
    control,
    name: ['strategy', 'maxWaitSec', 'overflowAction'],
  });
  const forwards = overflowAction === 'forward';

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
          choices={waitChoices(maxWaitSec)}
        />
      </Section>
      <PillsField control={control} name="overflowAction" label="Then" choices={OVERFLOW_ACTIONS} />
      {forwards && (
        <PhoneField
          control={control}
          name="overflowE164"
          label="Forward to"
          hint="An outside number, such as an answering service."
        />
      )}
      <PlaceField
        control={control}
        name="overflowBoxId"
        kind="voicemailBox"
        label={forwards ? 'If that fails, messages go to' : 'Messages go to'}
        none={isNew ? 'A new voicemail box for this team' : undefined}
      />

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
