// ─── Server: numbers a conversation's messages, and keeps its preview ────────

import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { indexOfMessage } from '#domain/chat/messageIndex';
import { tallyAfter, type News } from '#domain/chat/numbering';
import { readNumbersWith } from '#domain/chat/unread';
import { wellFormedMessage } from '#domain/chat/wellFormed';
import {
  conversationsOf,
  MAX_TEAM_MEMBERS,
  membershipId,
  membershipsOf,
  messagesOf,
  placeOf,
  type Conversation,
  type ConversationPlace,
  type Membership,
  type Message,
} from '#domain/model/chat';
import { membersWhoReadAsFarAs, messagesFrom, newestMessages } from '#domain/queries/chat';
import { redoOnConflict } from '../core/conflicts';
import { database, findRow, findRows, refTo, rowOf, toFirestoreQuery } from '../core/database';

interface Occasion extends Pick<News, 'deletedNumber'> {
  /** A new message, which is numbered even if later ones were numbered before it arrived. */
  arrivedId?: string;
  /** A message was edited or deleted, so the preview may be out of date. */
  reworded?: boolean;
}

const MOST_IN_A_COMMIT = 200;

/** Oldest first. */
async function unnumbered(conversation: Conversation, { arrivedId }: Occasion): Promise<Message[]> {
  const place = placeOf(conversation);
  const { numberedUpTo = 0 } = conversation;
  if (arrivedId) {
    const arrived = await findRow(messagesOf(place), arrivedId);
    if (!arrived || arrived.number) return [];
    if (arrived.sentAt <= numberedUpTo) return [arrived];
  }
  const since = await findRows(messagesFrom(place, numberedUpTo), MOST_IN_A_COMMIT);
  return since.filter(({ number }) => !number);
}

/** The senders, and anyone who read or joined before the server got to these messages. */
async function membersAhead(
  conversation: Conversation,
  arrived: Message[],
): Promise<DocumentSnapshot[]> {
  const [oldest] = arrived;
  if (!oldest) return [];
  const { id, companyId, memberIds } = conversation;
  const readers = membersWhoReadAsFarAs(placeOf(conversation), oldest.sentAt);
  const [{ docs }, ...senders] = await Promise.all([
    toFirestoreQuery(readers).limit(MAX_TEAM_MEMBERS).get(),
    ...memberIds
      .filter((userId) => arrived.some(({ senderId }) => senderId === userId))
      .map((userId) => refTo(membershipsOf(companyId), membershipId(id, userId)).get()),
  ]);
  const found = [...docs, ...senders].filter(({ exists }) => exists);
  return [...new Map(found.map((member) => [member.id, member])).values()];
}

/** Gives whether it numbered anything. It commits only if nothing that it rewrites has changed. */
async function attempt(place: ConversationPlace, occasion: Occasion): Promise<boolean> {
  const stored: DocumentSnapshot = await refTo(
    conversationsOf(place.companyId),
    place.conversationId,
  ).get();
  if (!stored.exists) return false;
  const conversation = rowOf<Conversation>(stored);
  const arrived = await unnumbered(conversation, occasion);
  if (arrived.length === 0 && !occasion.reworded) return false;

  const [[newest], members] = await Promise.all([
    findRows(newestMessages(place), 1),
    membersAhead(conversation, arrived),
  ]);
  const { tally, numbered } = tallyAfter(conversation, {
    arrived,
    deletedNumber: occasion.deletedNumber,
    newest: newest && wellFormedMessage(newest),
  });

  const batch = database.batch();
  // Firestore skips a write that changes nothing, which would let an older preview overtake it.
  const fields = { ...tally, ...(newest && { activeAt: newest.sentAt }), talliedAt: Date.now() };
  batch.update(stored.ref, fields, { lastUpdateTime: stored.updateTime });
  for (const message of numbered) {
    const { id, number } = message;
    batch.update(refTo(messagesOf(place), id), { number, ...indexOfMessage(message) });
  }
  for (const member of members) {
    const read = readNumbersWith(conversation, rowOf<Membership>(member), numbered);
    batch.update(member.ref, read, { lastUpdateTime: member.updateTime });
  }
  await batch.commit();
  return numbered.length > 0;
}

/**
 * May run repeatedly and in any order. One commit numbers every message that is waiting, so when
 * several people send at once, the runs that lose find their work done. It takes no locks, which
 * would hold up everyone who is sending.
 */
export async function updateTally(
  place: ConversationPlace,
  occasion: Occasion = {},
): Promise<void> {
  const numberedSome = await redoOnConflict(() => attempt(place, occasion));
  if (numberedSome) await updateTally(place, { arrivedId: occasion.arrivedId });
}
