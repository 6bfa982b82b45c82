// ─── Admin: a field whose value is picked in a tall sheet ────────────────────

import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Labelled, type Binding } from '../../form/Labelled';
import { Opener } from '../../form/Opener';
import { Gutters } from '../../ui/Gutters';
import { OptionRow } from '../../ui/OptionRow';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';

interface Picker {
  /** Sets the field and closes the sheet. */
  pick(value: unknown): void;
  close(): void;
}

export interface Optional {
  /** What choosing nothing means. Without it, something must be chosen. */
  none?: string;
}

interface PickerFieldProps<Values extends FieldValues, Valid>
  extends Binding<Values, Valid>, Optional {
  /** The chosen value in words. */
  shown: string | undefined;
  /** Buttons at the end of the field. */
  beside?: ReactNode;
  children(picker: Picker): ReactNode;
}

export function PickerField<Values extends FieldValues, Valid>({
  control,
  name,
  label,
  hint,
  shown,
  none,
  beside,
  children,
}: PickerFieldProps<Values, Valid>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  // The sheet waits out of sight while something to pick is being added on another screen.
  const isFocused = useIsFocused();
  const close = (): void => setOpen(false);

  function pick(value: unknown): void {
    close();
    // The form takes any object with a `target` for an event, and a Destination has one.
    field.onChange({ target: { value } });
  }

  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Stack across gap="sm">
        <Stack grow>
          <Opener
            label={label}
            shown={field.value === null ? none : (shown ?? '…')}
            invalid={fieldState.invalid}
            onPress={() => setOpen(true)}
          />
        </Stack>
        {beside}
      </Stack>
      <Sheet tall open={open && isFocused} title={label} onClose={close}>
        {none !== undefined && (
          <Gutters>
            <OptionRow title={none} chosen={field.value === null} onPress={() => pick(null)} />
          </Gutters>
        )}
        {children({ pick, close })}
      </Sheet>
    </Labelled>
  );
}
