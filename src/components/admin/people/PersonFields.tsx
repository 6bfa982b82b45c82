// ─── Admin: the fields that inviting and editing a person share ──────────────

import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { invitationInput } from '#domain/api/admin/people';
import type { Role } from '#domain/model/user';
import { extensionNumberField } from '#domain/schemas/fields';
import { useSuggestedExtension } from '../../../hooks/admin/useSuggestedExtension';
import { PillsField } from '../../form/ChoiceField';
import { EmailField, TextField } from '../../form/TextField';
import type { Segment } from '../../ui/Segments';

export const personForm = invitationInput.omit({ takeOverSpare: true }).extend({
  extensionNumber: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(extensionNumberField.nullable()),
});

interface PersonFieldsProps {
  form: UseFormReturn<z.input<typeof personForm>, unknown, z.output<typeof personForm>>;
  isNew?: boolean;
  hasExtension?: boolean;
}

const ROLES: Segment<Role>[] = [
  { value: 'employee', label: 'Employee' },
  { value: 'admin', label: 'Admin' },
];

export function PersonFields({ form, isNew, hasExtension }: PersonFieldsProps): ReactNode {
  const { control } = form;
  useSuggestedExtension(form, 'extensionNumber', !hasExtension);
  return (
    <>
      <TextField control={control} name="displayName" label="Full name" autoCapitalize="words" />
      {isNew && (
        <EmailField
          control={control}
          name="email"
          label="Their work e-mail"
          hint="We’ll send them a link to choose a password."
        />
      )}
      <TextField
        control={control}
        name="extensionNumber"
        label="Extension"
        hint="The short number that rings them. They need one to make and take calls."
        inputMode="numeric"
      />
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
