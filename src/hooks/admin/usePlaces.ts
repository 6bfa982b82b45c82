// ─── Hooks: the queues, boxes and receptionists that a call can be sent to ───

import { DESTINATION_KINDS, type Named } from '#domain/admin/destinationKinds';
import type { Destination } from '#domain/model/callHandling';
import { useAccount } from '../../context/AccountContext';
import { useLiveDocument } from '../data/useLiveDocument';
import type { LiveRows } from '../data/useLiveList';
import { useQueues, useReceptionists, useSharedBoxes } from './useSetUpLists';

/** Extensions are too many to list like this, and have the directory. */
export type PlaceKind = Exclude<Destination['kind'], 'extension'>;

export function usePlaces(kind: PlaceKind): LiveRows<Named> {
  const lists = {
    queue: useQueues(),
    voicemailBox: useSharedBoxes(),
    receptionist: useReceptionists(),
  };
  return lists[kind];
}

export function useDestination(destination: Destination | null): Named | null {
  const { company } = useAccount();
  const collection = destination && DESTINATION_KINDS[destination.kind].collectionOf(company.id);
  return useLiveDocument(collection, destination?.target).row;
}

export function useDestinationName(destination: Destination | null): string | undefined {
  return useDestination(destination)?.name;
}
