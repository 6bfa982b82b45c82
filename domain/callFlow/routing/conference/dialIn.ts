// ─── Call flow: joining a meeting from any phone ─────────────────────────────

import { closureFor, type Closure } from '../../../meetings/admission';
import { meetingWithCode, wrongCodeLimit } from '../../../meetings/codes';
import { CODE_LENGTH } from '../../../meetings/joining';
import { CONFERENCE_SEATS } from '../../../meetings/limits';
import { placeOfMeeting, type Attendee, type Meeting } from '../../../model/meeting';
import { RATE_WINDOWS, windowAfterAttempt } from '../../../model/rateWindow';
import type { Step } from '../../../switchContract/steps';
import { companyOf, type Behaviour, type Flow } from '../../flow/flow';
import { hangUp, sayGoodbye } from '../../flow/legs';
import { say, type Prompt } from '../../flow/prompts';
import type { ActivityOf } from '../../state/activity';
import type { Leg } from '../../state/call';
import { enterConference } from './seats';

type Entering = ActivityOf<'enteringMeetingCode'>;

const TRIES_PER_CALL = 3;
const SECONDS_TO_KEY = 10;
/** A caller may be a colleague on their own mobile, whose number is never shown. */
const SHOWN_DIGITS = 3;

const REFUSALS: Record<Closure, Prompt> = {
  notOnPlan: 'conf-locked',
  ended: 'confbridge-conf-end',
  removed: 'conf-kicked',
  encrypted: 'conf-locked',
};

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

function nameOf({ extensionId, party }: Leg): string {
  if (extensionId) return party.name ?? party.number;
  return party.number ? `Caller ending ${party.number.slice(-SHOWN_DIGITS)}` : 'Withheld number';
}

function refusalOf({ setup }: Flow, meeting: Meeting, seat: Attendee): Prompt | undefined {
  const { removedIds } = meeting;
  const { numberMark } = seat;
  const closure = closureFor(meeting, seat);
  if (closure) return REFUSALS[closure];
  if (!numberMark || removedIds.length === 0) return undefined;

  // Or whoever was removed would only have to withhold their number.
  if (numberMark === setup.markOfNumber(meeting, '')) return 'privacy-unident';
  return removedIds.includes(numberMark) ? REFUSALS.removed : undefined;
}

async function admit(flow: Flow, leg: Leg, meeting: Meeting, { userId }: Entering): Promise<Step> {
  const { setup, at, effects } = flow;
  const seat: Attendee = {
    ...placeOfMeeting(meeting),
    id: leg.id,
    userId,
    name: nameOf(leg),
    way: 'phone',
    visitId: null,
    legId: leg.id,
    joinedAt: at,
    mutedByHostAt: null,
    ...(!userId && { numberMark: setup.markOfNumber(meeting, leg.party.number) }),
  };
  const refusal = refusalOf(flow, meeting, seat);
  if (refusal) return sayGoodbye(leg, refusal);

  const size = await setup.conferenceSize(meeting.roomName);
  if (size >= CONFERENCE_SEATS) return sayGoodbye(leg, 'conf-full');

  if (meeting.state === 'scheduled')
    effects.push({ kind: 'startMeeting', ...placeOfMeeting(meeting) });
  return enterConference(flow, leg, meeting, seat);
}

export const enteringMeetingCode: Behaviour<'enteringMeetingCode'> = {
  async finished(flow, leg, entering, { digits }) {
    const missed = { ...entering, misses: entering.misses + 1 };
    if (!digits) return askForCode(leg, missed);

    const [{ conferencing }, found] = await Promise.all([
      companyOf(flow),
      tryCode(flow, entering.userId ?? leg.party.number, digits),
    ]);
    if (!conferencing) return sayGoodbye(leg, REFUSALS.notOnPlan);
    if (found === 'lockedOut') return sayGoodbye(leg, 'please-try-call-later');
    if (found === 'wrong') return askForCode(leg, missed, 'conf-invalidpin');
    return admit(flow, leg, found, entering);
  },
};
