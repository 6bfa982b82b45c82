// ─── Admin: typing an outside number to send callers to ──────────────────────

import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { z } from 'zod';

import { displayNumber } from '#domain/phoneDisplay';
import { typedNumber } from '#domain/typedNumber';
import { useAccount } from '../../../context/AccountContext';
import { useSubmission } from '../../../hooks/form/useSubmission';
import { SubmitButton } from '../../form/SubmitButton';
import { PhoneField } from '../../form/TextField';
import { Gutters } from '../../ui/Gutters';

interface OutsideNumberFormProps {
  chosen: string | null;
  onPick(e164: string): void;
}

export function OutsideNumberForm({ chosen, onPick }: OutsideNumberFormProps): ReactNode {
  const { country } = useAccount().company;
  const submission = useSubmission({
    schema: z.object({ number: typedNumber(country) }),
    initial: { number: chosen ? displayNumber(chosen, country) : '' },
    save: async ({ number }) => onPick(number),
  });

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Gutters below>
        <PhoneField
          control={submission.form.control}
          name="number"
          label="Phone number"
          hint="Such as an answering service. If it doesn’t answer, the caller can leave a message."
          onSubmitEditing={submission.submit}
        />
        <SubmitButton label="Use this number" submission={submission} />
      </Gutters>
    </ScrollView>
  );
}
