// ─── Call records: the rows that offer a call to colleagues ──────────────────

import { FEATURE_CODES, parkCodeOf } from '../../featureCodes';
import type { ParkedCall, RingingCall } from '../../model/takeableCall';
import type { Call } from '../state/call';
import { currentRing, isLive, ringingTargets } from '../state/selectors';

export function parkedCallsIn(call: Call): ParkedCall[] {
  return call.legs.filter(isLive).flatMap(({ activity, party }) => {
    if (activity.kind !== 'parked') return [];
    const { slot, since, by } = activity;
    return {
      id: String(slot),
      callId: call.id,
      code: parkCodeOf(slot),
      remoteE164: party.number,
      remoteName: party.name,
      since,
      parkedByExtensionId: by.id,
      parkedByName: by.name,
    };
  });
}

export function ringingCallsIn(call: Call): RingingCall[] {
  return call.legs.flatMap((leg) => {
    const ring = currentRing(leg);
    const rung = ringingTargets(leg)[0]?.party;
    if (!rung || !ring?.teammateIds?.length) return [];
    return {
      id: call.id,
      callId: call.id,
      code: FEATURE_CODES.pickUp.code + rung.number,
      remoteE164: leg.party.number,
      remoteName: leg.party.name,
      since: ring.startedAt,
      extensionName: rung.name ?? rung.number,
      teammateIds: ring.teammateIds,
    };
  });
}
