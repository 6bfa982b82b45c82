// ─── Functions test: giving, ticking and taking over tasks ───────────────────

import '../support/environment';

import { placeOf, tasksOf } from '#domain/model/chat';
import { taskWritten } from '#functions/src/chat/functions';
import { performAs } from '../support/api';
import { addColleagues, addTeam, inboxShows, putTask, storedMessages } from '../support/chat';
import { eventually } from '../support/eventually';
import { addPushDevice } from '../support/push';
import { refTo } from '../support/server';

const DENIED = { code: 'permission-denied' };

async function taskForBen() {
  const { ada, ben, cleo, dev } = await addColleagues();
  const [sales, phone] = await Promise.all([
    addTeam('Sales', [ada, ben, cleo]),
    addPushDevice(ben),
  ]);
  const task = await putTask(sales, {
    authorId: ada.id,
    title: 'Send the quote',
    assigneeId: ben.id,
  });
  const stored = refTo(tasksOf(placeOf(sales)), task.id);
  await phone.latestAlert();
  return {
    ada,
    ben,
    cleo,
    dev,
    sales,
    phone,
    stored,
    ids: { conversationId: sales.id, taskId: task.id },
  };
}

test('being given a task brings one line, a badge and an alert that opens it, each time', async () => {
  const { ada, ben, sales, phone, stored, ids } = await taskForBen();
  const data = { before: { exists: false }, after: await stored.get() };
  await taskWritten.run({ params: { ...placeOf(sales), ...ids }, data } as never);

  expect(phone.alerts()).toEqual([
    {
      title: 'Ada Okafor gave you a task',
      body: 'Send the quote',
      target: { opens: 'task', ...ids },
    },
  ]);
  await inboxShows(ben, sales, { unreadCount: 1, preview: 'Ada: Task for Ben – Send the quote' });

  await stored.update({ title: 'Send the new quote' });
  await stored.update({ assigneeId: ada.id });
  await stored.update({ assigneeId: ben.id });
  await eventually(() => phone.alerts().length === 2);
  expect(await storedMessages(sales)).toMatchObject([
    { text: 'Send the quote' },
    { text: 'Send the new quote' },
  ]);
});

test('any member ticks a task, and an outsider cannot', async () => {
  const { cleo, dev, stored, ids } = await taskForBen();
  await expect(performAs(dev, 'setTaskDone', { ...ids, done: true })).rejects.toMatchObject(DENIED);
  await performAs(cleo, 'setTaskDone', { ...ids, done: true });
  expect((await stored.get()).data()).toMatchObject({ done: true });
});

test('once its author has left, members edit, reassign and delete a task', async () => {
  const { ada, ben, cleo, sales, stored, ids } = await taskForBen();
  const phone = await addPushDevice(cleo);
  const edit = {
    ...ids,
    details: { title: 'Post the quote', assigneeId: cleo.id, due: null },
    files: [],
  };
  await expect(performAs(ben, 'editTask', edit)).rejects.toThrow('Only Ada Okafor');
  await expect(performAs(ben, 'deleteTask', ids)).rejects.toMatchObject(DENIED);

  await performAs(ada, 'removeTeamMember', { conversationId: sales.id, userId: ada.id });
  await expect(performAs(ada, 'editTask', edit)).rejects.toMatchObject(DENIED);
  await performAs(ben, 'editTask', edit);
  expect(await phone.latestAlert()).toMatchObject({
    title: 'Ben Whitfield gave you a task',
    body: 'Post the quote',
  });

  await performAs(cleo, 'deleteTask', ids);
  await performAs(cleo, 'deleteTask', ids);
  expect((await stored.get()).exists).toBe(false);
  await inboxShows(cleo, sales, { unreadCount: 0, preview: null });
});
