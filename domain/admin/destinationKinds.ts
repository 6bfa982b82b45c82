// ─── Admin: the kinds of place that a call can be sent to ────────────────────

import type { Collection } from '../collection';
import type { Named } from '../model/callEvent';
import { queuesOf, receptionistsOf, type Place } from '../model/callHandling';
import { extensionsOf } from '../model/extension';
import { rotasOf } from '../model/rota';
import { voicemailBoxesOf } from '../model/voicemail';

/** An extension that nobody holds rings no phone. */
export function isSpare(place: Named | null): boolean {
  return place !== null && 'userId' in place && place.userId === null;
}

interface DestinationKind {
  noun: string;
  collectionOf(companyId: string): Collection<Named>;
}

export const DESTINATION_KINDS: Record<Place['kind'], DestinationKind> = {
  extension: { noun: 'extension', collectionOf: extensionsOf },
  queue: { noun: 'queue', collectionOf: queuesOf },
  voicemailBox: { noun: 'voicemail box', collectionOf: voicemailBoxesOf },
  receptionist: { noun: 'receptionist', collectionOf: receptionistsOf },
  rota: { noun: 'rota', collectionOf: rotasOf },
};
