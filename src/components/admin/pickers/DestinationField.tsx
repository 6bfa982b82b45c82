// ─── Admin: choosing where a call goes ───────────────────────────────────────

import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { isSpare } from '#domain/admin/destinationKinds';
import type { Named } from '#domain/model/callEvent';
import { DIRECTORY, type Destination } from '#domain/model/callHandling';
import { useDestination } from '../../../hooks/admin/usePlaces';
import { SPACE } from '../../../theme/metrics';
import { useIsWide } from '../../../theme/useIsWide';
import { DirectoryPicker } from '../../directory/DirectorySheet';
import type { Binding } from '../../form/Labelled';
import { Gutters } from '../../ui/Gutters';
import { OptionRow } from '../../ui/OptionRow';
import { Segments, type Segment } from '../../ui/Segments';
import { OutsideNumberForm } from './OutsideNumberForm';
import { PickerField, type Optional } from './PickerField';
import { PlaceList } from './PlaceField';

export type Shelf = Destination['kind'] | 'personalBox';

interface DestinationPickerProps {
  chosen: Destination | null;
  onPick(destination: Destination): void;
  /** Kept by the field, since a hidden sheet forgets its content. */
  shelf: Shelf;
  onShelf(shelf: Shelf): void;
}

const SHELVES: Segment<Shelf>[] = [
  { value: 'extension', label: 'Person' },
  { value: 'queue', label: 'Team queue' },
  { value: 'rota', label: 'On-call rota' },
  { value: 'number', label: 'Outside number' },
  { value: 'voicemailBox', label: 'Shared voicemail' },
  { value: 'personalBox', label: 'Person’s voicemail' },
  { value: 'receptionist', label: 'Menu' },
  { value: 'directory', label: 'Directory' },
];

const WHAT_HAPPENS: Record<Destination['kind'], string> = {
  extension: 'rings their phone',
  queue: 'rings the team',
  voicemailBox: 'takes a message',
  receptionist: 'plays that menu',
  rota: 'rings whoever is on call',
  number: 'rings that outside number',
  directory: 'finds a person by name',
};

export function whatHappensAt({ kind }: Destination, place: Named | null): string {
  return WHAT_HAPPENS[isSpare(place) ? 'voicemailBox' : kind];
}

/** A thumb swipes along it. A mouse cannot, so in a wide window it wraps. */
function Strip({ children }: { children: ReactNode }): ReactNode {
  if (useIsWide()) return <Gutters>{children}</Gutters>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.shelves}
    >
      {children}
    </ScrollView>
  );
}

function ShelfContent({
  chosen,
  onPick,
  shelf,
}: Omit<DestinationPickerProps, 'onShelf'>): ReactNode {
  const chosenHere = chosen?.kind === shelf ? chosen.target : null;
  switch (shelf) {
    case 'extension':
      return <DirectoryPicker onPick={({ id }) => onPick({ kind: 'extension', target: id })} />;
    case 'personalBox':
      return (
        <DirectoryPicker
          onPick={({ voicemailBoxId }) => onPick({ kind: 'voicemailBox', target: voicemailBoxId })}
        />
      );
    case 'number':
      return (
        <OutsideNumberForm
          chosen={chosenHere}
          onPick={(target) => onPick({ kind: shelf, target })}
        />
      );
    case 'directory':
      return (
        <Gutters>
          <OptionRow
            title="Find people by name"
            detail="Callers spell a first or last name on their keypad."
            chosen={chosenHere !== null}
            onPress={() => onPick(DIRECTORY)}
          />
        </Gutters>
      );
    default:
      return (
        <PlaceList
          kind={shelf}
          chosen={chosenHere}
          onPick={(target) => onPick({ kind: shelf, target })}
        />
      );
  }
}

export function DestinationPicker({ onShelf, ...content }: DestinationPickerProps): ReactNode {
  return (
    <>
      <Strip>
        <Segments<Shelf>
          label="Send callers to"
          segments={SHELVES}
          value={content.shelf}
          onChange={onShelf}
        />
      </Strip>
      <ShelfContent key={content.shelf} {...content} />
    </>
  );
}

export function DestinationField<Values extends FieldValues, Valid>(
  binding: Binding<Values, Valid> & Optional,
): ReactNode {
  const chosen: Destination | null = useWatch({ control: binding.control, name: binding.name });
  const [shelf, setShelf] = useState<Shelf>('extension');
  const place = useDestination(chosen);
  const shown = chosen && place ? `${place.name} (${whatHappensAt(chosen, place)})` : undefined;
  return (
    <PickerField {...binding} shown={shown}>
      {({ pick }) => (
        <DestinationPicker chosen={chosen} onPick={pick} shelf={shelf} onShelf={setShelf} />
      )}
    </PickerField>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  shelves: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.row },
});
