// ─── Test support: a company that chats ──────────────────────────────────────

import './environment';

import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { putMessages, storedMessage } from '#dev/seed/chatBuilders';
import { handleOf } from '#domain/chat/handles';
import { inboxEntryOf, type InboxEntry } from '#domain/chat/inbox';
import { conversationScope } from '#domain/mediaKeys';
import {
  conversationsOf,
  membershipId,
  membershipsOf,
  messagesOf,
  placeOf,
  type Conversation,
  type Mention,
  type SharedFile,
} from '#domain/model/chat';
import { newestMessages } from '#domain/queries/chat';
import { messageWritten } from '#functions/src/chat/functions';
import { createTeam } from '#functions/src/chat/teams';
import { putRowsWithoutTriggers } from './bulkRows';
import { addCompany, addEmployee, type Person } from './company';
import { eventually } from './eventually';
import { uploadAs } from './media';
import { database, findRows, refTo, rowOf } from './server';

export * from '#dev/seed/chatBuilders';
export { openDirectChat } from '#functions/src/chat/directChats';
export * from '#functions/src/chat/people';

export async function addColleagues() {
  const company = await addCompany();
  const [ada, ben, cleo, dev] = await Promise.all([
    addEmployee(company, '101', { displayName: 'Ada Okafor' }),
    addEmployee(company, '102', { displayName: 'Ben Whitfield' }),
    addEmployee(company, '103', { displayName: 'Cléo Montgomery-Featherstonehaugh' }),
    addEmployee(company, '104', { displayName: 'Dev Patel' }),
  ]);
  return { company, ada, ben, cleo, dev };
}

export const addTeam = (name: string, [founder, ...others]: Person[], foundedAt?: number) =>
  createTeam(founder, { name, userIds: others.map(({ id }) => id) }, foundedAt);

/** Stores messages that no trigger hears of, so that none has a number yet. */
export const putUnheardMessages = (
  conversation: Conversation,
  messages: Parameters<typeof storedMessage>[1][],
) =>
  putRowsWithoutTriggers(
    messagesOf(placeOf(conversation)),
    messages.map((message) => storedMessage(conversation, message)),
  );

export const mentionOf = ({ id, name }: Conversation): Mention => ({
  type: 'team',
  id,
  handle: handleOf(name!),
});

/** The conversation's row in this person's list. */
export async function inboxEntry(
  { id: userId, companyId }: Pick<Person, 'id' | 'companyId'>,
  { id }: { id: string },
) {
  const [conversation, membership] = await database.getAll(
    refTo(conversationsOf(companyId), id),
    refTo(membershipsOf(companyId), membershipId(id, userId)),
  );
  return membership.exists ? inboxEntryOf(rowOf(conversation), rowOf(membership)) : undefined;
}

/** Waits until the person's row for the conversation shows all of this. */
export const inboxShows = (
  person: Person,
  conversation: { id: string },
  shown: Partial<InboxEntry>,
  timeoutMs?: number,
) =>
  eventually(async () => {
    const entry = await inboxEntry(person, conversation);
    const fields = Object.keys(shown) as (keyof InboxEntry)[];
    return fields.every((field) => entry?.[field] === shown[field]) && entry;
  }, timeoutMs);

/** Oldest first. */
export const storedMessages = async (conversation: Pick<Conversation, 'id' | 'companyId'>) =>
  (await findRows(newestMessages(placeOf(conversation)), 100)).reverse();

export async function shareFile(
  person: Person,
  { companyId, id }: Conversation,
): Promise<SharedFile> {
  const bytes = Buffer.from('Oak, 14 square metres');
  const key = await uploadAs(person, conversationScope(companyId, id), bytes);
  return {
    key,
    name: 'quote.txt',
    mime: 'text/plain',
    sizeBytes: bytes.length,
    width: null,
    height: null,
  };
}

/** Delivers a change to the trigger once more, as Cloud Functions may at any time. */
export function rerunMessageTrigger(
  conversation: Conversation,
  change: { before?: DocumentSnapshot; after?: DocumentSnapshot },
) {
  const absent = { exists: false };
  const data = { before: absent, after: absent, ...change };
  return messageWritten.run({ params: placeOf(conversation), data } as never);
}

/** Sends these a second apart, ending a minute ago, and waits until a search can find them. */
export async function putHistory(conversation: Conversation, sender: Person, texts: string[]) {
  const start = Date.now() - (60 + texts.length) * 1000;
  await putMessages(
    conversation,
    texts.map((text, at) => ({ senderId: sender.id, text, sentAt: start + at * 1000 })),
  );
  await eventually(async () =>
    (await storedMessages(conversation)).every(({ searchKeys }) => searchKeys),
  );
}
