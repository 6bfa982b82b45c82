// ─── Admin: a rota’s coming weeks, any of which can go to somebody else ──────

import { useState, type ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import { isSpare } from '#domain/admin/destinationKinds';
import type { RotaSettings } from '#domain/model/rota';
import { swapsGiving, type RotaWeek } from '#domain/rotaWeeks';
import { rotaSchema } from '#domain/schemas/rota';
import { DirectorySheet } from '../../directory/DirectorySheet';
import { Labelled } from '../../form/Labelled';
import { RotaWeeks, weekText } from '../../rota/RotaWeeks';
import { RoundButton } from '../../ui/RoundButton';
import { Stack } from '../../ui/Stack';

const turnsSchema = rotaSchema.pick({ turnExtensionIds: true, startsOn: true, handOverTime: true });

export function SwapsField({ control }: { control: Control<RotaSettings> }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'swaps' });
  const turns = turnsSchema.safeParse(useWatch({ control })).data;
  const [swapping, setSwapping] = useState<RotaWeek | null>(null);
  if (!turns) return null;

  const give = (week: RotaWeek, extensionId: string): void =>
    field.onChange(swapsGiving(field.value, week, extensionId));

  function buttonFor(week: RotaWeek): ReactNode {
    const { extensionId, usualId } = week;
    return usualId && extensionId !== usualId ? (
      <RoundButton
        icon="arrow-undo"
        label={`Undo the swap of ${weekText(week)}`}
        onPress={() => give(week, usualId)}
      />
    ) : (
      <RoundButton
        icon="swap-horizontal"
        label={`Swap ${weekText(week)}`}
        onPress={() => setSwapping(week)}
      />
    );
  }

  return (
    <Labelled label="Who is on which week" error={fieldState.error?.message}>
      <Stack gap="sm">
        <RotaWeeks rota={{ ...turns, swaps: field.value }} actionsFor={buttonFor} />
      </Stack>
      <DirectorySheet
        open={swapping !== null}
        title="Who takes that week"
        onClose={() => setSwapping(null)}
        onPick={({ id }) => swapping && give(swapping, id)}
        isOffered={(extension) => !isSpare(extension)}
      />
    </Labelled>
  );
}
