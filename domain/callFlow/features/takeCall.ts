// ─── Call features: a phone joins a call that was parked or ringing ──────────

import type { EventOf } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import { ensureBridge, joinBridge } from '../bridging/bridges';
import { AWAIT_PEER } from '../bridging/connect';
import type { Flow } from '../flow/flow';
import { addLeg, hangUp, startAgain } from '../flow/legs';
import { ensureParticipant, partyOf } from '../flow/participants';
import { readIntent, type DeviceDialler } from '../ringing/dialler';
import { outsider } from '../ringing/outside';
import type { Leg } from '../state/call';

/** A feature code, as somebody dialled it. */
export interface CodeCall {
  event: EventOf<'start'>;
  dialler: DeviceDialler;
  /** The digits after the code. */
  argument: string;
}

/** Also what the slower of two takers gets. */
export function nothingToTake(): Step {
  return hangUp('unknownNumber');
}

/** For a code that only the switch answers. It adds no participant, so it is in no call log. */
export function addServiceLeg(flow: Flow, { event, dialler }: CodeCall): Leg {
  return addLeg(flow, { id: event.legId, role: 'caller', ...outsider(partyOf(dialler.extension)) });
}

/** `ifUnconnected` is the extension to ring if the taker is gone before the two are joined. */
export function takeCall(
  flow: Flow,
  { event, dialler }: CodeCall,
  far: Leg,
  ifUnconnected: string,
): Step {
  const { call, at } = flow;
  const { extension, device } = dialler;
  const participant = ensureParticipant(flow, extension, {
    direction: 'in',
    remote: far.party,
    callerIdUsed: call.calledNumber,
  });
  Object.assign(participant, {
    dialId: readIntent(event.intent)?.dialId ?? null,
    notice: null,
    origin: {},
  });

  const taker = addLeg(flow, {
    id: event.legId,
    role: 'callee',
    party: partyOf(extension),
    extensionId: extension.id,
    device,
    connectedAt: at,
  });
  far.connectedAt ??= at;
  far.activity = { kind: 'talking', ifUnconnected };
  startAgain(far);

  const bridge = ensureBridge(call, far);
  bridge.ringing = null;
  joinBridge(call, bridge, taker);
  return AWAIT_PEER;
}
