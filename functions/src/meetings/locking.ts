// ─── Meetings: locking one against newcomers ─────────────────────────────────

import { CONFERENCE_SEATS } from '#domain/meetings/limits';
import { meetingsOf, type Meeting } from '#domain/model/meeting';
import { attendeesIn } from '#domain/queries/meetings';
import { database, findRows, refTo, requireRow } from '../core/database';
import { closedBecause } from './access';

export function lockMeeting({ companyId, id }: Meeting, locked: boolean): Promise<void> {
  const meetings = meetingsOf(companyId);
  return database.runTransaction(async (transaction) => {
    const meeting = await requireRow('meeting', meetings, id, transaction);
    if (meeting.state === 'ended') throw closedBecause('ended');
    if (Boolean(meeting.lockedInIds) === locked) return;

    const inside =
      locked && (await findRows(attendeesIn(companyId, id), CONFERENCE_SEATS, transaction));
    const lockedInIds = inside ? [...new Set(inside.flatMap(({ userId }) => userId ?? []))] : null;
    transaction.update(refTo(meetings, id), { lockedInIds });
  });
}
