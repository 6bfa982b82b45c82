// ─── Meetings: those of somebody who has left the company ────────────────────

import { millisecondsInWeek } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';

import { isStillToCome } from '#domain/meetings/sittings';
import { MEETING_CODES, meetingsOf, placeOfMeeting, type Meeting } from '#domain/model/meeting';
import { USERS, type User } from '#domain/model/user';
import { comingMeetings } from '#domain/queries/meetings';
import { database, findRow, findRows, refTo, requireRow } from '../core/database';
import { inBatches } from '../core/inBatches';
import type { JobKind } from '../jobs/jobKind';
import { claimCode } from './accessCodes';
import { endSitting } from './ending';
import { findSecrets, writeNewLink } from './guests/links';
import { addPlanNotices, type Announce } from './invitations';

const MEETINGS_PER_TRY = 25;

interface Leaver {
  companyId: string;
  userId: string;
  email: string;
  successorUserId: string | null;
}

function without(meeting: Meeting, userId: string): Meeting {
  return {
    ...meeting,
    invitees: meeting.invitees.filter(({ id }) => id !== userId),
    memberIds: meeting.memberIds.filter((id) => id !== userId),
  };
}

/** The former host knows the access code and the guest link, so both are replaced. */
async function handOver(
  transaction: Transaction,
  before: Meeting,
  successor: User,
): Promise<Announce> {
  const secrets = await findSecrets(transaction, before);
  const others = without(without(before, before.hostId), successor.id);
  const after: Meeting = {
    ...others,
    hostId: successor.id,
    hostName: successor.displayName,
    memberIds: [successor.id, ...others.memberIds],
    removedIds: before.removedIds.filter((id) => id !== successor.id),
    audioBridgeCode: await claimCode(transaction, placeOfMeeting(before)),
    revision: before.revision + 1,
  };
  writeNewLink(transaction, after, secrets);
  transaction.delete(refTo(MEETING_CODES, before.audioBridgeCode));
  transaction.set(refTo(meetingsOf(after.companyId), after.id), after);
  return addPlanNotices(transaction, after, before);
}

async function release({ id, companyId }: Meeting, leaver: Leaver): Promise<void> {
  const { userId, email, successorUserId } = leaver;
  const meetings = meetingsOf(companyId);

  const afterCommit = await database.runTransaction(async (transaction) => {
    const meeting = await requireRow('meeting', meetings, id, transaction);
    if (meeting.state === 'ended') return undefined;
    if (meeting.hostId !== userId) {
      transaction.set(refTo(meetings, id), without(meeting, userId));
      return undefined;
    }

    const successor = successorUserId && (await findRow(USERS, successorUserId, transaction));
    if (successor) return handOver(transaction, meeting, successor);

    transaction.update(refTo(meetings, id), { formerHostEmail: email });
    return () => endSitting(meeting, isStillToCome(meeting, Date.now()) ? 'cancelled' : 'ended');
  });
  await afterCommit?.();
}

/** Their successor hosts their meetings, or else those are cancelled. They are struck off the rest. */
export const RELEASE_MEETINGS: JobKind<Leaver> = {
  name: 'releaseMeetings',
  giveUpAfterMs: millisecondsInWeek,
  async run(leaver) {
    const meetings = await findRows(
      comingMeetings(leaver.companyId, leaver.userId),
      MEETINGS_PER_TRY,
    );
    const failed = await inBatches('Releasing a leaver’s meeting', meetings, (meeting) =>
      release(meeting, leaver),
    );
    return failed.length > 0 || meetings.length === MEETINGS_PER_TRY ? { left: leaver } : undefined;
  },
};
