// ─── Meetings: moving between scheduled, live and ended ──────────────────────

import { isStillToCome } from '#domain/meetings/admission';
import {
  MEETING_CODES,
  meetingsOf,
  placeOfMeeting,
  signalsOf,
  type Meeting,
  type MeetingPlace,
} from '#domain/model/meeting';
import { database, findRow, refTo } from '../core/database';
import { addCancellationNotices, type Announce } from './invitations';

type State = Meeting['state'];

/** Does nothing unless the meeting is still in the state `from`. */
export async function changeState(
  meeting: Pick<Meeting, 'id' | 'companyId' | 'state'>,
  from: State,
  to: State,
): Promise<void> {
  if (meeting.state !== from) return;
  const meetings = meetingsOf(meeting.companyId);
  await database.runTransaction(async (transaction) => {
    const latest = await findRow(meetings, meeting.id, transaction);
    if (latest?.state === from) transaction.update(refTo(meetings, meeting.id), { state: to });
  });
}

export function startMeeting({ companyId, meetingId: id }: MeetingPlace): Promise<void> {
  return changeState({ companyId, id, state: 'scheduled' }, 'scheduled', 'live');
}

/** Frees the access code too. For a meeting that is still to come, gives its cancellation to send. */
export async function markEnded(meeting: Meeting): Promise<Announce | undefined> {
  const { id, companyId } = meeting;
  const meetings = meetingsOf(companyId);
  const announce = await database.runTransaction(async (transaction) => {
    const before = await findRow(meetings, id, transaction);
    if (!before || before.state === 'ended') return undefined;

    const cancelled = isStillToCome(before, Date.now());
    const after: Meeting = { ...before, state: 'ended', cancelled, revision: before.revision + 1 };
    transaction.set(refTo(meetings, id), after);
    transaction.delete(refTo(MEETING_CODES, before.audioBridgeCode));
    return cancelled ? addCancellationNotices(transaction, after) : undefined;
  });
  await database.recursiveDelete(database.collection(signalsOf(placeOfMeeting(meeting)).path));
  return announce;
}
