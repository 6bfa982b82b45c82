// ─── Hooks: the queues, boxes and receptionists that a call can be sent to ───

import { DESTINATION_KINDS, type Named } from '../../../domain/admin/destinationKinds';
import type { Query } from '../../../domain/collection';
import type { Destination } from '../../../domain/model/callHandling';
import { queuesByName, receptionistsByName, sharedBoxesByName } from '../../../domain/queries/admin';
import { useAccount } from '../../context/AccountContext';
import { useLiveDocument } from '../data/useLiveDocument';
import { useLiveList, type LiveRows } from '../data/useLiveList';

/** Extensions are too many to list like this, and have the directory. */
export type PlaceKind = Exclude<Destination['kind'], 'extension'>;

const QUERIES = {
  queue: queuesByName,
  voicemailBox: sharedBoxesByName,
  receptionist: receptionistsByName,
};

export function usePlaces(kind: PlaceKind): LiveRows<Named> {
  return useLiveList(QUERIES[kind](useAccount().company.id) as Query<Named>);
}

export function useDestinationName(destination: Destination | null): string | undefined {
  const { company } = useAccount();
  const collection = destination && DESTINATION_KINDS[destination.kind].collectionOf(company.id);
  return useLiveDocument(collection, destination?.target).row?.name;
}
