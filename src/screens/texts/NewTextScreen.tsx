// ─── Screen: choosing whom to text ───────────────────────────────────────────

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { typedNumber } from '#domain/typedNumber';
import { RecipientField } from '../../components/contacts/RecipientField';
import { FormPage } from '../../components/form/FormPage';
import { MissingPage } from '../../components/page/MissingPage';
import { NO_LINE } from '../../components/texts/noLine';
import { useAccount } from '../../context/AccountContext';
import { useSubmission } from '../../hooks/form/useSubmission';
import { useTextLines } from '../../hooks/texts/useTextLines';

export function NewTextScreen(): ReactNode {
  const navigation = useNavigation();
  const { country } = useAccount().company;
  const lines = useTextLines();
  const submission = useSubmission({
    schema: z.object({ number: typedNumber(country) }),
    initial: { number: '' },
    save: async ({ number }) => navigation.dispatch(StackActions.replace('TextThread', { number })),
  });

  if (lines.rows.length === 0) {
    return <MissingPage title="New text" status={lines} empty={NO_LINE} />;
  }
  return (
    <FormPage title="New text" submission={submission} submitLabel="Continue">
      <RecipientField control={submission.form.control} name="number" label="Their mobile number" />
    </FormPage>
  );
}
