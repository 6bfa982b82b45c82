// ─── Meetings: deleting the messages of a sitting that is over ──────────────

import { roomMessagesOf, type MeetingPlace } from '#domain/model/meeting';
import { roomMessagesUntil } from '#domain/queries/meetings';
import { database, findRows, refTo } from '../core/database';

const BATCH_SIZE = 400;
/** `endedAt` is read from the clock before the ending is committed, and a message can fall between. */
const COMMIT_MS = 5000;

export async function deleteRoomMessages(place: MeetingPlace, endedAt: number): Promise<void> {
  const query = roomMessagesUntil(place.companyId, place.meetingId, endedAt + COMMIT_MS);
  const messages = await findRows(query, BATCH_SIZE);

  const batch = database.batch();
  for (const { id } of messages) batch.delete(refTo(roomMessagesOf(place), id));
  await batch.commit();
  if (messages.length === BATCH_SIZE) await deleteRoomMessages(place, endedAt);
}
