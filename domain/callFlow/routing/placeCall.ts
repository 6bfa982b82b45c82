// ─── Call flow: a call that an app or a desk phone makes ─────────────────────

import type { DialString } from '../../dialling';
import { Refusal, type RefusalCode } from '../../refusal';
import type { EventOf } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import { named, recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { addLeg, hangUp } from '../flow/legs';
import { ensureParticipant, partyOf } from '../flow/participants';
import { asOthersSee, partyDialled } from '../ringing/dialledNumbers';
import { readIntent, type DeviceDialler } from '../ringing/dialler';
import { asRefusal } from '../ringing/outside';
import type { Leg, Participant, Party } from '../state/call';
import { dial, type DialOrder } from './dial';
import { proceed } from './proceed';

const NO_SUCH_NUMBER: RefusalCode[] = ['not-found', 'invalid-argument'];
const MOST_KEYS_KEPT = 20;

/** What a desk phone dialled that is no number, so that its user finds it in the call log. */
function misdialled(text: string): Party {
  return { number: text.replace(/[^\d+*#]/g, '').slice(0, MOST_KEYS_KEPT), name: null };
}

/** A refusal ends the leg, and the participant's notice says why. */
export async function dialAs(
  flow: Flow,
  leg: Leg,
  participant: Participant,
  order: DialOrder,
): Promise<Step> {
  const to = asOthersSee(order.dialler, participant.remote);
  recordEvent(flow, { type: 'placed', by: named(order.dialler.extension), to });

  const next = await dial(flow, leg, order).catch(asRefusal);
  if (next instanceof Refusal) {
    participant.notice = next.message;
    const { code, message } = next;
    recordEvent(flow, { type: 'refused', code, message }, participant.extensionId);
    return hangUp(NO_SUCH_NUMBER.includes(code) ? 'unknownNumber' : 'refused');
  }

  if ('callerNumber' in next) participant.callerIdUsed = next.callerNumber || null;
  return proceed(flow, leg, next);
}

export function admitDialler(flow: Flow, id: string, { extension, device }: DeviceDialler): Leg {
  const party = partyOf(extension);
  return addLeg(flow, { id, role: 'caller', party, extensionId: extension.id, device });
}

export async function placeCall(
  flow: Flow,
  event: EventOf<'start'>,
  dialler: DeviceDialler,
  dialled: DialString,
): Promise<Step> {
  const intent = readIntent(event.intent);
  if (!intent) return hangUp('refused');
  const remote = (await partyDialled(flow, dialled)) ?? misdialled(event.to);

  const { extension, device } = dialler;
  const participant = ensureParticipant(flow, extension, {
    direction: 'out',
    remote,
    dialId: intent.dialId ?? null,
  });
  const leg = admitDialler(flow, event.legId, dialler);
  recordEvent(flow, { type: 'dialled', via: device }, extension.id);

  return dialAs(flow, leg, participant, { dialler, dialled, callerId: intent.callerId ?? null });
}
