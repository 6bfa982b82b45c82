// ─── Form: one extension, or several ─────────────────────────────────────────

import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { Extension } from '#domain/model/extension';
import { useExtension } from '../../hooks/directory/useExtension';
import { DirectorySheet } from '../directory/DirectorySheet';
import { ExtensionRow } from '../directory/ExtensionRow';
import { Button } from '../ui/Button';
import { Stack } from '../ui/Stack';
import { Labelled, type Binding } from './Labelled';
import { Opener } from './Opener';
import { toggled } from './toggled';

interface ExtensionFieldProps<Values extends FieldValues, Valid> extends Binding<Values, Valid> {
  isOffered?(extension: Extension): boolean;
}

export function ExtensionField<Values extends FieldValues, Valid>({
  control,
  name,
  label,
  hint,
  isOffered,
}: ExtensionFieldProps<Values, Valid>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen = useExtension(field.value).row;
  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Opener
        label={label}
        shown={chosen ? `${chosen.name} (${chosen.number})` : undefined}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      <DirectorySheet
        open={open}
        title={label}
        onClose={() => setOpen(false)}
        onPick={({ id }) => field.onChange(id)}
        isOffered={isOffered}
      />
    </Labelled>
  );
}

export function ExtensionsField<Values extends FieldValues, Valid>({
  control,
  name,
  label,
  hint,
  isOffered,
  ordered,
}: ExtensionFieldProps<Values, Valid> & { ordered?: boolean }): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const ids: string[] = field.value;

  const toggle = (id: string): void => field.onChange(toggled(ids, id));
  const without = (place: number): string[] => ids.filter((_id, other) => other !== place);

  function moveUp(id: string, place: number): void {
    const others = without(place);
    field.onChange([...others.slice(0, place - 1), id, ...others.slice(place - 1)]);
  }

  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Stack gap="sm">
        {ids.map((id, place) => (
          <ExtensionRow
            // Whoever takes over a leaver's turn may be listed twice.
            key={ids.indexOf(id) === place ? id : place}
            extensionId={id}
            onMoveUp={ordered && place > 0 ? () => moveUp(id, place) : undefined}
            onRemove={() => field.onChange(without(place))}
          />
        ))}
        <Button
          look="glass"
          icon="person-add-outline"
          label="Add people"
          onPress={() => setOpen(true)}
        />
      </Stack>
      <DirectorySheet
        open={open}
        title={label}
        onClose={() => setOpen(false)}
        onPick={({ id }) => toggle(id)}
        isTicked={({ id }) => ids.includes(id)}
        isOffered={isOffered}
      />
    </Labelled>
  );
}
