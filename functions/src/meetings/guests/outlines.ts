// ─── Guests: keeping their copies of a meeting current ───────────────────────

import { outlineOf } from '#domain/meetings/guests';
import { meetingsOf, type MeetingPlace } from '#domain/model/meeting';
import { guestsInBrowsers } from '#domain/queries/guests';
import { database, findRow, findRows, refTo } from '../../core/database';

const MOST_GUESTS = 2000;

/** Reads the meeting afresh, because triggers come in any order. */
export function copyOutlineToGuests({ companyId, meetingId }: MeetingPlace): Promise<void> {
  const query = guestsInBrowsers(companyId, meetingId);
  return database.runTransaction(async (transaction) => {
    const guests = await findRows(query, MOST_GUESTS, transaction);
    const meeting =
      guests.length > 0 && (await findRow(meetingsOf(companyId), meetingId, transaction));
    if (!meeting) return;
    for (const { id } of guests) {
      transaction.update(refTo(query.from, id), { meeting: outlineOf(meeting) });
    }
  });
}
