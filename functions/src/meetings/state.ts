// ─── Meetings: moving between scheduled, live and ended ──────────────────────

import { isStillToCome } from '#domain/meetings/admission';
import {
  MEETING_CODES,
  meetingsOf,
  placeOfMeeting,
  signalsOf,
  type Meeting,
} from '#domain/model/meeting';
import { database, findRow, refTo } from '../core/database';

type State = Meeting['state'];

/** Does nothing unless the meeting is still in the state `from`. */
export async function changeState(meeting: Meeting, from: State, to: State): Promise<void> {
  if (meeting.state !== from) return;
  const meetings = meetingsOf(meeting.companyId);
  await database.runTransaction(async (transaction) => {
    const latest = await findRow(meetings, meeting.id, transaction);
    if (latest?.state === from) transaction.update(refTo(meetings, meeting.id), { state: to });
  });
}

/** Frees the access code too. Undefined when the meeting had ended already. */
export async function markEnded({ id, companyId }: Meeting): Promise<Meeting | undefined> {
  const meetings = meetingsOf(companyId);
  const ended = await database.runTransaction(async (transaction) => {
    const before = await findRow(meetings, id, transaction);
    if (!before || before.state === 'ended') return undefined;

    const cancelled = isStillToCome(before, Date.now());
    const after: Meeting = { ...before, state: 'ended', cancelled, revision: before.revision + 1 };
    transaction.set(refTo(meetings, id), after);
    transaction.delete(refTo(MEETING_CODES, before.audioBridgeCode));
    return after;
  });
  if (ended)
    await database.recursiveDelete(database.collection(signalsOf(placeOfMeeting(ended)).path));
  return ended;
}
