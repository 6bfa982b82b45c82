// ─── Call flow: a menu or a queue sends its caller to an outside number ──────

import { eventsOfType } from '../../model/callEvent';
import type { Place } from '../../model/callHandling';
import { recordEvent } from '../flow/events';
import type { Flow } from '../flow/flow';
import { companyCallerId } from '../ringing/callerIds';
import { outsider } from '../ringing/outside';
import { startRing } from '../ringing/ringAttempts';
import type { Next } from '../state/activity';
import type { Call, Leg } from '../state/call';
import { forwardToNumber, type Forwarding } from './forwarding';
import { voicemailBehind } from './messageBox';
import { giveUp } from './voicemail';

const RING_SECONDS = 30;

function latestLine({ events }: Call): Place | undefined {
  const reached = eventsOfType(events, 'menuReached', 'queueReached').at(-1);
  if (reached?.type === 'queueReached') return { kind: 'queue', target: reached.queue.id };
  return reached && { kind: 'receptionist', target: reached.menu.id };
}

/** The line that sends the call pays for it, and takes a message if it is refused or unanswered. */
export async function reachOutsideNumber(flow: Flow, leg: Leg, number: string): Promise<Next> {
  const line = latestLine(flow.call);
  if (!line) return giveUp(leg);

  const voicemail = await voicemailBehind(flow, line);
  const forwarding: Forwarding = {
    number,
    seconds: RING_SECONDS,
    occupant: outsider({ number, name: null }),
    payerId: line.target,
    usualCallerId: () => companyCallerId(flow),
  };
  const next = await forwardToNumber(flow, leg, forwarding, (plan) => {
    recordEvent(flow, { type: 'forwardedOutside' });
    leg.activity = { kind: 'ringing', otherwise: voicemail };
    return startRing(flow, leg, plan);
  });
  return next ?? voicemail ?? giveUp(leg);
}
