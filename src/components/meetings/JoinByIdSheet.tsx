// ─── Meetings: joining by ID or link ─────────────────────────────────────────

import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { meetingLookupSchema } from '#domain/api/meetings';
import { useSubmission } from '../../hooks/form/useSubmission';
import { perform } from '../../services/server';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../ui/Sheet';

export function JoinByIdSheet({ onClose }: { onClose(): void }): ReactNode {
  const navigation = useNavigation();
  const submission = useSubmission({
    schema: meetingLookupSchema,
    initial: { reference: '' },
    async save(lookup) {
      const found = await perform('findMeeting', lookup);
      onClose();
      navigation.navigate('Meeting', found);
    },
  });

  return (
    <Sheet open title="Join a meeting" onClose={onClose}>
      <TextField
        control={submission.form.control}
        name="reference"
        label="Meeting ID or link"
        hint="Type the 8 digits, or paste the invitation."
        inputMode="numeric"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Find meeting" submission={submission} />
    </Sheet>
  );
}
