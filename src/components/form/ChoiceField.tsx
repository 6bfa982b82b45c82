// ─── Form: one of a few options, in a sheet or as pills ──────────────────────

import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { ChoiceSheet, type Choice } from '../ui/ChoiceSheet';
import { Segments, type Segment } from '../ui/Segments';
import { Labelled, type Binding } from './Labelled';
import { Opener } from './Opener';

export function ChoiceField<Values extends FieldValues, Valid>({
  control,
  name,
  label,
  hint,
  choices,
}: Binding<Values, Valid> & { choices: readonly Choice<unknown>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen = choices.find(({ value }) => value === field.value);
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Opener
        label={label}
        shown={chosen?.label}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet<unknown>
        open={open}
        title={label}
        onClose={() => setOpen(false)}
        choices={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
}

export function PillsField<Values extends FieldValues, Valid>({
  control,
  name,
  label,
  hint,
  choices,
}: Binding<Values, Valid> & { choices: readonly Segment<string | number>[] }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Segments<string | number>
        as="radio"
        label={label}
        segments={choices}
        value={field.value}
        onChange={field.onChange}
      />
    </Labelled>
  );
}
