// ─── Form: one extension, or several ─────────────────────────────────────────

import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { Extension } from '#domain/model/extension';
import { useExtension } from '../../hooks/directory/useExtension';
import { DirectorySheet } from '../directory/DirectorySheet';
import { Button } from '../ui/Button';
import { Monogram } from '../ui/Monogram';
import { RoundButton } from '../ui/RoundButton';
import { Row } from '../ui/Row';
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

function ChosenRow({
  extensionId,
  onRemove,
}: {
  extensionId: string;
  onRemove(): void;
}): ReactNode {
  const { row, loading } = useExtension(extensionId);
  const name = row?.name ?? (loading ? 'Loading…' : 'Deleted extension');
  return (
    <Row
      title={name}
      detail={row && `Ext. ${row.number}`}
      leading={<Monogram name={row?.name ?? ''} size={40} />}
      actions={
        <RoundButton icon="remove" tone="danger" label={`Remove ${name}`} onPress={onRemove} />
      }
    />
  );
}

export function ExtensionsField<Values extends FieldValues, Valid>({
  control,
  name,
  label,
  hint,
  isOffered,
}: ExtensionFieldProps<Values, Valid>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const ids: string[] = field.value;

  const toggle = (id: string): void => field.onChange(toggled(ids, id));

  return (
    <Labelled label={label} hint={hint} error={fieldState.error?.message}>
      <Stack gap="sm">
        {ids.map((id) => (
          <ChosenRow key={id} extensionId={id} onRemove={() => toggle(id)} />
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
