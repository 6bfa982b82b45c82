// ─── Admin: everything that a receptionist does ──────────────────────────────

import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { zoneCity } from '#domain/admin/timeZone';
import { isEverClosed } from '#domain/model/callHandling';
import { useAccount } from '../../../context/AccountContext';
import { SwitchField } from '../../form/SwitchField';
import { TextField } from '../../form/TextField';
import { Section } from '../../ui/Section';
import { DestinationField } from '../pickers/DestinationField';
import { GreetingField } from '../pickers/GreetingField';
import { NumberField } from '../pickers/NumberField';
import { HolidaysField } from './HolidaysField';
import { HoursField } from './HoursField';
import { MenuField } from './MenuField';
import type { ReceptionistControl } from './receptionistForm';

export function ReceptionistFields({ control }: { control: ReceptionistControl }): ReactNode {
  const { timeZone } = useAccount().company;
  const [openingHours, holidays] = useWatch({ control, name: ['openingHours', 'holidays'] });

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        hint="For your own lists. Callers don’t hear it."
      />
      <NumberField
        control={control}
        name="numberId"
        label="Answers calls to"
        none="No number yet"
      />

      <Section title="Menu" hint="What callers can press. They can also key in anyone’s extension.">
        <MenuField control={control} />
        <SwitchField
          control={control}
          name="dialByName"
          label="Find people by name"
          hint="Callers press the star key, then spell a first or last name."
        />
      </Section>
      <GreetingField
        control={control}
        name="greetingId"
        label="Welcome greeting"
        hint="Record one that reads out your menu. The standard voice can only spell each choice."
        purpose="welcome"
      />
      <DestinationField
        control={control}
        name="whenNoChoice"
        label="If they press nothing"
        none="The menu’s lowest key"
      />

      <Section title="Opening hours" hint={`In ${zoneCity(timeZone)} time.`}>
        <HoursField control={control} />
        <HolidaysField control={control} />
      </Section>
      {isEverClosed({ openingHours, holidays }) && (
        <>
          <GreetingField
            control={control}
            name="closedGreetingId"
            label="Greeting when closed"
            purpose="closed"
          />
          <DestinationField
            control={control}
            name="whenClosed"
            label="Calls while closed"
            none="Say goodbye"
          />
        </>
      )}
    </>
  );
}
