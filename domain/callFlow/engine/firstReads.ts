// ─── Call flow: reading ahead for a call that is just starting ───────────────

import { USAGE } from '../../destinationPolicy';
import { extensionsOf } from '../../model/extension';
import type { EventOf, SwitchEvent } from '../../switchContract/events';
import { findOwn, newFlow, type Flow, type Setup } from '../flow/flow';
import { holdTrackOf } from '../flow/holdMusic';
import { readAhead } from '../flow/readAhead';
import { chooseCallerId } from '../ringing/callerIds';
import { findExtensionId, readDialled } from '../ringing/dialledNumbers';
import { findAccount, findDialler, readIntent } from '../ringing/dialler';
import { findOpenRingBack } from '../ringing/ringBack';
import { readAheadExtension } from '../routing/extension';
import { findCalledNumber } from '../routing/numbers';
import { newCall } from '../state/call';

async function readForColleague(flow: Flow, number: string): Promise<void> {
  const extensionId = await findExtensionId(flow, number);
  if (extensionId) readAheadExtension(flow, extensionId);
}

async function readForOwnNumber(flow: Flow, to: string): Promise<void> {
  const number = await findCalledNumber(flow.setup, to);
  if (number?.companyId !== flow.call.companyId || number.route !== 'extension') return;
  if (number.assignedTo) readAheadExtension(flow, number.assignedTo);
}

async function readForOutside(flow: Flow, event: EventOf<'start'>, userId: string): Promise<void> {
  const [dialler, dialled] = await Promise.all([
    findDialler(flow, userId),
    readDialled(flow, event.to),
  ]);
  if (!dialler || dialled.kind !== 'external') return;

  const callerId = readIntent(event.intent)?.callerId;
  readAhead(
    flow.setup.find(USAGE, userId),
    chooseCallerId(flow, dialler, callerId),
    findOpenRingBack(flow, dialled.e164),
  );
}

/** The SIP account names its user, extension and company, so none of them waits for another. */
async function readForDialling(blank: Flow, event: EventOf<'start'>): Promise<void> {
  const account = await findAccount(blank, event.account);
  if (!account) return;

  const flow = { ...blank, call: { ...blank.call, companyId: account.companyId } };
  readAhead(
    findOwn(flow, extensionsOf, account.extensionId),
    holdTrackOf(flow),
    readForColleague(flow, event.to),
    readForOwnNumber(flow, event.to),
    readForOutside(flow, event, account.userId),
  );
}

/** Needs only the event, so that its first reads share a round trip with the call's own. */
export function readAheadFor(setup: Setup, event: SwitchEvent): void {
  if (event.type !== 'start') return;
  const blank = newFlow(setup, newCall(event.callId), event.at);
  readAhead(findCalledNumber(setup, event.to), readForDialling(blank, event));
}
