// ─── Meetings: making and editing one ────────────────────────────────────────

import { randomInt, randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { millisecondsInMinute } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';

import type { MeetingPlan } from '#domain/api/meetings';
import { CLOSURES } from '#domain/meetings/admission';
import { CODE_LENGTH } from '#domain/meetings/joining';
import { MEETING_CODES, meetingsOf, type Invitee, type Meeting } from '#domain/model/meeting';
import { USERS, type User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { database, findRow, refTo } from '../core/database';
import { settings } from '../core/settings';
import { requireConferencing, requireHost } from './access';
import { addPlanNotices } from './invitations';

type Planned = Pick<
  Meeting,
  'title' | 'startsAt' | 'listedAt' | 'endsAt' | 'invitees' | 'memberIds'
>;

/** Leaves out anybody who is not, or is no longer, a colleague. */
async function findInvitees(ids: string[], host: User): Promise<Invitee[]> {
  const users = await Promise.all([...new Set(ids)].map((id) => findRow(USERS, id)));
  return users.flatMap((user) =>
    user?.companyId === host.companyId && user.id !== host.id
      ? { id: user.id, name: user.displayName }
      : [],
  );
}

function plannedFields(
  plan: MeetingPlan,
  host: User,
  invitees: Invitee[],
  before?: Meeting,
): Planned {
  const listedAt = plan.startsAt ?? before?.listedAt ?? Date.now();
  const endsAt = listedAt + plan.minutes * millisecondsInMinute;
  if (endsAt < Date.now() && endsAt !== before?.endsAt) {
    throw new Refusal('invalid-argument', 'Choose a time that is still to come.', {
      field: 'time',
    });
  }
  const memberIds = [host.id, ...invitees.map(({ id }) => id)];
  return { title: plan.title, startsAt: plan.startsAt, listedAt, endsAt, invitees, memberIds };
}

async function unusedCode(transaction: Transaction): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  return (await findRow(MEETING_CODES, code, transaction)) ? unusedCode(transaction) : code;
}

async function newMeeting(
  transaction: Transaction,
  id: string,
  host: User,
  planned: Planned,
): Promise<Meeting> {
  const { companyId } = host;
  const code = await unusedCode(transaction);
  transaction.create(refTo(MEETING_CODES, code), { id: code, companyId, meetingId: id });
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
  if (before.state === 'ended') throw new Refusal('failed-precondition', CLOSURES.ended);
  const after = { ...before, ...planned };
  return isDeepStrictEqual(before, after) ? before : { ...after, revision: before.revision + 1 };
}

export async function saveMeeting(
  plan: MeetingPlan,
  caller: User,
): Promise<{ unsentMails: number }> {
  await requireConferencing(caller);
  const invitees = await findInvitees(plan.inviteeIds, caller);
  const meetings = meetingsOf(caller.companyId);

  const announce = await database.runTransaction(async (transaction) => {
    const before = await findRow(meetings, plan.meetingId, transaction);
    const planned = plannedFields(plan, caller, invitees, before);
    const after = before
      ? edited(before, caller, planned)
      : await newMeeting(transaction, plan.meetingId, caller, planned);
    transaction.set(refTo(meetings, after.id), after);
    return addPlanNotices(transaction, after, before);
  });
  return { unsentMails: await announce() };
}
