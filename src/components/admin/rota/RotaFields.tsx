// ─── Admin: who takes turns on a rota, and who backs them up ─────────────────

import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';

import { isSpare } from '#domain/admin/destinationKinds';
import { zoneCity } from '#domain/admin/timeZone';
import type { RotaSettings } from '#domain/model/rota';
import { useAccount } from '../../../context/AccountContext';
import { ChoiceField } from '../../form/ChoiceField';
import { ExtensionsField } from '../../form/ExtensionField';
import { MomentField } from '../../form/MomentField';
import { TextField } from '../../form/TextField';
import { Section } from '../../ui/Section';
import { lengthChoices } from '../pickers/lengthChoices';
import { SwapsField } from './SwapsField';

const USUAL_RINGS_SEC = [10, 15, 20, 30, 45, 60];

export function RotaFields({ control }: { control: Control<RotaSettings> }): ReactNode {
  const { timeZone } = useAccount().company;
  const ringSeconds = useWatch({ control, name: 'ringSeconds' });

  return (
    <>
      <TextField control={control} name="name" label="Name" hint="Like “Engineers”." />
      <ExtensionsField
        control={control}
        name="turnExtensionIds"
        label="Who takes turns"
        hint="A week each, in this order."
        ordered
        isOffered={(extension) => !isSpare(extension)}
      />
      <MomentField
        control={control}
        name="startsOn"
        mode="date"
        label="The first turn starts on"
        hint="Every hand-over is on that day of the week."
      />
      <MomentField
        control={control}
        name="handOverTime"
        mode="time"
        label="Hand over at"
        hint={`${zoneCity(timeZone)} time.`}
      />
      <SwapsField control={control} />

      <Section
        title="If they don’t answer"
        hint="If the backups don’t either, the caller leaves a message and they’re all alerted."
      >
        <ChoiceField
          control={control}
          name="ringSeconds"
          label="Ring each phone for"
          hint="Their app and desk phone, then their verified mobile, where they press 1 to accept."
          choices={lengthChoices(USUAL_RINGS_SEC, ringSeconds)}
        />
      </Section>
      <ExtensionsField
        control={control}
        name="backupExtensionIds"
        label="Backups"
        hint="Rung one after another, unless they’re away."
        ordered
        isOffered={(extension) => !isSpare(extension)}
      />
    </>
  );
}
