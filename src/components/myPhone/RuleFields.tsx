// ─── My phone: the fields of an answering rule ───────────────────────────────

import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { useQueues } from '../../hooks/admin/useSetUpLists';
import { ChoiceField, PillsField } from '../form/ChoiceField';
import { ExtensionField } from '../form/ExtensionField';
import { ScheduleField } from '../form/ScheduleField';
import { PhoneField, TextField } from '../form/TextField';
import { Pane } from '../ui/Pane';
import type { CheckedRule, RuleDraft } from './ruleDraft';
import { ACTION_CHOICES, ringsSomewhere } from './ruleLook';

interface RuleFieldsProps {
  control: Control<RuleDraft, unknown, CheckedRule>;
  extensionId: string;
}

const RING_CHOICES = [5, 10, 15, 20, 25, 30, 45, 60].map((value) => ({
  value,
  label: `${value} seconds`,
}));

const FORWARD_CHOICES = [
  { value: 'number', label: 'A number' },
  { value: 'colleague', label: 'A colleague' },
];

const APPLIES_CHOICES = [
  { value: 'atSetTimes', label: 'At set times' },
  { value: 'otherwise', label: 'Otherwise' },
];

function ForwardFields({ control, extensionId }: RuleFieldsProps): ReactNode {
  const forwardTo = useWatch({ control, name: 'forwardTo' });
  return (
    <>
      <PillsField control={control} name="forwardTo" label="Forward to" choices={FORWARD_CHOICES} />
      {forwardTo === 'number' ? (
        <PhoneField control={control} name="number" label="Phone number" />
      ) : (
        <ExtensionField
          control={control}
          name="colleagueId"
          label="Colleague"
          isOffered={({ id }) => id !== extensionId}
        />
      )}
    </>
  );
}

export function RuleFields({
  control,
  extensionId,
  offersOtherwise,
}: RuleFieldsProps & { offersOtherwise: boolean }): ReactNode {
  const isOtherwise = useWatch({ control, name: 'applies' }) === 'otherwise';
  const action = useWatch({ control, name: 'action' });
  const queues = useQueues().rows.map(({ id, name }) => ({ value: id, label: name }));
  const actions = ACTION_CHOICES.filter(({ value }) => value !== 'queue' || queues.length > 0);

  return (
    <>
      <TextField control={control} name="name" label="Name" placeholder="Office hours" />
      <Pane>
        {offersOtherwise && (
          <PillsField
            control={control}
            name="applies"
            label="Applies"
            hint={isOtherwise ? 'Whenever no other rule does.' : undefined}
            choices={APPLIES_CHOICES}
          />
        )}
        {!isOtherwise && <ScheduleField control={control} name="schedule" label="On these days" />}
      </Pane>
      <Pane>
        <ChoiceField control={control} name="action" label="When a call comes" choices={actions} />
        {action === 'forward' && <ForwardFields control={control} extensionId={extensionId} />}
        {action === 'queue' && (
          <ChoiceField control={control} name="queueId" label="Queue" choices={queues} />
        )}
        {ringsSomewhere(action) && (
          <ChoiceField
            control={control}
            name="ringSeconds"
            label="Ring for"
            hint="Then the call goes to voicemail."
            choices={RING_CHOICES}
          />
        )}
      </Pane>
    </>
  );
}
