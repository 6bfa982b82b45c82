// ─── Call flow: a caller who has waited as long as the queue allows ──────────

import type { Destination, Queue } from '../../../model/callHandling';
import { sharedNumbers } from '../../../queries/directory';
import { Refusal } from '../../../refusal';
import { recordEvent } from '../../flow/events';
import type { Flow } from '../../flow/flow';
import { outsider } from '../../ringing/outside';
import { startRing } from '../../ringing/ringAttempts';
import type { Next } from '../../state/activity';
import type { Leg } from '../../state/call';
import { forwardToNumber, type Forwarding } from '../forwarding';

const OVERFLOW_RING_SECONDS = 30;

async function companyCallerId({ setup, call }: Flow): Promise<string> {
  const [number] = await setup.list(sharedNumbers(call.companyId), 1);
  if (number) return number.e164;
  throw new Refusal('failed-precondition', 'The company has no shared number to call from.');
}

export async function overflow(flow: Flow, leg: Leg, queue: Queue): Promise<Next> {
  const voicemail: Destination = { kind: 'voicemailBox', target: queue.overflowBoxId };
  if (queue.overflowAction === 'voicemail' || !queue.overflowE164) return voicemail;

  const forwarding: Forwarding = {
    number: queue.overflowE164,
    seconds: OVERFLOW_RING_SECONDS,
    occupant: outsider({ number: queue.overflowE164, name: null }),
    payerId: queue.id,
    usualCallerId: () => companyCallerId(flow),
  };
  const next = await forwardToNumber(flow, leg, forwarding, (plan) => {
    recordEvent(flow, { type: 'forwardedOutside' });
    leg.activity = { kind: 'ringing', otherwise: voicemail };
    return startRing(flow, leg, plan);
  });
  return next ?? voicemail;
}
