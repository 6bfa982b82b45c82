// ─── Call flow: sending a leg to a number that a user gave ───────────────────

import type { DialString } from '../../dialling';
import { Refusal } from '../../refusal';
import { outsideParty } from '../flow/customers';
import { recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { chooseCallerId } from '../ringing/callerIds';
import { asOthersSee, findOwnNumber, requireExtension } from '../ringing/dialledNumbers';
import type { Dialler } from '../ringing/dialler';
import { OUTSIDE_RING_SECONDS, outsider, planOutsideRing } from '../ringing/outside';
import { startRing } from '../ringing/ringAttempts';
import { callerIdForRingBack, findOpenRingBack, refuseSecondRinger } from '../ringing/ringBack';
import { planEmergencyCall, planServiceCall } from '../ringing/shortNumbers';
import type { Next } from '../state/activity';
import type { Leg } from '../state/call';
import { destinationOfNumber, routeNumber } from './numbers';

export interface DialOrder {
  dialler: Dialler;
  dialled: DialString;
  /** Null for the user's usual one. */
  callerId: string | null;
}

async function dialExternal(flow: Flow, leg: Leg, order: DialOrder, e164: string): Promise<Next> {
  const { dialler } = order;
  const [own, party, ringBack] = await Promise.all([
    findOwnNumber(flow, e164),
    outsideParty(flow, e164),
    findOpenRingBack(flow, e164),
  ]);
  // The company's own numbers are reached inside the switch, at no cost.
  if (own && destinationOfNumber(own)) return routeNumber(flow, leg, own);

  if (ringBack) await refuseSecondRinger(flow, ringBack, dialler);
  const theyDialled = ringBack && (await callerIdForRingBack(flow, ringBack, dialler));
  const plan = await planOutsideRing(flow, dialler.user.id, {
    number: e164,
    callerId: await chooseCallerId(flow, dialler, theyDialled ?? order.callerId),
    seconds: OUTSIDE_RING_SECONDS,
    occupant: outsider(asOthersSee(dialler, party)),
  });
  recordEvent(flow, { type: 'numberRung', e164 }, dialler.extension.id);
  leg.activity = { kind: 'ringing', otherwise: null };
  return startRing(flow, leg, plan);
}

/** Throws a Refusal, before it has changed anything, if the user may not call there. */
export async function dial(flow: Flow, leg: Leg, order: DialOrder): Promise<Next> {
  const { dialler, dialled } = order;
  switch (dialled.kind) {
    case 'invalid':
      throw new Refusal('invalid-argument', dialled.reason);
    case 'extension':
      return { kind: 'extension', target: (await requireExtension(flow, dialled.number)).id };
    case 'external':
      return dialExternal(flow, leg, order, dialled.e164);
    case 'emergency': {
      const plan = await planEmergencyCall(flow, dialler, dialled.number);
      recordEvent(flow, { type: 'numberRung', e164: dialled.number });
      leg.activity = { kind: 'ringing', otherwise: null };
      return { ...(await startRing(flow, leg, plan)), emergency: true };
    }
    case 'service': {
      const plan = await planServiceCall(flow, order, dialled.number);
      recordEvent(flow, { type: 'numberRung', e164: dialled.number });
      leg.activity = { kind: 'ringing', otherwise: null };
      return startRing(flow, leg, plan);
    }
  }
}
