// ─── Meetings: sending and receiving the room’s messages ────────────────────

import { randomUUID } from 'expo-crypto';
import { serverTimestamp } from 'firebase/firestore';

import { MOST_ROOM_MESSAGES } from '#domain/meetings/limits';
import { placeOfMeeting, roomMessagesOf, type RoomMessage } from '#domain/model/meeting';
import { roomMessagesSince } from '#domain/queries/meetings';
import { followVisit, ownSeat, wholeMeeting, type Visit } from '../../stores/meetingStore';
import { addMessages, markMessages, useRoomMessageStore } from '../../stores/roomMessageStore';
import { putDocument } from '../data/documents';
import { watchPages, type PagedListener } from '../data/pagedListener';
import { forgetDirectMessages, sendDirectly } from './direct/messageChannel';

function ownMessage(visit: Visit, id: string, text: string): RoomMessage {
  const { userId: authorId, name, isGuest } = visit;
  const authorName = ownSeat(visit)?.name ?? name;
  return { id, authorId, authorName, isGuest, text, sentAt: Date.now() };
}

/** Once the meeting is encrypted, no message is given to the server. */
export async function deliverMessage(visit: Visit, { id, text }: RoomMessage): Promise<void> {
  markMessages([id], 'sending');
  if (visit.meeting.e2eeOn) return sendDirectly(visit, { id, text });

  const stored = { ...ownMessage(visit, id, text), sentAt: serverTimestamp() };
  await putDocument(roomMessagesOf(placeOfMeeting(visit.meeting)), stored).then(
    () => markMessages([id], 'sent'),
    () => markMessages([id], 'failed'),
  );
}

export function sendMessage(visit: Visit, text: string): void {
  const message = ownMessage(visit, randomUUID(), text);
  addMessages([{ ...message, state: 'sending' }]);
  void deliverMessage(visit, message);
}

/** When the stored messages that this device may read begin. Undefined while it may read none. */
function readableSince(visit: Visit): number | undefined {
  if (visit.route === null) return undefined;
  return visit.isGuest ? visit.seatedAt : (wholeMeeting(visit)?.sittingEndedAt ?? 0);
}

function watchStored({ userId, meeting }: Visit, since: number): PagedListener {
  let taken = new Set<string>();
  return watchPages(roomMessagesSince(meeting.companyId, meeting.id, since), MOST_ROOM_MESSAGES, {
    next({ rows }) {
      // The store drops its oldest messages, which must not come back as new ones.
      const oldestFirst = rows.filter(({ id }) => !taken.has(id)).reverse();
      taken = new Set(rows.map(({ id }) => id));
      addMessages(
        oldestFirst.map((row) => ({ ...row, state: row.authorId === userId ? 'sent' : 'unread' })),
      );
    },
    // It is refused once the seat is lost, and started again with the next one.
    fail: () => undefined,
  });
}

export function followMessages(id: string): void {
  let watchedSince: number | undefined;
  let listener: PagedListener | undefined;

  function changed(visit: Visit): void {
    const since = readableSince(visit);
    if (since === watchedSince) return;
    watchedSince = since;
    listener?.stop();
    listener = since === undefined ? undefined : watchStored(visit, since);
  }

  function over(): void {
    listener?.stop();
    forgetDirectMessages();
    useRoomMessageStore.setState(useRoomMessageStore.getInitialState());
  }

  followVisit(id, { changed, over });
}
