// ─── Call flow: joining a meeting from any phone ─────────────────────────────

import { meetingWithCode, wrongCodeLimit } from '../../../meetings/codes';
import { CODE_LENGTH } from '../../../meetings/joining';
import type { Meeting } from '../../../model/meeting';
import { RATE_WINDOWS, windowAfterAttempt } from '../../../model/rateWindow';
import type { Step } from '../../../switchContract/steps';
import { companyOf, type Behaviour, type Flow } from '../../flow/flow';
import { hangUp, sayGoodbye } from '../../flow/legs';
import { say, type Prompt } from '../../flow/prompts';
import type { ActivityOf } from '../../state/activity';
import type { Leg } from '../../state/call';
import { receiveCaller, turnAway } from './admitCaller';

type Entering = ActivityOf<'enteringMeetingCode'>;

const TRIES_PER_CALL = 3;
const SECONDS_TO_KEY = 10;

function askForCode(leg: Leg, entering: Entering, ...preamble: Prompt[]): Step {
  if (entering.misses >= TRIES_PER_CALL) return sayGoodbye(leg, 'conf-invalidpin');

  leg.activity = entering;
  const sounds = say(...preamble, 'conf-getpin');
  return { do: 'gather', sounds, maxDigits: CODE_LENGTH, seconds: SECONDS_TO_KEY };
}

/** `userId` is null for an outside caller. */
export async function answerDialIn(flow: Flow, leg: Leg, userId: string | null): Promise<Step> {
  if (!(await companyOf(flow)).conferencing) return hangUp('refused');

  leg.connectedAt = flow.at;
  return askForCode(leg, { kind: 'enteringMeetingCode', userId, misses: 0 });
}

/** A right code writes nothing, since a crowd may all call from one switchboard's number. */
async function tryCode(
  { setup, call, at, writes }: Flow,
  guesser: string,
  code: string,
): Promise<Meeting | 'wrong' | 'lockedOut'> {
  const limit = wrongCodeLimit(call.companyId, guesser);
  const id = setup.rateWindowId(limit.key);
  const [window, meeting] = await Promise.all([
    setup.find(RATE_WINDOWS, id),
    meetingWithCode(setup.find.bind(setup), call.companyId, code),
  ]);

  const counted = windowAfterAttempt(window, limit, at);
  if (!counted) return 'lockedOut';
  if (!meeting) writes.push({ collection: RATE_WINDOWS, id, row: counted });
  return meeting ?? 'wrong';
}

export const enteringMeetingCode: Behaviour<'enteringMeetingCode'> = {
  async finished(flow, leg, entering, { digits }) {
    const missed = { ...entering, misses: entering.misses + 1 };
    if (!digits) return askForCode(leg, missed);

    const [{ conferencing }, found] = await Promise.all([
      companyOf(flow),
      tryCode(flow, entering.userId ?? leg.party.number, digits),
    ]);
    if (!conferencing) return turnAway(leg, 'notOnPlan');
    if (found === 'lockedOut') return sayGoodbye(leg, 'please-try-call-later');
    if (found === 'wrong') return askForCode(leg, missed, 'conf-invalidpin');
    return receiveCaller(flow, leg, found, entering.userId);
  },
};
