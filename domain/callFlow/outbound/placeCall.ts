// ─── Call flow: a call that an app or a desk phone makes ─────────────────────

import type { DialString } from '../../dialling';
import { Refusal } from '../../refusal';
import type { EventOf } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import { note, type Flow } from '../flow';
import { addLeg, hangUp } from '../legs';
import { openLine, partyOf } from '../lines';
import { proceed } from '../routing';
import type { Leg, Line } from '../state';
import { readIntent, type DeviceDialler } from './dialler';
import { dial, partyDialled, type DialOrder } from './dialling';
import { asRefusal } from './outside';

/** A refusal ends the leg, and the line's notice says why. */
export async function dialOnLine(
  flow: Flow,
  leg: Leg,
  line: Line,
  order: Omit<DialOrder, 'otherwise'>,
): Promise<Step> {
  const next = await dial(flow, leg, { ...order, otherwise: null }).catch(asRefusal);
  if (next instanceof Refusal) {
    line.notice = next.message;
    note(flow, `refused: ${next.message}`, line.extensionId);
    return hangUp(next.code === 'not-found' ? 'unknownNumber' : 'refused');
  }

  if ('callerNumber' in next) line.callerIdUsed = next.callerNumber || null;
  return proceed(flow, leg, next);
}

export async function placeCall(
  flow: Flow,
  event: EventOf<'start'>,
  dialler: DeviceDialler,
  dialled: DialString,
): Promise<Step> {
  const intent = readIntent(event.intent);
  if (!intent) return hangUp('refused');
  const remote = await partyDialled(flow, dialled);
  if (!remote) return hangUp('unknownNumber');

  const { extension, device } = dialler;
  const line = openLine(flow, extension, {
    direction: 'out',
    remote,
    dialId: intent.dialId ?? null,
  });
  const leg = addLeg(flow, {
    id: event.legId,
    role: 'caller',
    party: partyOf(extension),
    extensionId: extension.id,
    device,
  });
  note(flow, device === 'app' ? 'Dialled in the app' : 'Dialled on the desk phone', extension.id);

  return dialOnLine(flow, leg, line, { dialler, dialled, callerId: intent.callerId ?? null });
}
