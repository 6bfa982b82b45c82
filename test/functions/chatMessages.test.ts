// ─── Functions test: pushes and files of messages ────────────────────────────

import '../support/environment';

import { mentionsTyped } from '#domain/chat/mentions';
import { messagesOf, placeOf, tasksOf, type Conversation, type Message } from '#domain/model/chat';
import { USERS } from '#domain/model/user';
import { pendingUploadFor, sweepPendingUploads } from '#functions/src/media/pendingUploads';
import { performAs } from '../support/api';
import {
  addColleagues,
  addTeam,
  mentionOf,
  openDirectChat,
  putMessage,
  putTask,
  rerunMessageTrigger,
  shareFile,
  storedMessages,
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
  const titles = () => phones.map((phone) => phone.alerts().map(({ title }) => title));
  return { ...people, say, titles };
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

  test('an edit alerts those whom it adds, and nobody a second time', async () => {
    const { ada, ben, cleo, dev, say, titles } = await colleaguesWithPhones();
    const sales = await addTeam('Sales', [ada, ben, cleo, dev]);
    const wording = (text: string) => ({ text, mentions: mentionsTyped(text, [], sales) });
    await say(sales, { senderId: ada.id, ...wording('@Ben?') }, 3);

    const [message] = await storedMessages(sales);
    const before = await stored(sales, message).get();
    await before.ref.update({ ...wording('@Ben or @Dev?'), editedAt: Date.now() });
    await rerunMessageTrigger(sales, { before, after: await before.ref.get() });
    await eventually(() => titles().flat().length > 3);

    const [plain, mention] = ['Ada Okafor in Sales', 'Ada Okafor mentioned you in Sales'];
    expect(titles()).toEqual([[], [mention], [plain], [plain, mention]]);
  });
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

  test('a task that lands after its message was deleted keeps the file, until it goes too', async () => {
    const { ada } = await addColleagues();
    const sales = await addTeam('Sales', [ada]);
    const file = await shareFile(ada, sales);
    const message = await putMessage(sales, { senderId: ada.id, text: '', files: [file] });
    async function passGracePeriod() {
      await eventually(async () => (await pendingUploadFor(file.key).get()).exists);
      await pendingUploadFor(file.key).update({ uploadedAt: 0 });
      await sweepPendingUploads();
    }
    await passGracePeriod();

    await stored(sales, message).delete();
    await eventually(async () => (await pendingUploadFor(file.key).get()).exists);
    const task = await putTask(sales, { authorId: ada.id, title: 'Check it', files: [file] });
    await passGracePeriod();
    expect(await downloadAs(ada, file.key)).toHaveLength(file.sizeBytes);

    await refTo(tasksOf(placeOf(sales)), task.id).delete();
    await passGracePeriod();
    await expect(downloadAs(ada, file.key)).rejects.toThrow('404');
  });
});
