// ─── Component: the address that every welcome card asks for ─────────────────

import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { EmailField } from '../form/TextField';

export function WorkEmailField<Values extends FieldValues, Valid>(
  field: Omit<ComponentProps<typeof EmailField<Values, Valid>>, 'label'>,
): ReactNode {
  return <EmailField label="Work e-mail" autoComplete="username" {...field} />;
}
