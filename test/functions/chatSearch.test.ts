// ─── Functions test: searching one's conversations ───────────────────────────

import { FieldValue } from 'firebase-admin/firestore';

import { messagesOf, placeOf, type Conversation } from '#domain/model/chat';
import { searchMessages } from '#functions/src/chat/search';
import { performAs } from '../support/api';
import { addColleagues, addTeam, putHistory, putMessage } from '../support/chat';
import type { Person } from '../support/company';
import { eventually } from '../support/eventually';
import { firestoreTraffic } from '../support/firestoreTraffic';
import { refTo } from '../support/server';

// In this process each team stands for a batch of 30: the emulator scans all messages for each id.
jest.mock('#domain/collection', () => ({
  ...jest.requireActual('#domain/collection'),
  MOST_VALUES_IN_A_FILTER: 1,
}));

const searchOf = (words: string, teams: Conversation[], before: number | null = null) => ({
  words,
  conversationIds: teams.map(({ id }) => id),
  before,
});

async function textsFound(person: Person, words: string, teams: Conversation[]) {
  const { found } = await performAs(person, 'searchMessages', searchOf(words, teams));
  return found.map(({ text }) => text);
}

test('it follows a message as it is sent, edited and deleted', async () => {
  const { ada, ben } = await addColleagues();
  const team = await addTeam('Sales', [ada, ben]);
  const finds = async (words: string) => (await textsFound(ben, words, [team])).length > 0;
  const { id } = await putMessage(team, { senderId: ada.id, text: 'The café wants oak' });
  await eventually(() => finds('CAFE oak'));

  const stored = refTo(messagesOf(placeOf(team)), id);
  await stored.update({ text: 'The café wants walnut', editedAt: FieldValue.serverTimestamp() });
  expect(await finds('oak')).toBe(false);
  await eventually(() => finds('walnut'));

  await stored.delete();
  expect(await finds('walnut')).toBe(false);
});

test('it gives no sign of what is in a team that the searcher is not in, or has left', async () => {
  const { ada, ben, cleo } = await addColleagues();
  const teams = [await addTeam('Merger', [ada, ben]), await addTeam('Sales', [ada, ben, cleo])];
  await putHistory(teams[0], ada, ['The price is secret']);
  await putHistory(teams[1], ada, ['The price list']);
  expect(await textsFound(ben, 'price', teams)).toHaveLength(2);
  expect(await textsFound(cleo, 'price', teams)).toEqual(['The price list']);

  await performAs(ben, 'removeTeamMember', { conversationId: teams[0].id, userId: ben.id });
  expect(await performAs(ben, 'searchMessages', searchOf('secret price', [teams[0]]))).toEqual({
    found: [],
    before: null,
  });
});

test('across batches of teams, pages of at most 60 reads give every match, newest first', async () => {
  const { ada } = await addColleagues();
  const teams = [await addTeam('Sales', [ada]), await addTeam('Fitting', [ada])];
  const orders = (from: number) => Array.from({ length: 20 }, (_, at) => `Delivery ${from + at}`);
  await putHistory(teams[0], ada, ['Delivery of oak', ...orders(100)]);
  await putHistory(teams[1], ada, orders(200));

  const seen = new Map<string, number>();
  let before: number | null = null;
  do {
    const { result, reads } = await firestoreTraffic(() =>
      searchMessages(searchOf('delivery', teams, before), ada),
    );
    expect(reads).toBeLessThan(60);
    for (const { text, sentAt } of result.found) seen.set(text, sentAt);
    before = result.before;
  } while (before);
  expect(seen.size).toBe(41);
  expect([...seen.values()]).toEqual([...seen.values()].sort((a, b) => b - a));

  // By its rarer word, the oldest is found on the first page.
  expect(await textsFound(ada, 'delivery oak', teams)).toEqual(['Delivery of oak']);
});

test('even with ten batches full of matches, a search reads under 60 documents', async () => {
  const { ada } = await addColleagues();
  const teams = await Promise.all([...'ABCDEFGHIJ'].map((name) => addTeam(name, [ada])));
  for (const team of teams) await putHistory(team, ada, Array(4).fill('Oak is ready'));

  const { result, reads } = await firestoreTraffic(() =>
    searchMessages(searchOf('oak is ready', teams), ada),
  );
  expect(result.found.length).toBeGreaterThan(0);
  expect(reads).toBeLessThan(60);
});
