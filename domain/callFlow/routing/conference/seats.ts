// ─── Call flow: a leg in a meeting’s conference ──────────────────────────────

import { closureFor } from '../../../meetings/admission';
import {
  attendeesOf,
  meetingsOf,
  presencesOf,
  type Attendee,
  type Meeting,
} from '../../../model/meeting';
import type { Step } from '../../../switchContract/steps';
import { recordEvent } from '../../flow/events';
import { companyOf, findOwn, type Behaviour, type Flow } from '../../flow/flow';
import { hangUp, sayGoodbye } from '../../flow/legs';
import type { Prompt } from '../../flow/prompts';
import type { ActivityOf } from '../../state/activity';
import type { Leg } from '../../state/call';

/** The command that makes a waiting caller's leg look for its answer. */
export const WAIT_IS_OVER = 'waitIsOver';

/** By the closure that was given as the command. */
const PARTING_WORDS: Partial<Record<string, Prompt>> = {
  removed: 'conf-kicked',
  encrypted: 'conf-lockednow',
};

export function enterConference(flow: Flow, leg: Leg, meeting: Meeting, seat: Attendee): Step {
  // A host who closes the meeting just now either finds this seat, or makes this change start over.
  flow.guards.push({ collection: meetingsOf(meeting.companyId), id: meeting.id });
  flow.writes.push({ collection: attendeesOf(seat), id: seat.id, row: { ...seat, legId: leg.id } });

  leg.connectedAt ??= flow.at;
  leg.activity = { kind: 'inConference', meetingId: meeting.id, attendeeId: seat.id };
  recordEvent(flow, { type: 'meetingJoined' });
  return {
    do: 'conference',
    room: meeting.roomName,
    video: seat.way === 'video',
    ...(seat.mutedByHostAt !== null && { muted: true }),
  };
}

/** An app gets in only on the seat that `joinConference` gave it, and only with one leg. */
export async function connectToSeat(
  flow: Flow,
  leg: Leg,
  meetingId: string,
  userId: string,
): Promise<Step> {
  const [{ conferencing }, meeting, seat] = await Promise.all([
    companyOf(flow),
    findOwn(flow, meetingsOf, meetingId),
    findOwn(flow, (companyId) => attendeesOf({ companyId, meetingId }), userId),
  ]);
  if (!conferencing || !meeting || !seat || seat.legId) return hangUp('refused');
  if (meeting.e2eeOn || closureFor(meeting, seat)) return hangUp('refused');
  return enterConference(flow, leg, meeting, seat);
}

/** Somebody in the video room keeps their seat when encryption takes them off the switch. */
async function releaseSeat(
  flow: Flow,
  leg: Leg,
  { meetingId, attendeeId: id }: ActivityOf<'inConference'>,
): Promise<void> {
  const seat = await flow.setup.find(
    attendeesOf({ companyId: flow.call.companyId, meetingId }),
    id,
  );
  if (seat?.legId !== leg.id) return;

  if (seat.way === 'video') {
    if ((await findOwn(flow, meetingsOf, meetingId))?.e2eeOn) return;
    flow.writes.push({ collection: presencesOf(seat), id, row: null });
  }
  flow.writes.push({ collection: attendeesOf(seat), id, row: null });
}

export const inConference: Behaviour<'inConference'> = {
  async finished(flow, leg, activity, { outcome }) {
    await releaseSeat(flow, leg, activity);
    return outcome === 'full' ? sayGoodbye(leg, 'conf-full') : hangUp();
  },
  commanded(_flow, leg, _activity, { commandId }) {
    // The leg found its admission by itself, just before this command came.
    if (commandId === WAIT_IS_OVER && leg.step) return leg.step;
    // Whoever sends a caller away clears the seat too.
    return sayGoodbye(leg, PARTING_WORDS[commandId] ?? 'confbridge-conf-end');
  },
  ended: releaseSeat,
  lost: releaseSeat,
};
