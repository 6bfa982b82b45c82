// ─── Meetings: clearing unused seats, and ending forgotten meetings ──────────

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { meetingsOf, presencesOf, type Attendee, type Meeting } from '#domain/model/meeting';
import {
  attendeesIn,
  attendeesSince,
  liveMeetings,
  meetingsDueToEndBefore,
} from '#domain/queries/meetings';
import { findRow, findRows } from '../core/database';
import { inBatches } from '../core/inBatches';
import { hasConferencing } from './access';
import { endSitting } from './ending';
import { enforce, everybodyIn } from './hosting';
import { sendAway, vacate } from './leaving';
import { changeState } from './state';

const ROWS_PER_RUN = 20_000;
/** How long an app has to dial after taking a seat, and how long it may go unheard when encrypted. */
const SILENCE_MS = millisecondsInMinute;
/** An empty meeting stays open this long after its planned end, for those who run late. */
const OVERTIME_MS = 2 * millisecondsInHour;
/** People who have all left this long before the start held a sitting of their own. */
const EARLY_MS = 2 * millisecondsInHour;

type LegIds = Pick<Set<string>, 'has'>;

interface SwitchView {
  liveLegIds: LegIds;
  at: number;
}

async function isStillThere(
  meeting: Meeting,
  attendee: Attendee,
  view: SwitchView,
): Promise<boolean> {
  if (attendee.legId && view.liveLegIds.has(attendee.legId)) return true;
  const presence = meeting.e2eeOn ? await findRow(presencesOf(attendee), attendee.id) : undefined;
  return presence !== undefined && presence.seenAt > view.at - SILENCE_MS;
}

async function checkMeeting(attendees: Attendee[], view: SwitchView): Promise<void> {
  const [first] = attendees;
  const meeting = first && (await findRow(meetingsOf(first.companyId), first.meetingId));
  if (!meeting) return;

  const isOnPlan = await hasConferencing(meeting.companyId);
  await changeState(meeting, 'scheduled', 'live');
  await inBatches('Checking an attendee', attendees, async (attendee) => {
    if (!(await isStillThere(meeting, attendee, view))) return vacate(attendee);
    return isOnPlan ? enforce(meeting, attendee) : sendAway(attendee, 'notOnPlan');
  });
}

async function checkAttendees(view: SwitchView): Promise<void> {
  const byMeeting = new Map<string, Attendee[]>();
  for (const attendee of await findRows(attendeesSince(view.at - SILENCE_MS), ROWS_PER_RUN)) {
    const key = `${attendee.companyId}/${attendee.meetingId}`;
    byMeeting.set(key, [...(byMeeting.get(key) ?? []), attendee]);
  }
  await inBatches('Checking a meeting', [...byMeeting.values()], (group) =>
    checkMeeting(group, view),
  );
}

async function isSittingOver(meeting: Meeting, isEmpty: boolean, at: number): Promise<boolean> {
  const { state, repeat, listedAt, endsAt } = meeting;
  const isLate = at > endsAt + OVERTIME_MS;
  if (isEmpty) return state === 'live' ? at < listedAt - EARLY_MS : isLate;
  if (!repeat || !isLate) return false;
  // A guest who leaves their page open must not still be there at the next occurrence.
  return (await everybodyIn(meeting)).every(({ isGuest }) => isGuest);
}

async function restIfUnused(meeting: Meeting, at: number): Promise<void> {
  const [somebody] = await findRows(attendeesIn(meeting.companyId, meeting.id), 1);
  if (await isSittingOver(meeting, !somebody, at)) await endSitting(meeting, 'ended');
  else if (!somebody) await changeState(meeting, 'live', 'scheduled');
}

/** `liveLegIds` are the legs that the switch had at `at`. */
export async function tidyMeetings(liveLegIds: LegIds, at: number): Promise<void> {
  await checkAttendees({ liveLegIds, at });
  const meetings = [
    ...(await findRows(meetingsDueToEndBefore(at - OVERTIME_MS), ROWS_PER_RUN)),
    ...(await findRows(liveMeetings(), ROWS_PER_RUN)),
  ];
  await inBatches('Resting a meeting', meetings, (meeting) => restIfUnused(meeting, at));
}
