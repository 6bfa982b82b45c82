// ─── Admin: choosing who takes over from a leaver ────────────────────────────

import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { useExtension } from '../../../hooks/directory/useExtension';
import { DirectoryPicker } from '../../directory/DirectorySheet';
import type { Binding } from '../../form/Labelled';
import { PickerField } from './PickerField';

/** The field is empty until it is answered, and null for nobody. */
export function SuccessorField<Values extends FieldValues, Valid>({
  leaverId,
  ...binding
}: Binding<Values, Valid> & { leaverId: string }): ReactNode {
  const chosen: string | null = useWatch({ control: binding.control, name: binding.name });
  const successor = useExtension(chosen).row;
  return (
    <PickerField
      {...binding}
      shown={chosen === '' ? 'Choose…' : successor?.name}
      none="Nobody for now"
    >
      {({ pick }) => (
        <DirectoryPicker
          isOffered={({ userId }) => userId !== null && userId !== leaverId}
          onPick={({ id }) => pick(id)}
        />
      )}
    </PickerField>
  );
}
