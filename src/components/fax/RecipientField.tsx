// ─── Component: a fax number, typed or from contacts ─────────────────────────

import { useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { readDialString } from '#domain/dialling';
import { useAccount } from '../../context/AccountContext';
import { useKnownName } from '../../hooks/contacts/usePartyName';
import type { FaxDraft } from '../../services/fax/draft';
import { ContactSheet } from '../contacts/ContactSheet';
import { PhoneField } from '../form/TextField';
import { GlyphButton } from '../ui/GlyphButton';

interface RecipientFieldProps {
  form: UseFormReturn<FaxDraft, unknown, FaxDraft>;
}

export function RecipientField({ form }: RecipientFieldProps): ReactNode {
  const [picking, setPicking] = useState(false);
  const typed = useWatch({ control: form.control, name: 'to' });
  const read = readDialString(typed, useAccount().company.country);
  const name = useKnownName(read.kind === 'external' ? read.e164 : '');
  return (
    <>
      <PhoneField
        control={form.control}
        name="to"
        label="Recipient’s fax number"
        hint={name ?? undefined}
        trailing={
          <GlyphButton
            icon="person-add-outline"
            label="Choose from contacts"
            onPress={() => setPicking(true)}
          />
        }
      />
      <ContactSheet
        open={picking}
        onClose={() => setPicking(false)}
        onPick={({ number }) =>
          form.setValue('to', number, { shouldDirty: true, shouldValidate: true })
        }
      />
    </>
  );
}
