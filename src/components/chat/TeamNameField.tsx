// ─── Component: a team's name, and the mention that it gives ─────────────────

import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { handleOf } from '#domain/chat/handles';
import type { Binding } from '../form/Labelled';
import { TextField } from '../form/TextField';

export function TeamNameField<Values extends FieldValues, Valid>(
  field: Pick<Binding<Values, Valid>, 'control' | 'name'>,
): ReactNode {
  const handle = handleOf(useWatch(field)) || 'its-name';
  return (
    <TextField
      {...field}
      label="Team name"
      hint={`Anyone in the company can mention it as #${handle}.`}
      autoCapitalize="words"
      autoFocus
    />
  );
}
