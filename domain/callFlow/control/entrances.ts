// ─── Call control: new legs that join a call or start a carrier call ─────────

import type { EventOf, SwitchEvent } from '../../switchContract/events';
import { SERVICE_CODES } from '../../switchContract/sipHeaders';
import type { Step } from '../../switchContract/steps';
import type { Flow } from '../flow';
import { hangUp } from '../legs';
import { readIntent, type DeviceDialler } from '../outbound/dialler';
import type { Leg } from '../state';

/** An app that pulls a call starts in that call, not in one of its own. */
export function callIdOf(event: SwitchEvent): string {
  const isPull = event.type === 'start' && !event.referredBy && event.to === SERVICE_CODES.pullCall;
  return (isPull && readIntent(event.intent)?.pullCallId) || event.callId;
}

/** `flow.call` is the call that the app named, which may be a colleague's or may not exist. */
export async function pullCall(
  _flow: Flow,
  _event: EventOf<'start'>,
  _dialler: DeviceDialler,
): Promise<Step> {
  return hangUp('refused');
}

/** `leg` is an outside caller, whose party still holds the number that they rang from. */
export async function answerAccessNumber(_flow: Flow, _leg: Leg): Promise<Step> {
  return hangUp('refused');
}
