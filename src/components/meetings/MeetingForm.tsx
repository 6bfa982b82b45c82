// ─── Meetings: the form that schedules or edits one ──────────────────────────

import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { storedPlanOf } from '#domain/meetings/plan';
import type { Meeting } from '#domain/model/meeting';
import { useAccount } from '../../context/AccountContext';
import { useMergedEdit } from '../../hooks/form/useMergedEdit';
import { reportMailed } from '../../services/meetings/reportMailed';
import { perform } from '../../services/server';
import { AddPeopleButton } from '../chat/AddPeopleButton';
import { ChoiceField } from '../form/ChoiceField';
import { FormPage } from '../form/FormPage';
import { MomentField } from '../form/MomentField';
import { TextField } from '../form/TextField';
import { Section } from '../ui/Section';
import { GuestsField } from './GuestsField';
import { InviteeRow } from './InviteeRow';
import {
  LENGTHS,
  planFormSchema,
  REPEATS,
  valuesOf,
  type PlanValues,
  type ValidPlan,
} from './planForm';

function InviteesField({
  control,
}: {
  control: Control<PlanValues, unknown, ValidPlan>;
}): ReactNode {
  const { user } = useAccount();
  const { value: invitees, onChange } = useController({ control, name: 'invitees' }).field;

  return (
    <Section
      title="Colleagues"
      hint="Each person gets a notification, and an e-mail with a calendar file."
    >
      {invitees.map(({ id, name }) => (
        <InviteeRow
          key={id}
          name={name}
          onRemove={() => onChange(invitees.filter((other) => other.id !== id))}
        />
      ))}
      <AddPeopleButton
        memberIds={[user.id, ...invitees.map(({ id }) => id)]}
        onAdd={(people) =>
          onChange([...invitees, ...people.map(({ userId, name }) => ({ id: userId, name }))])
        }
      />
    </Section>
  );
}

/** With null it schedules a new one. */
export function MeetingForm({ meeting }: { meeting: Meeting | null }): ReactNode {
  const navigation = useNavigation();
  const [meetingId] = useState(() => meeting?.id ?? randomUUID());
  const submission = useMergedEdit(
    {
      schema: planFormSchema,
      initial: valuesOf(meeting),
      stored: meeting && storedPlanOf(meeting),
      save: (plan) => perform('saveMeeting', { ...plan, meetingId }),
    },
    (outcome) => {
      reportMailed('Meeting saved', outcome);
      navigation.dispatch(StackActions.popTo('Meeting', { meetingId }));
    },
  );
  const { control } = submission.form;
  const repeatsEvery = useWatch({ control, name: 'repeatsEvery' });

  return (
    <FormPage
      title={meeting ? 'Edit meeting' : 'Schedule a meeting'}
      submitLabel={meeting ? 'Save' : 'Schedule meeting'}
      submission={submission}
    >
      <TextField
        control={control}
        name="title"
        label="Name"
        placeholder="What is it about?"
        autoFocus={!meeting}
      />
      <MomentField control={control} name="date" label="Date" mode="date" />
      <MomentField control={control} name="time" label="Starts at" mode="time" />
      <ChoiceField control={control} name="minutes" label="Length" choices={LENGTHS} />
      <ChoiceField control={control} name="repeatsEvery" label="Repeats" choices={REPEATS} />
      {repeatsEvery && (
        <MomentField
          control={control}
          name="lastDate"
          label="Last day"
          hint="Without one, it repeats until you cancel it."
          mode="date"
          optional
        />
      )}
      <InviteesField control={control} />
      <GuestsField form={submission.form} />
    </FormPage>
  );
}
