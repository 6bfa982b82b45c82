// ─── Admin: choosing where in the company a call goes ────────────────────────

import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';

import { isSpare, type Named } from '#domain/admin/destinationKinds';
import type { Destination } from '#domain/model/callHandling';
import { useDestination } from '../../../hooks/admin/usePlaces';
import { SPACE } from '../../../theme/metrics';
import { useIsWide } from '../../../theme/useIsWide';
import { DirectoryPicker } from '../../directory/DirectorySheet';
import type { Binding } from '../../form/Labelled';
import { Gutters } from '../../ui/Gutters';
import { Segments, type Segment } from '../../ui/Segments';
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
  { value: 'voicemailBox', label: 'Shared voicemail' },
  { value: 'personalBox', label: 'Person’s voicemail' },
  { value: 'receptionist', label: 'Another menu' },
];

const WHAT_HAPPENS: Record<Destination['kind'], string> = {
  extension: 'rings their phone',
  queue: 'rings the team',
  voicemailBox: 'takes a message',
  receptionist: 'plays that menu',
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

export function DestinationPicker({
  chosen,
  onPick,
  shelf,
  onShelf,
}: DestinationPickerProps): ReactNode {
  return (
    <>
      <Strip>
        <Segments<Shelf>
          label="Send callers to"
          segments={SHELVES}
          value={shelf}
          onChange={onShelf}
        />
      </Strip>
      {shelf === 'extension' && (
        <DirectoryPicker onPick={({ id }) => onPick({ kind: 'extension', target: id })} />
      )}
      {shelf === 'personalBox' && (
        <DirectoryPicker
          onPick={({ voicemailBoxId }) => onPick({ kind: 'voicemailBox', target: voicemailBoxId })}
        />
      )}
      {shelf !== 'extension' && shelf !== 'personalBox' && (
        <PlaceList
          key={shelf}
          kind={shelf}
          chosen={chosen?.target ?? null}
          onPick={(target) => onPick({ kind: shelf, target })}
        />
      )}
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
