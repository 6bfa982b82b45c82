// ─── Meetings: the form that schedules or edits one ──────────────────────────

import { StackActions, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { Meeting } from '#domain/model/meeting';
import { useAccount } from '../../context/AccountContext';
import { useSubmission } from '../../hooks/form/useSubmission';
import { perform } from '../../services/server';
import { showDone, showToast } from '../../stores/toastStore';
import { countText } from '../../utils/countText';
import { AddPeopleButton } from '../chat/AddPeopleButton';
import { ChoiceField } from '../form/ChoiceField';
import { FormPage } from '../form/FormPage';
import { MomentField } from '../form/MomentField';
import { TextField } from '../form/TextField';
import { Monogram } from '../ui/Monogram';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';
import { LENGTHS, planFormSchema, planFrom, valuesOf, type PlanValues } from './planForm';

function InviteesField({ control }: { control: Control<PlanValues> }): ReactNode {
  const { user } = useAccount();
  const { value: invitees, onChange } = useController({ control, name: 'invitees' }).field;

  return (
    <Section
      title="Invite"
      hint="Each person gets a notification, and an e-mail with a calendar file."
    >
      {invitees.map(({ id, name }) => (
        <Row
          key={id}
          title={name}
          leading={<Monogram name={name} size={36} />}
          actions={
            <RoundButton
              icon="close"
              label={`Remove ${name}`}
              onPress={() => onChange(invitees.filter((other) => other.id !== id))}
            />
          }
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

function reportSaved(unsentMails: number): void {
  if (unsentMails === 0) return showDone('Meeting saved');
  const detail = `${countText(unsentMails, 'e-mail')} couldn’t be sent yet. Dialfinch will keep trying for a day.`;
  showToast({ icon: 'alert', title: 'Meeting saved', detail });
}

/** With null it schedules a new one. */
export function MeetingForm({ meeting }: { meeting: Meeting | null }): ReactNode {
  const navigation = useNavigation();
  const [meetingId] = useState(() => meeting?.id ?? randomUUID());
  const submission = useSubmission({
    schema: planFormSchema,
    initial: valuesOf(meeting),
    async save(values) {
      const { unsentMails } = await perform('saveMeeting', planFrom(meetingId, values));
      reportSaved(unsentMails);
      navigation.dispatch(StackActions.popTo('Meeting', { meetingId }));
    },
  });
  const { control } = submission.form;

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
      <InviteesField control={control} />
    </FormPage>
  );
}
