// ─── Form: an outside number, typed or chosen from contacts ──────────────────

import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { readDialString } from '#domain/dialling';
import { useAccount } from '../../context/AccountContext';
import { useKnownName } from '../../hooks/contacts/usePartyName';
import type { Binding } from '../form/Labelled';
import { PhoneField } from '../form/TextField';
import { GlyphButton } from '../ui/GlyphButton';
import { ContactSheet } from './ContactSheet';

export function RecipientField<Values extends FieldValues, Valid>(
  binding: Binding<Values, Valid>,
): ReactNode {
  const [picking, setPicking] = useState(false);
  const { field } = useController(binding);
  const read = readDialString(field.value, useAccount().company.country);
  const name = useKnownName(read.kind === 'external' ? read.e164 : '');
  return (
    <>
      <PhoneField
        {...binding}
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
        onPick={({ number }) => field.onChange(number)}
      />
    </>
  );
}
