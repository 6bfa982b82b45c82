// ─── Admin: everything that a receptionist does ──────────────────────────────

import type { ReactNode } from 'react';

import { SwitchField } from '../../form/SwitchField';
import { TextField } from '../../form/TextField';
import { Section } from '../../ui/Section';
import { LineHoursFields } from '../hours/LineHoursFields';
import { DestinationField } from '../pickers/DestinationField';
import { GreetingField } from '../pickers/GreetingField';
import { NumberField } from '../pickers/NumberField';
import { MenuField } from './MenuField';
import type { ReceptionistControl } from './receptionistForm';

export function ReceptionistFields({ control }: { control: ReceptionistControl }): ReactNode {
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

      <LineHoursFields kind="receptionist" />
    </>
  );
}
