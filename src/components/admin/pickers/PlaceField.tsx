// ─── Admin: choosing a queue, a shared box, a receptionist or a rota ─────────

import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';

import { DESTINATION_KINDS } from '#domain/admin/destinationKinds';
import { useDestinationName, usePlaces, type PlaceKind } from '../../../hooks/admin/usePlaces';
import type { AdminDoor } from '../../../navigation/route';
import type { Binding } from '../../form/Labelled';
import { Button } from '../../ui/Button';
import { Gutters } from '../../ui/Gutters';
import { EXPLANATIONS } from '../explanations';
import { OptionList } from './OptionList';
import { PickerField, type Optional } from './PickerField';

interface PlaceListProps {
  kind: PlaceKind;
  chosen: string | null;
  onPick(id: string): void;
}

const EDITORS: Record<PlaceKind, AdminDoor> = {
  queue: 'AdminQueue',
  voicemailBox: 'AdminBox',
  receptionist: 'AdminReceptionist',
  rota: 'AdminRota',
};

export function PlaceList({ kind, chosen, onPick }: PlaceListProps): ReactNode {
  const navigation = useNavigation();
  const places = usePlaces(kind);

  function addOne(): void {
    navigation.dispatch(StackActions.push(EDITORS[kind]));
  }

  return (
    <>
      <OptionList options={places} chosen={chosen} onPick={onPick} empty={EXPLANATIONS[kind]} />
      <Gutters below>
        <Button
          look="glass"
          icon="add"
          label={`Add a ${DESTINATION_KINDS[kind].noun}`}
          onPress={addOne}
        />
      </Gutters>
    </>
  );
}

export function PlaceField<Values extends FieldValues, Valid>({
  kind,
  ...binding
}: Binding<Values, Valid> & Optional & { kind: PlaceKind }): ReactNode {
  const target: string | null = useWatch({ control: binding.control, name: binding.name });
  const shown = useDestinationName(target ? { kind, target } : null);
  return (
    <PickerField {...binding} shown={shown}>
      {({ pick }) => <PlaceList kind={kind} chosen={target} onPick={pick} />}
    </PickerField>
  );
}
