// ─── Admin: the fields that inviting and editing a person share ──────────────

import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { invitationInput } from '#domain/api/admin/people';
import type { Role, User } from '#domain/model/user';
import { extensionNumberField, optionalField } from '#domain/schemas/fields';
import { useFreeExtensionNumber } from '../../../hooks/admin/useSuggestedExtension';
import { PillsField } from '../../form/ChoiceField';
import { EmailField, TextField } from '../../form/TextField';
import { Button } from '../../ui/Button';
import type { Segment } from '../../ui/Segments';

export const personForm = invitationInput.omit({ takeOverSpare: true }).extend({
  extensionNumber: optionalField(extensionNumberField),
});

interface PersonFieldsProps {
  form: UseFormReturn<z.input<typeof personForm>, unknown, z.output<typeof personForm>>;
  /** Null for somebody who is being invited. */
  user: User | null;
}

const ROLES: Segment<Role>[] = [
  { value: 'employee', label: 'Employee' },
  { value: 'admin', label: 'Admin' },
];

export function PersonFields({ form, user }: PersonFieldsProps): ReactNode {
  const { control } = form;
  const extension = useController({ control, name: 'extensionNumber' }).field;
  const freeNumber = useFreeExtensionNumber(user?.extensionId === null);
  return (
    <>
      <TextField control={control} name="displayName" label="Full name" autoCapitalize="words" />
      {user?.invitedAt !== null && (
        <EmailField
          control={control}
          name="email"
          label="Their work e-mail"
          hint={
            user
              ? 'Correct it, and the invitation goes to the new address. The old link stops working.'
              : 'We’ll send them a link to choose a password.'
          }
        />
      )}
      <TextField
        control={control}
        name="extensionNumber"
        label="Extension"
        hint="The short number that rings them. They need one to make and take calls."
        inputMode="numeric"
      />
      {freeNumber !== null && extension.value === '' && (
        <Button
          look="glass"
          icon="keypad-outline"
          label={`Use extension ${freeNumber}`}
          onPress={() => extension.onChange(freeNumber)}
        />
      )}
      <PillsField
        control={control}
        name="role"
        label="Role"
        hint="Admins can change everything here, including other people."
        choices={ROLES}
      />
    </>
  );
}
