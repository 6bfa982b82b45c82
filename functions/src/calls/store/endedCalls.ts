// ─── Call store: clearing away calls that have ended ─────────────────────────

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { awaitsResult } from '#domain/callFlow/engine/vanished';
import { recordsOf } from '#domain/callFlow/records/records';
import { callIn } from '#domain/callFlow/state/storedCall';
import { activeCallsOf } from '#domain/model/call';
import type { StoredCall } from '#domain/model/callState';
import { callsEndedBefore } from '#domain/queries/calls';
import { database, refTo, rowOf } from '../../core/database';
import { pagesOf } from '../../core/pages';

/** Longer than the switch goes on repeating an event, and than an app needs to read a notice. */
const ENDED_CALL_LIFE_MS = 3 * millisecondsInMinute;
/** A switch that was cut off may still hold a fax's pages, or word of its delivery. */
const LATE_RESULT_MS = 30 * millisecondsInDay;

async function clearCall(document: QueryDocumentSnapshot): Promise<void> {
  const { id, state } = rowOf<StoredCall>(document);
  const call = callIn({ state });
  const batch = database.batch();
  if (awaitsResult(call)) {
    batch.set(document.ref, { id, state, expireAt: new Date(Date.now() + LATE_RESULT_MS) });
  } else {
    batch.delete(document.ref);
  }
  for (const row of recordsOf(call).activeCalls) {
    batch.delete(refTo(activeCallsOf(call.companyId), row.id));
  }
  await batch.commit();
}

export async function clearEndedCalls(): Promise<void> {
  for await (const page of pagesOf(callsEndedBefore(Date.now() - ENDED_CALL_LIFE_MS))) {
    await Promise.all(page.map(clearCall));
  }
}
