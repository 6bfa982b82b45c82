// ─── Meetings: making and editing one ────────────────────────────────────────

import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { millisecondsInMinute } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';

import type { Edited } from '#domain/admin/edit';
import { meetingPlanSchema, type MeetingPlan } from '#domain/api/meetings';
import { storedPlanOf } from '#domain/meetings/plan';
import { isWithinSeries } from '#domain/meetings/repeats';
import { COMPANIES } from '#domain/model/company';
import { meetingsOf, type Meeting } from '#domain/model/meeting';
import { USERS, type User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { mergeEdit, type EditRules } from '../admin/mergeEdit';
import { database, findRow, refTo, requireRow, rowsWithIds } from '../core/database';
import { settings } from '../core/settings';
import { closedBecause, requireConferencing, requireHost } from './access';
import { claimCode } from './accessCodes';
import { addPlanNotices } from './invitations';

type People = Pick<Meeting, 'invitees' | 'invitedGuests' | 'memberIds'>;
type Times = Pick<Meeting, 'startsAt' | 'listedAt' | 'endsAt' | 'repeat'>;
type Planned = People & Times & Pick<Meeting, 'title'>;

const PLAN_EDIT: EditRules<MeetingPlan> = {
  names: {
    title: 'name',
    startsAt: 'when it starts',
    minutes: 'length',
    repeatsEvery: 'how it repeats',
    lastDate: 'how it repeats',
    inviteeIds: 'colleagues',
    invitedGuests: 'guest',
  },
  lists: { inviteeIds: String, invitedGuests: ({ email }) => email },
  quoted: ['title'],
  schema: meetingPlanSchema,
};

export function planToSave(input: Edited<MeetingPlan>, stored: Meeting | undefined): MeetingPlan {
  return mergeEdit(input, stored && storedPlanOf(stored), PLAN_EDIT);
}

/** Leaves out any invitee who is not, or is no longer, a colleague. Nobody is invited twice. */
async function plannedPeople(plan: MeetingPlan, host: User): Promise<People> {
  const users = await rowsWithIds(USERS, [...new Set(plan.inviteeIds)]);
  const invitees = users.filter(
    ({ id, companyId }) => companyId === host.companyId && id !== host.id,
  );
  const members = [host, ...invitees];

  const guests = new Map(plan.invitedGuests.map((guest) => [guest.email, guest]));
  for (const { email } of members) guests.delete(email);

  return {
    invitees: invitees.map(({ id, displayName }) => ({ id, name: displayName })),
    invitedGuests: [...guests.values()],
    memberIds: members.map(({ id }) => id),
  };
}

function plannedTimes(plan: MeetingPlan, timeZone: string, before?: Meeting): Times {
  const { startsAt, repeatsEvery: every, lastDate } = plan;
  const listedAt = startsAt ?? before?.listedAt ?? Date.now();
  const endsAt = listedAt + plan.minutes * millisecondsInMinute;
  const isOver = endsAt < Date.now() && endsAt !== before?.endsAt;
  const lacksTime = startsAt === null && (every !== null || plan.invitedGuests.length > 0);
  if (isOver || lacksTime) {
    throw new Refusal('invalid-argument', 'Choose a time that is still to come.', {
      field: 'time',
    });
  }

  if (!every) return { startsAt, listedAt, endsAt, repeat: null };

  // A series that is not moved keeps its first start, so that calendars keep its past.
  const kept = before?.repeat?.every === every && before.listedAt === listedAt ? before : undefined;
  const repeat = { every, timeZone, ...kept?.repeat, lastDate };
  if (!isWithinSeries(repeat, listedAt)) {
    throw new Refusal('invalid-argument', 'Choose a day on or after the meeting’s date.', {
      field: 'lastDate',
    });
  }
  return { startsAt: kept?.startsAt ?? startsAt, listedAt, endsAt, repeat };
}

async function newMeeting(
  transaction: Transaction,
  id: string,
  host: User,
  planned: Planned,
): Promise<Meeting> {
  const { companyId } = host;
  const code = await claimCode(transaction, { companyId, meetingId: id });
  return {
    ...planned,
    id,
    companyId,
    hostId: host.id,
    hostName: host.displayName,
    // Not the id, which the app chose and another company could choose too.
    roomName: randomUUID(),
    e2eeOn: false,
    audioBridgeCode: code,
    link: new URL(`/meeting/${id}`, settings().APP_URL).href,
    state: 'scheduled',
    cancelled: false,
    removedIds: [],
    revision: 0,
  };
}

function edited(before: Meeting, caller: User, planned: Planned): Meeting {
  requireHost(before, caller);
  if (before.state === 'ended') throw closedBecause('ended');
  const after = { ...before, ...planned };
  return isDeepStrictEqual(before, after) ? before : { ...after, revision: before.revision + 1 };
}

export async function saveMeeting(
  input: Edited<MeetingPlan>,
  caller: User,
): Promise<{ unsentMails: number }> {
  await requireConferencing(caller);
  const { timeZone } = await requireRow('company', COMPANIES, caller.companyId);
  const meetings = meetingsOf(caller.companyId);

  const announce = await database.runTransaction(async (transaction) => {
    const before = await findRow(meetings, input.meetingId, transaction);
    const plan = planToSave(input, before);
    const people = await plannedPeople(plan, caller);
    const planned = { title: plan.title, ...people, ...plannedTimes(plan, timeZone, before) };
    const after = before
      ? edited(before, caller, planned)
      : await newMeeting(transaction, plan.meetingId, caller, planned);
    transaction.set(refTo(meetings, after.id), after);
    return addPlanNotices(transaction, after, before);
  });
  return { unsentMails: await announce() };
}
