// ─── Test support: what the server spends on one message to a team ───────────

import './environment';

import { randomUUID } from 'node:crypto';

import { messagesOf, placeOf } from '#domain/model/chat';
import type { User } from '#domain/model/user';
import { admit } from '#functions/src/chat/membership';
import {
  addColleagues,
  addTeam,
  inboxEntry,
  putUnheardMessages,
  rerunMessageTrigger,
} from './chat';
import { firestoreTraffic } from './firestoreTraffic';
import { addPushDevice } from './push';
import { database, refTo } from './server';

/** Everyone has a phone. Both runs of the trigger count: for the message, and for its number. */
export async function costOfAMessage(teamSize: number) {
  const { ada } = await addColleagues();
  const others = Array.from(
    { length: teamSize - 1 },
    () => ({ id: randomUUID(), displayName: 'Fitter' }) as User,
  );
  const founded = await addTeam('Everyone', [ada]);
  const team = await database.runTransaction(async (transaction) =>
    admit(transaction, founded, others, Date.now()),
  );
  const phones = await Promise.all(others.map((person) => addPushDevice(person)));

  await putUnheardMessages(team, [{ id: 'news', senderId: ada.id, text: 'The oak has come.' }]);
  const stored = refTo(messagesOf(placeOf(team)), 'news');
  const created = await stored.get();
  const first = await firestoreTraffic(() => rerunMessageTrigger(team, { after: created }));
  const numbered = { before: created, after: await stored.get() };
  const second = await firestoreTraffic(() => rerunMessageTrigger(team, numbered));

  return {
    reads: first.reads + second.reads,
    writes: first.writes + second.writes,
    alerted: phones.filter((phone) => phone.alerts().length === 1).length,
    unreadCount: (await inboxEntry({ ...others[0], companyId: team.companyId }, team))?.unreadCount,
  };
}
