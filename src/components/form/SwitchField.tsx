// ─── Form: an on-or-off field ────────────────────────────────────────────────

import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { SwitchRow } from '../ui/SwitchRow';
import type { Binding } from './Labelled';

export function SwitchField<Values extends FieldValues, Valid>({
  control,
  name,
  label,
  hint,
}: Binding<Values, Valid>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} detail={hint} on={field.value} onChange={field.onChange} />;
}
