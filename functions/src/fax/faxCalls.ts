// ─── Fax: what the switch does on a fax call ─────────────────────────────────

import {
  readServiceCallId,
  serviceCallId,
  type CallService,
} from '../../../domain/callFlow/services';
import { faxPagesKey } from '../../../domain/fax/keys';
import { outcomeOf } from '../../../domain/fax/outcome';
import { FAX_CALLS, type FaxCall } from '../../../domain/model/fax';
import type { Step } from '../../../domain/switchContract/steps';
import { findRow } from '../core/database';
import { urlForSwitch } from '../media/objectStore';
import { fileIncomingFax, openIncomingCall } from './receiving';
import { reconcileFaxCalls } from './reconciling';
import { settleAttempt } from './settling';

const HANG_UP: Step = { do: 'hangUp', cause: 16 };

async function callOf({ callId }: { callId: string }): Promise<FaxCall | undefined> {
  const key = readServiceCallId(callId)?.key;
  return key ? findRow(FAX_CALLS, key) : undefined;
}

export const faxCalls: CallService = {
  async start({ legId }, arrival) {
    const call = await openIncomingCall(legId, arrival);
    if (!call) return HANG_UP;
    return { do: 'receiveFax', stationId: call.ownE164, callId: serviceCallId('fax', call.id) };
  },

  async next(event) {
    const call = event.type === 'commanded' ? await callOf(event) : undefined;
    // Once a try has been reported as failed, its pages must not go after all.
    if (call?.direction !== 'out' || call.state === 'closed') return HANG_UP;

    const url = await urlForSwitch(faxPagesKey(call.fax, 'tiff'), call.fax.companyId);
    return { do: 'sendFax', url, stationId: call.ownE164 };
  },

  async ended(event) {
    const call = await callOf(event);
    if (call?.direction === 'in') await fileIncomingFax(call, event);
    if (call?.direction === 'out') await settleAttempt(call, outcomeOf(event, call.mostPages));
  },

  reconcile: reconcileFaxCalls,
};
