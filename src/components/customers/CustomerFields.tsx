// ─── Component: the fields of the customer editor ────────────────────────────

import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';

import { MAX_CUSTOMER_NUMBERS, type CustomerDetails } from '#domain/model/customer';
import { EmailField, PhoneField, TextField } from '../form/TextField';
import { Button } from '../ui/Button';
import { GlyphButton } from '../ui/GlyphButton';
import type { CustomerDraft } from './customerForm';

interface CustomerFieldsProps {
  control: Control<CustomerDraft, unknown, CustomerDetails>;
}

function NumberFields({ control }: CustomerFieldsProps): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'numbers' });
  return (
    <>
      {fields.map(({ id }, place) => (
        <PhoneField
          key={id}
          control={control}
          name={`numbers.${place}.typed`}
          label={place === 0 ? 'Main number' : `Number ${place + 1}`}
          trailing={
            fields.length > 1 && (
              <GlyphButton
                icon="remove-circle-outline"
                tone="danger"
                label={`Remove number ${place + 1}`}
                onPress={() => remove(place)}
              />
            )
          }
        />
      ))}
      {fields.length < MAX_CUSTOMER_NUMBERS && (
        <Button look="link" icon="add" label="Add a number" onPress={() => append({ typed: '' })} />
      )}
    </>
  );
}

export function CustomerFields({ control }: CustomerFieldsProps): ReactNode {
  return (
    <>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <TextField
        control={control}
        name="organisation"
        label="Organisation"
        autoCapitalize="words"
      />
      <NumberFields control={control} />
      <EmailField control={control} name="email" label="E-mail" />
      <TextField
        control={control}
        name="detail"
        label="Detail"
        hint="One line that helps whoever answers."
      />
    </>
  );
}
