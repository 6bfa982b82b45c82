// ─── Functions test: message numbers and unread counts ───────────────────────

import '../support/environment';

import fc from 'fast-check';

import {
  conversationsOf,
  membershipId,
  membershipsOf,
  messagesOf,
  placeOf,
} from '#domain/model/chat';
import { FORMATS } from '#domain/storedFormat';
import { applyReadMark } from '#functions/src/chat/readMarks';
import { migrateCompany } from '#functions/src/migrations/migrate';
import {
  addColleagues,
  addTeam,
  inboxEntry,
  inboxShows,
  putMessage,
  putReadMark,
  putUnheardMessages,
  rerunMessageTrigger,
  storedMessages,
} from '../support/chat';
import { costOfAMessage } from '../support/chatCost';
import { refTo } from '../support/server';

const FOUNDED_AT = Date.UTC(2026, 0, 5);

async function salesTeam() {
  const { company, ada, ben, cleo } = await addColleagues();
  const members = [ada, ben, cleo];
  const sales = await addTeam('Sales', members, FOUNDED_AT);
  const stored = (id: string) => refTo(messagesOf(placeOf(sales)), id);
  const counts = () =>
    Promise.all(members.map(async (who) => (await inboxEntry(who, sales))?.unreadCount));
  return { company, ada, ben, cleo, members, sales, stored, counts };
}

test('counts stay true through a burst, reads, edits, deletes and late triggers', async () => {
  const { ada, ben, cleo, sales, stored, counts } = await salesTeam();
  const senders = [ada, ada, ben, ada, ben, ada, ada, ada];
  await Promise.all(senders.map(({ id }) => putMessage(sales, { senderId: id, text: 'Hello' })));
  const seen = await putMessage(sales, { senderId: ada.id, text: 'Seen' });
  const edited = await putMessage(sales, { senderId: ada.id, text: 'Tpyo' });
  const deleted = await putMessage(sales, { senderId: ada.id, text: 'Regretted' });
  await inboxShows(cleo, sales, { unreadCount: 11 });
  await inboxShows(ada, sales, { preview: 'You: Regretted' });
  expect(await counts()).toEqual([2, 9, 11]);

  const creation = { after: await stored(deleted.id).get() };
  await putReadMark(sales, cleo.id, seen.sentAt);
  await stored(edited.id).update({ text: 'Typo', editedAt: Date.now() });
  await stored(deleted.id).delete();
  await inboxShows(cleo, sales, { unreadCount: 1, preview: 'Ada: Typo' });

  const deletion = { before: creation.after };
  await Promise.all(
    [deletion, creation, deletion, creation].map((change) => rerunMessageTrigger(sales, change)),
  );
  expect(await counts()).toEqual([2, 8, 1]);
});

test('triggers that race, repeat and run in any order give each message one number', async () => {
  const tenOf = <Value>(value: fc.Arbitrary<Value>) =>
    fc.array(value, { minLength: 10, maxLength: 10 });
  const marks = fc.tuple(fc.nat(10), fc.nat(10), fc.nat(10));

  for (const [senders, readUpTo, order] of fc.sample(
    fc.tuple(tenOf(fc.nat(2)), marks, tenOf(fc.nat(9))),
    3,
  )) {
    const { members, sales, stored, counts } = await salesTeam();
    const messages = senders.map((who, index) => ({
      id: `m${index}`,
      senderId: members[who].id,
      text: 'Hello',
      sentAt: FOUNDED_AT + index + 1,
    }));
    // Some are committed only after later ones have been numbered and read.
    const late = messages.filter((_, index) => order[index] < 2);
    const prompt = messages.filter((message) => !late.includes(message));
    const trigger = async ({ id }: { id: string }) =>
      rerunMessageTrigger(sales, { after: await stored(id).get() });

    await putUnheardMessages(sales, prompt);
    await Promise.all([
      ...[...prompt.toReversed(), ...prompt].map(trigger),
      ...members.map(({ id }, who) =>
        applyReadMark(placeOf(sales), { id, readAt: FOUNDED_AT + readUpTo[who] }),
      ),
    ]);
    await Promise.all(late.map(async (message) => trigger(await putMessage(sales, message))));

    const numbers = (await storedMessages(sales)).map(({ number }) => number!);
    expect(numbers.sort((a, b) => a - b)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
    expect(await counts()).toEqual(
      readUpTo.map((read, who) => senders.slice(read).filter((sender) => sender !== who).length),
    );
  }
});

test('a conversation that the first release stored keeps its counts, preview and muting', async () => {
  const { company, ada, ben, members, sales, counts } = await salesTeam();
  const { activeAt: _added, ...released } = sales;
  await refTo(conversationsOf(company.id), sales.id).set(released);
  const entries = members.map(({ id }) =>
    refTo(membershipsOf(company.id), membershipId(sales.id, id)),
  );
  for (const [who, read] of [0, 2, 1].entries()) {
    const kept = {
      id: entries[who].id,
      userId: members[who].id,
      conversationId: sales.id,
      muted: who === 1,
    };
    const copied = { preview: 'Ada: Note 5', activeAt: FOUNDED_AT + 5 };
    await entries[who].set({ ...kept, ...copied, readAt: FOUNDED_AT + read });
  }
  await putUnheardMessages(
    sales,
    [ada, ben, ada, ben, ada].map(({ id }, index) => ({
      senderId: id,
      text: `Note ${index + 1}`,
      sentAt: FOUNDED_AT + index + 1,
    })),
  );

  await migrateCompany(company, FORMATS.messageNumbers - 1);
  await migrateCompany(company, FORMATS.messageNumbers - 1);

  expect(await counts()).toEqual([2, 2, 4]);
  expect(await inboxEntry(ben, sales)).toMatchObject({
    muted: true,
    preview: 'Ada: Note 5',
    activeAt: FOUNDED_AT + 5,
  });
  expect((await entries[1].get()).data()).not.toHaveProperty('preview');
});

test('a message to 250 people costs the server five writes, and about a read for each phone', async () => {
  const cost = await costOfAMessage(250);
  expect(cost).toMatchObject({ writes: 5, alerted: 249, unreadCount: 1 });
  expect(cost.reads).toBeLessThan(298);
});
