// ─── Fax: what the switch does on a fax call ─────────────────────────────────

import { readServiceCallId, type CallService } from '#domain/callFlow/engine/services';
import { hangUp } from '#domain/callFlow/flow/legs';
import { addressFaxTakenWhileDown } from '#domain/callFlow/routing/serverDown';
import { faxPagesKey } from '#domain/fax/keys';
import { outcomeOf, PAGES_NOT_FETCHED } from '#domain/fax/outcome';
import { FAX_CALLS, type FaxCall } from '#domain/model/fax';
import type { EventOf } from '#domain/switchContract/events';
import { DocumentReader } from '../calls/store/documentReader';
import { findRow } from '../core/database';
import { logFailure } from '../core/log';
import { urlForSwitch } from '../media/objectStore';
import { releasePages, requeueIfStoreIsDown } from './dialling';
import { fileIncomingFax, openIncomingCall } from './receiving';
import { reconcileFaxCalls } from './reconciling';
import { settleAttempt } from './settling';

async function callOf({ callId }: { callId: string }): Promise<FaxCall | undefined> {
  const key = readServiceCallId(callId)?.key;
  return key ? findRow(FAX_CALLS, key) : undefined;
}

/** For a fax that the switch answered by itself, on hearing its tone. */
async function openCallTakenWhileDown(ending: EventOf<'ended'>): Promise<FaxCall | undefined> {
  if (!ending.serverDownSince) return undefined;
  const address = await addressFaxTakenWhileDown(new DocumentReader(), ending);
  return address && openIncomingCall(ending.legId, address);
}

async function endOutgoingCall(call: FaxCall, ending: EventOf<'ended'>): Promise<void> {
  if (ending.faxError === PAGES_NOT_FETCHED && (await requeueIfStoreIsDown(call))) return;
  await settleAttempt(call, outcomeOf(ending, call.mostPages));
}

export const faxCalls: CallService = {
  async start({ legId }, { companyId, number, from }) {
    if (!number?.assignedTo) return hangUp();

    const { assignedTo: extensionId, e164: to } = number;
    await openIncomingCall(legId, { companyId, extensionId, from, to });
    return { do: 'receiveFax', stationId: to };
  },

  async next(event) {
    const call = event.type === 'commanded' ? await callOf(event) : undefined;
    if (call?.direction !== 'out' || !(await releasePages(call, event.at))) return hangUp();

    const url = await urlForSwitch(faxPagesKey(call.fax, 'tiff'), call.fax.companyId);
    return { do: 'sendFax', url, stationId: call.ownE164 };
  },

  async ended(event) {
    // The modem's own words, for an operator whose trunk spoils faxes.
    if (event.faxError)
      logFailure('A fax failed', { code: event.faxError }, { legId: event.legId });

    const call = (await callOf(event)) ?? (await openCallTakenWhileDown(event));
    if (call?.direction === 'in') await fileIncomingFax(call, event);
    if (call?.direction === 'out') await endOutgoingCall(call, event);
  },

  reconcile: reconcileFaxCalls,
};
