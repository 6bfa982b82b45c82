// ─── Functions test: pushes, unread counts and files of messages ─────────────

import { messagesOf, placeOf, tasksOf, type Conversation, type Message } from '#domain/model/chat';
import { USERS } from '#domain/model/user';
import { performAs } from '../support/api';
import {
  addColleagues,
  addTeam,
  inboxEntry,
  inboxShows,
  mentionOf,
  openDirectChat,
  putMessage,
  putReadMark,
  putTask,
  rerunMessageTrigger,
  shareFile,
} from '../support/chat';
import { eventually } from '../support/eventually';
import { downloadAs } from '../support/media';
import { addPushDevice } from '../support/push';
import { refTo } from '../support/server';

const stored = (conversation: Conversation, { id }: Message) =>
  refTo(messagesOf(placeOf(conversation)), id);

async function colleaguesWithPhones() {
  const { company: _company, ...people } = await addColleagues();
  const phones = await Promise.all(Object.values(people).map((person) => addPushDevice(person)));

  /** Runs the trigger a second time beside the real one, and gives the titles that each got. */
  async function say(
    conversation: Conversation,
    details: Parameters<typeof putMessage>[1],
    pushes: number,
  ) {
    const message = await putMessage(conversation, details);
    await rerunMessageTrigger(conversation, { after: await stored(conversation, message).get() });
    await eventually(() => phones.flatMap((phone) => phone.alerts()).length >= pushes);
    const [ada, ben, cleo, dev] = phones.map((phone) => phone.alerts());
    return { ada, ben, cleo, dev };
  }
  return { ...people, say };
}

describe('pushes', () => {
  test('a team mention by a member reaches the whole team, and shows outsiders nothing', async () => {
    const { ada, ben, cleo, dev, say } = await colleaguesWithPhones();
    const sales = await addTeam('Sales', [ada, ben, cleo]);
    const merger = await addTeam('Merger', [ada, ben, dev]);
    const text = 'Keep this from #sales';

    const got = await say(merger, { senderId: ada.id, text, mentions: [mentionOf(sales)] }, 3);

    const target = { opens: 'conversation', conversationId: merger.id };
    expect(got).toEqual({
      ada: [],
      ben: [{ title: 'Ada Okafor mentioned #sales in Merger', body: text, target }],
      cleo: [
        {
          title: 'Ada Okafor mentioned #sales',
          body: 'Tap to message them.',
          target: { opens: 'directChat', userId: ada.id },
        },
      ],
      dev: [{ title: 'Ada Okafor in Merger', body: text, target }],
    });
  });

  test('from outside the team, it reaches only the members who are in the conversation', async () => {
    const { ada, ben, cleo, say } = await colleaguesWithPhones();
    const sales = await addTeam('Sales', [ben, cleo]);
    const chat = await openDirectChat(ada, ben.id);

    const got = await say(
      chat,
      { senderId: ada.id, text: '#sales', mentions: [mentionOf(sales)] },
      1,
    );

    expect(got).toMatchObject({
      ben: [{ title: 'Ada Okafor mentioned #sales' }],
      cleo: [],
      dev: [],
    });
  });

  test('muting stops all but a mention, and a mention that the text lacks is none', async () => {
    const { ada, ben, cleo, dev, say } = await colleaguesWithPhones();
    const sales = await addTeam('Sales', [ada, ben, cleo, dev]);
    for (const person of [ben, cleo]) {
      await performAs(person, 'muteConversation', { conversationId: sales.id, muted: true });
    }
    await refTo(USERS, dev.id).update({ 'preferences.mutedNotifications': ['mention'] });
    const mentions = Object.entries({ ben, cleo, dev }).map(([handle, { id }]) => ({
      type: 'user' as const,
      id,
      handle,
    }));

    const got = await say(sales, { senderId: ada.id, text: '@Ben, @Dev?', mentions }, 2);

    expect(got).toMatchObject({
      ben: [{ title: 'Ada Okafor mentioned you in Sales' }],
      cleo: [],
      dev: [{ title: 'Ada Okafor in Sales' }],
    });
  });
});

test('unread counts stay true through a burst, reads, edits, deletes and late triggers', async () => {
  const { ada, ben, cleo } = await addColleagues();
  const sales = await addTeam('Sales', [ada, ben, cleo]);
  const senders = [ada, ada, ben, ada, ben, ada, ada, ada];
  await Promise.all(senders.map(({ id }) => putMessage(sales, { senderId: id, text: 'Hello' })));
  const seen = await putMessage(sales, { senderId: ada.id, text: 'Seen' });
  const edited = await putMessage(sales, { senderId: ada.id, text: 'Tpyo' });
  const deleted = await putMessage(sales, { senderId: ada.id, text: 'Regretted' });
  await inboxShows(ada, sales, { unreadCount: 2, preview: 'You: Regretted' });
  await inboxShows(ben, sales, { unreadCount: 9 });
  await inboxShows(cleo, sales, { unreadCount: 11 });

  const creation = { after: await stored(sales, deleted).get() };
  await putReadMark(sales, cleo.id, seen.sentAt);
  await stored(sales, edited).update({ text: 'Typo' });
  await stored(sales, deleted).delete();
  const settled = { unreadCount: 1, preview: 'Ada: Typo' };
  await inboxShows(cleo, sales, settled);

  const deletion = { before: creation.after };
  await Promise.all(
    [deletion, creation, deletion, creation].map((change) => rerunMessageTrigger(sales, change)),
  );
  expect(await inboxEntry(cleo, sales)).toMatchObject(settled);
  expect(await inboxEntry(ben, sales)).toMatchObject({ unreadCount: 8 });
});

describe('files', () => {
  test('someone removed from a team can no longer fetch its files', async () => {
    const { ada, ben } = await addColleagues();
    const sales = await addTeam('Sales', [ada, ben]);
    const file = await shareFile(ben, sales);
    expect(await downloadAs(ben, file.key)).toHaveLength(file.sizeBytes);

    await performAs(ada, 'removeTeamMember', { conversationId: sales.id, userId: ben.id });
    await expect(downloadAs(ben, file.key)).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test('naming another conversation’s key neither opens nor removes the file', async () => {
    const { ada, ben } = await addColleagues();
    const [hers, his] = await Promise.all([addTeam('Board', [ada]), addTeam('Sales', [ben])]);
    const file = await shareFile(ada, hers);
    const message = await putMessage(his, { senderId: ben.id, text: '', files: [file] });
    await expect(downloadAs(ben, file.key)).rejects.toMatchObject({ code: 'permission-denied' });

    const before = await stored(his, message).get();
    await stored(his, message).delete();
    await rerunMessageTrigger(his, { before });
    expect(await downloadAs(ada, file.key)).toHaveLength(file.sizeBytes);
  });

  test('a file is removed once no message or task shows it', async () => {
    const { ada } = await addColleagues();
    const sales = await addTeam('Sales', [ada]);
    const file = await shareFile(ada, sales);
    const message = await putMessage(sales, { senderId: ada.id, text: '', files: [file] });
    const task = await putTask(sales, { authorId: ada.id, title: 'Check it', files: [file] });

    const before = await stored(sales, message).get();
    await stored(sales, message).delete();
    await rerunMessageTrigger(sales, { before });
    expect(await downloadAs(ada, file.key)).toHaveLength(file.sizeBytes);

    await refTo(tasksOf(placeOf(sales)), task.id).delete();
    await eventually(() =>
      downloadAs(ada, file.key).then(
        () => false,
        ({ message }) => message.includes('404'),
      ),
    );
  });
});
