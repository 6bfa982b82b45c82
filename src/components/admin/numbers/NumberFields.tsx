// ─── Admin: what a number is called, and where it goes ───────────────────────

import { useEffect, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import type { NumberInput } from '#domain/api/admin/numbers';
import { leadsToPeople, type NumberRoute } from '#domain/model/phoneNumber';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../../context/AccountContext';
import { useRotas } from '../../../hooks/admin/useSetUpLists';
import { ChoiceField } from '../../form/ChoiceField';
import { ExtensionField } from '../../form/ExtensionField';
import { TextField } from '../../form/TextField';
import { Pane } from '../../ui/Pane';
import { Words } from '../../ui/Words';
import { PlaceField } from '../pickers/PlaceField';
import { RingBackDeadlineField } from '../pickers/RingBackDeadlineField';
import { MissedCallTextField } from './MissedCallTextField';
import { ROUTE_CHOICES } from './routeChoices';

export function NumberFields({
  form,
}: {
  form: UseFormReturn<NumberInput, unknown, NumberInput>;
}): ReactNode {
  const { company } = useAccount();
  const { control, subscribe, setValue } = form;
  const [e164, route] = useWatch({ control, name: ['e164', 'route'] });
  const hasRotas = useRotas().rows.length > 0;
  const inUse: Partial<Record<NumberRoute, boolean>> = {
    conference: company.conferencing,
    rota: hasRotas,
  };
  const choices = Object.values(ROUTE_CHOICES).filter(
    ({ value }) => inUse[value] !== false || route === value,
  );

  // A queue's id means nothing once the number is to ring a person.
  useEffect(
    () =>
      subscribe({
        name: 'route',
        formState: { values: true },
        callback: ({ type }) => type === 'change' && setValue('assignedTo', null),
      }),
    [subscribe, setValue],
  );

  const target = { control, name: 'assignedTo' } as const;
  return (
    <>
      <Pane>
        <Words kind="display" centred selectable>
          {displayNumber(e164, company.country)}
        </Words>
      </Pane>
      <TextField
        control={control}
        name="label"
        label="What you call it"
        hint="Like “Main number”. Colleagues see this when they choose which number to show."
      />
      <ChoiceField
        control={control}
        name="route"
        label="Calls go to"
        hint={ROUTE_CHOICES[route].detail}
        choices={choices}
      />
      {route === 'receptionist' && (
        <PlaceField {...target} kind={route} label="Which receptionist" />
      )}
      {route === 'queue' && <PlaceField {...target} kind={route} label="Which queue" />}
      {route === 'rota' && <PlaceField {...target} kind={route} label="Which rota" />}
      {route === 'extension' && <ExtensionField {...target} label="Who it rings" />}
      {route === 'fax' && <ExtensionField {...target} label="Who gets the faxes" />}
      {leadsToPeople(route) && <RingBackDeadlineField control={control} name="ringBackMinutes" />}
      {leadsToPeople(route) && company.texting && <MissedCallTextField control={control} />}
    </>
  );
}
