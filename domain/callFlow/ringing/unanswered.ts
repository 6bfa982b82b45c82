// ─── Call flow: where a call goes when its ring is not answered ──────────────

import type { CallOrigin } from '../../model/call';
import type { Named, RingFailure } from '../../model/callEvent';
import type { Destination } from '../../model/callHandling';
import type { EventOf } from '../../switchContract/events';
import { recordEvent } from '../flow/events';
import type { Behaviour, Flow } from '../flow/flow';
import { hangUp, startAgain } from '../flow/legs';
import { missRung } from '../flow/participants';
import type { Leg } from '../state/call';
import { findParticipant } from '../state/selectors';

type Outcome = EventOf<'finished'>['outcome'];

interface Failure {
  notice: string;
  cause: RingFailure;
}

const UNREACHABLE: Failure = {
  notice: 'That number could not be reached. Check it and try again.',
  cause: 'unreachable',
};

const FAILURES: Partial<Record<Outcome, Failure>> = {
  busy: {
    notice: 'That number is busy. Try again in a moment.',
    cause: 'busy',
  },
  timeout: { notice: 'No answer. Try again later.', cause: 'noAnswer' },
};

export function recordRingFailure(flow: Flow, outcome: Outcome): Failure {
  const failure = FAILURES[outcome] ?? UNREACHABLE;
  recordEvent(flow, { type: 'ringFailed', reason: failure.cause });
  return failure;
}

export function returnToSender(
  flow: Flow,
  leg: Leg,
  sender: Named,
  returnedFrom: CallOrigin['returnedFrom'],
): Destination {
  missRung(flow, leg);
  startAgain(leg, { returnedFrom });
  recordEvent(flow, { type: 'returned', to: sender });
  return { kind: 'extension', target: sender.id };
}

export const ringing: Behaviour<'ringing'> = {
  finished(flow, leg, { otherwise }, { outcome }) {
    if (outcome === 'done') return hangUp();

    const failure = recordRingFailure(flow, outcome);
    const wasSentToVoicemail = outcome === 'busy' && leg.step?.do === 'ring' && leg.step.confirm;
    if (leg.returnTo && !wasSentToVoicemail) {
      return returnToSender(flow, leg, leg.returnTo, 'transfer');
    }
    if (otherwise) return otherwise;

    const participant = findParticipant(flow.call, leg.extensionId);
    if (participant) participant.notice = failure.notice;
    return hangUp(failure.cause);
  },
};
