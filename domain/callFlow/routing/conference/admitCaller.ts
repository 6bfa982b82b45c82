// ─── Call flow: letting a dial-in caller in, at once or after a wait ─────────

import { millisecondsInMinute } from 'date-fns/constants';

import {
  callerKeyOf,
  closureFor,
  isLockedAgainst,
  type Closure,
} from '../../../meetings/admission';
import { isOfThisSitting } from '../../../meetings/guests';
import { CONFERENCE_SEATS } from '../../../meetings/limits';
import { guestsOf, type Guest } from '../../../model/guest';
import {
  meetingsOf,
  mutedCallersOf,
  placeOfMeeting,
  type Attendee,
  type Meeting,
} from '../../../model/meeting';
import type { Step } from '../../../switchContract/steps';
import { findOwn, type Behaviour, type Flow } from '../../flow/flow';
import { holdMusicOf } from '../../flow/holdMusic';
import { sayGoodbye } from '../../flow/legs';
import { say, type Prompt } from '../../flow/prompts';
import { passOnToRoom } from '../../flow/switches';
import type { ActivityOf } from '../../state/activity';
import type { Leg } from '../../state/call';
import { enterConference } from './seats';

type Waiting = ActivityOf<'awaitingAdmission'>;

/** A caller may be a colleague on their own mobile, whose number is never shown. */
const SHOWN_DIGITS = 3;
const LOOK_AGAIN_SECONDS = 30;
const LONGEST_WAIT_MS = 10 * millisecondsInMinute;

const REFUSALS: Record<Closure, Prompt> = {
  notOnPlan: 'conf-locked',
  ended: 'confbridge-conf-end',
  removed: 'conf-kicked',
  locked: 'conf-locked',
  encrypted: 'conf-locked',
};

export function turnAway(leg: Leg, closure: Closure): Step {
  return sayGoodbye(leg, REFUSALS[closure]);
}

function nameOf({ extensionId, party }: Leg): string {
  if (extensionId) return party.name ?? party.number;
  return party.number ? `Caller ending ${party.number.slice(-SHOWN_DIGITS)}` : 'Withheld number';
}

function seatFor({ setup, at }: Flow, leg: Leg, meeting: Meeting, userId: string | null): Attendee {
  return {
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
}

function closureForCaller(meeting: Meeting, leg: Leg, seat: Attendee): Closure | undefined {
  // All withheld numbers have one mark, so it bars nobody. They wait like any other caller.
  const isBarred = leg.party.number && meeting.removedIds.includes(callerKeyOf(seat));
  return closureFor(meeting, seat) ?? (isBarred ? 'removed' : undefined);
}

async function letIn(flow: Flow, leg: Leg, meeting: Meeting, seat: Attendee): Promise<Step> {
  const { setup, at, effects } = flow;
  const [size, wasMuted] = await Promise.all([
    setup.conferenceSize(meeting.roomName, flow.call.switchId),
    setup.find(mutedCallersOf(seat), callerKeyOf(seat)),
  ]);
  if (size >= CONFERENCE_SEATS) return sayGoodbye(leg, 'conf-full');

  if (meeting.state === 'scheduled')
    effects.push({ kind: 'startMeeting', ...placeOfMeeting(meeting) });
  return enterConference(flow, leg, meeting, { ...seat, mutedByHostAt: wasMuted ? at : null });
}

/** Somebody who was removed could call from any phone, so from then on every caller waits. */
export async function receiveCaller(
  flow: Flow,
  leg: Leg,
  meeting: Meeting,
  userId: string | null,
): Promise<Step> {
  const seat = seatFor(flow, leg, meeting, userId);
  const closure = closureForCaller(meeting, leg, seat);
  if (closure) return turnAway(leg, closure);
  if (isLockedAgainst(meeting, userId)) return turnAway(leg, 'locked');

  const passOn = await passOnToRoom(flow, meeting);
  if (passOn) return passOn;
  if (meeting.removedIds.length === 0) return letIn(flow, leg, meeting, seat);

  const place = placeOfMeeting(meeting);
  const { id, name } = seat;
  const row: Guest = { ...place, id, name, via: 'phone', state: 'waiting', askedAt: flow.at };
  flow.writes.push({ collection: guestsOf(place), id, row });
  leg.activity = { kind: 'awaitingAdmission', meetingId: meeting.id, userId };
  return { do: 'play', sounds: say('one-moment-please') };
}

function leaveList({ call, writes }: Flow, { id }: Leg, { meetingId }: Waiting): void {
  writes.push({ collection: guestsOf({ companyId: call.companyId, meetingId }), id, row: null });
}

async function lookForAnswer(flow: Flow, leg: Leg, waiting: Waiting): Promise<Step> {
  const { meetingId, userId } = waiting;
  const [meeting, guest] = await Promise.all([
    findOwn(flow, meetingsOf, meetingId),
    flow.setup.find(guestsOf({ companyId: flow.call.companyId, meetingId }), leg.id),
  ]);
  if (!meeting || !guest) return turnAway(leg, 'ended');

  const seat = seatFor(flow, leg, meeting, userId);
  const closure = isOfThisSitting(meeting, guest.askedAt)
    ? closureForCaller(meeting, leg, seat)
    : 'ended';
  if (!closure && guest.state === 'waiting' && flow.at < guest.askedAt + LONGEST_WAIT_MS) {
    return { do: 'music', music: await holdMusicOf(flow), seconds: LOOK_AGAIN_SECONDS };
  }

  leaveList(flow, leg, waiting);
  if (closure) return turnAway(leg, closure);
  if (guest.state === 'admitted') {
    return (await passOnToRoom(flow, meeting)) ?? letIn(flow, leg, meeting, seat);
  }
  return guest.state === 'waiting' ? sayGoodbye(leg, 'vm-nobodyavail') : turnAway(leg, 'locked');
}

export const awaitingAdmission: Behaviour<'awaitingAdmission'> = {
  finished: lookForAnswer,
  commanded: lookForAnswer,
  ended: leaveList,
  lost: leaveList,
};
