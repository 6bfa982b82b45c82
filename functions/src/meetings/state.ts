// ─── Meetings: moving between scheduled and live ─────────────────────────────

import { meetingsOf, type Meeting, type MeetingPlace } from '#domain/model/meeting';
import { database, findRow, refTo } from '../core/database';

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
