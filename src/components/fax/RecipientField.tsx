// ─── Component: a fax number, typed or from contacts ─────────────────────────

import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { FaxDraft } from '../../services/fax/draft';
import { DeviceContactSheet } from '../contacts/DeviceContactSheet';
import { PhoneField } from '../form/TextField';
import { Glyph } from '../ui/Glyph';
import { Tap } from '../ui/Tap';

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
          <Tap
            aria-label="Choose from contacts"
            onPress={() => setPicking(true)}
            style={styles.picker}
          >
            <Glyph name="person-circle-outline" size={26} />
          </Tap>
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

const styles = StyleSheet.create({
  picker: { alignItems: 'center', justifyContent: 'center' },
});
