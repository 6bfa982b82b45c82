// ─── Form: a field's label above it, and its hint or error below ─────────────

import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';

import { Stack } from '../ui/Stack';
import { Words } from '../ui/Words';
import { useRevealedError } from './FormScroller';

/** What binds any field to its form. */
export interface Binding<Values extends FieldValues, Valid> {
  control: Control<Values, unknown, Valid>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

interface LabelledProps {
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function Labelled({ label, hint, error, children }: LabelledProps): ReactNode {
  const note = error ?? hint;
  const frame = useRevealedError(error && `${label}: ${error}`);
  return (
    <Stack ref={frame} collapsable={false} gap="xs">
      <Words kind="label">{label}</Words>
      {children}
      {note !== undefined && (
        <Words kind="hint" tone={error ? 'danger' : 'quiet'} role={error ? 'alert' : undefined}>
          {note}
        </Words>
      )}
    </Stack>
  );
}
