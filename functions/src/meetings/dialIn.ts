// ─── Meetings: joining from any phone ────────────────────────────────────────

import { say, type Prompt } from '#domain/callFlow/flow/prompts';
import { closureFor, type Closure } from '#domain/meetings/admission';
import { CODE_LENGTH } from '#domain/meetings/joining';
import {
  attendeesOf,
  meetingsOf,
  placeOfMeeting,
  type Attendee,
  type Meeting,
} from '#domain/model/meeting';
import { USERS } from '#domain/model/user';
import type { Step } from '#domain/switchContract/steps';
import { findRow, refTo, requireRow } from '../core/database';
import { hasConferencing, tryCode } from './access';
import { vacate } from './leaving';
import { callIdAt, type Asking } from './legStage';
import { markOfNumber } from './removing';
import { isConferenceFull } from './seats';
import { changeState } from './state';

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

export function farewell(prompt: Prompt): Step {
  return { do: 'play', sounds: say(prompt, 'vm-goodbye'), callId: callIdAt({ stage: 'leaving' }) };
}

export function askForCode(asking: Asking, ...preamble: Prompt[]): Step {
  return {
    do: 'gather',
    sounds: say(...preamble, 'conf-getpin'),
    maxDigits: CODE_LENGTH,
    seconds: SECONDS_TO_KEY,
    callId: callIdAt(asking),
  };
}

function askAgain(asking: Asking, ...preamble: Prompt[]): Step {
  const tries = asking.tries + 1;
  return tries < TRIES_PER_CALL
    ? askForCode({ ...asking, tries }, ...preamble)
    : farewell('conf-invalidpin');
}

async function nameOf({ userId, from }: Asking): Promise<string> {
  const user = userId ? await findRow(USERS, userId) : undefined;
  if (user) return user.displayName;
  return from ? `Caller ending ${from.slice(-SHOWN_DIGITS)}` : 'Withheld number';
}

function refusalOf(meeting: Meeting, attendee: Attendee): Prompt | undefined {
  const { removedIds } = meeting;
  const { numberMark } = attendee;
  const closure = closureFor(meeting, attendee);
  if (closure) return REFUSALS[closure];
  if (!numberMark || removedIds.length === 0) return undefined;

  // Or whoever was removed would only have to withhold their number.
  if (numberMark === markOfNumber(meeting, '')) return 'privacy-unident';
  return removedIds.includes(numberMark) ? REFUSALS.removed : undefined;
}

async function admit(meeting: Meeting, asking: Asking, legId: string): Promise<Step> {
  const place = placeOfMeeting(meeting);
  const attendee: Attendee = {
    ...place,
    id: legId,
    userId: asking.userId || null,
    name: await nameOf(asking),
    way: 'phone',
    visitId: null,
    legId,
    joinedAt: Date.now(),
    mutedByHostAt: null,
    ...(!asking.userId && { numberMark: markOfNumber(meeting, asking.from) }),
  };
  const refusal = refusalOf(meeting, attendee);
  if (refusal) return farewell(refusal);
  if (await isConferenceFull(meeting)) return farewell('conf-full');

  // A host who closes the conference just now either finds this row, or is seen by the next read.
  await refTo(attendeesOf(place), legId).set(attendee);
  const latest = await requireRow('meeting', meetingsOf(place.companyId), place.meetingId);
  const lateRefusal = refusalOf(latest, attendee);
  if (lateRefusal) {
    await vacate(attendee);
    return farewell(lateRefusal);
  }

  await changeState(latest, 'scheduled', 'live');
  const callId = callIdAt({ ...place, stage: 'in', userId: '' });
  return { do: 'conference', room: meeting.roomName, video: false, callId };
}

export async function takeCode(asking: Asking, legId: string, digits: string): Promise<Step> {
  if (!digits) return askAgain(asking);

  const { companyId, userId, from } = asking;
  const [isOnPlan, found] = await Promise.all([
    hasConferencing(companyId),
    tryCode(companyId, userId || from, digits),
  ]);
  if (!isOnPlan) return farewell(REFUSALS.notOnPlan);
  if (found === 'lockedOut') return farewell('please-try-call-later');
  return found === 'wrong' ? askAgain(asking, 'conf-invalidpin') : admit(found, asking, legId);
}
