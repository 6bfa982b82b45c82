// ─── Component: a fax number, typed or from contacts ─────────────────────────

import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { FaxDraft } from '../../services/fax/draft';
import { DeviceContactSheet } from '../contacts/DeviceContactSheet';
import { PhoneField } from '../form/TextField';
import { GlyphButton } from '../ui/GlyphButton';

interface RecipientFieldProps {
  form: UseFormReturn<FaxDraft, unknown, FaxDraft>;
}

export function RecipientField({ form }: RecipientFieldProps): ReactNode {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <PhoneField
        control={form.control}
        name="to"
        label="Recipient’s fax number"
        trailing={
          <GlyphButton
            icon="person-add-outline"
            label="Choose from contacts"
            onPress={() => setPicking(true)}
          />
        }
      />
      <DeviceContactSheet
        open={picking}
        onClose={() => setPicking(false)}
        onPick={({ number }) =>
          form.setValue('to', number, { shouldDirty: true, shouldValidate: true })
        }
      />
    </>
  );
}
