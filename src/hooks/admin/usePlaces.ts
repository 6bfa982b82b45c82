// ─── Hooks: the places that a call can be sent to ────────────────────────────

import { DESTINATION_KINDS } from '#domain/admin/destinationKinds';
import type { Named } from '#domain/model/callEvent';
import { isPlace, type Destination, type Place } from '#domain/model/callHandling';
import { displayNumber } from '#domain/phoneDisplay';
import { useAccount } from '../../context/AccountContext';
import { useLiveDocument } from '../data/useLiveDocument';
import type { LiveRows } from '../data/useLiveList';
import { useQueues, useReceptionists, useRotas, useSharedBoxes } from './useSetUpLists';

/** Extensions are too many to list like this, and have the directory. */
export type PlaceKind = Exclude<Place['kind'], 'extension'>;

export function usePlaces(kind: PlaceKind): LiveRows<Named> {
  const lists = {
    queue: useQueues(),
    voicemailBox: useSharedBoxes(),
    receptionist: useReceptionists(),
    rota: useRotas(),
  };
  return lists[kind];
}

export function useDestination(destination: Destination | null): Named | null {
  const { company } = useAccount();
  const place = destination && isPlace(destination) ? destination : null;
  const collection = place && DESTINATION_KINDS[place.kind].collectionOf(company.id);
  const { row } = useLiveDocument(collection, place?.target);
  if (place || !destination) return row;

  const { kind, target } = destination;
  return {
    id: target,
    name: kind === 'number' ? displayNumber(target, company.country) : 'Directory',
  };
}

export function useDestinationName(destination: Destination | null): string | undefined {
  return useDestination(destination)?.name;
}
