// ─── Meetings: the end of a sitting, however it comes ────────────────────────

import { afterSitting } from '#domain/meetings/sittings';
import { MEETING_CODES, meetingsOf, placeOfMeeting, type Meeting } from '#domain/model/meeting';
import { database, findRow, refTo } from '../core/database';
import { addJob } from '../jobs/addJob';
import { CLEAR_SITTING } from './clearSitting';
import { enforceOnAll } from './hosting';
import { addCancellationNotices } from './invitations';

/**
 * Sends everybody away and clears what they left. Unless it is cancelled, a meeting that has yet to
 * start, or that repeats, is scheduled again. Gives how many have yet to be told of a cancellation.
 */
export async function endSitting(meeting: Meeting, how: 'ended' | 'cancelled'): Promise<number> {
  const meetings = meetingsOf(meeting.companyId);
  const ending = await database.runTransaction(async (transaction) => {
    const before = await findRow(meetings, meeting.id, transaction);
    if (!before || before.state === 'ended') return undefined;

    const endedAt = Date.now();
    const after = afterSitting(before, how, endedAt);
    transaction.set(refTo(meetings, after.id), after);
    if (after.state === 'ended') transaction.delete(refTo(MEETING_CODES, after.audioBridgeCode));
    return {
      after,
      clear: addJob(transaction, CLEAR_SITTING, { ...placeOfMeeting(after), endedAt }),
      announce: after.cancelled ? addCancellationNotices(transaction, after) : undefined,
    };
  });
  if (!ending) return 0;

  await enforceOnAll(ending.after);
  const [untold] = await Promise.all([ending.announce?.(), ending.clear()]);
  return untold ?? 0;
}
