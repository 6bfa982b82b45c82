// ─── Browser test: a team's tasks ────────────────────────────────────────────

import { placeOf } from '#domain/model/chat';
import { tasksOpenFirst } from '#domain/queries/chat';
import { setAirplaneMode } from '../support/airplaneMode';
import { button, expect, field, inspect, test, text } from '../support/app';
import {
  addColleagues,
  addTeam,
  putMessage,
  putTask,
  removeFromConversations,
} from '../support/chat';
import {
  attach,
  confirm,
  expectVideoToPlay,
  holdMessage,
  killAndReopen,
  someVideo,
  storedOnDevice,
} from '../support/chatScreen';
import { findRows } from '../support/server';

test('a task made from a message carries a video, and a colleague ticks it off', async ({
  openApp,
}) => {
  const { ada, ben, cleo } = await addColleagues();
  const sales = await addTeam('Sales', [ada, ben, cleo]);
  const mentions = [{ type: 'user' as const, id: cleo.id, handle: 'cleo' }];
  await putMessage(sales, { senderId: ben.id, text: '@Cléo please measure\nthe lounge', mentions });
  await putTask(sales, {
    authorId: ben.id,
    title: 'Chase the deposit',
    assigneeId: ada.id,
    due: '2020-03-02',
  });
  const page = await openApp(ada, `/chat/${sales.id}`);

  await holdMessage(page, 'please measure');
  await button(page, 'Create task').click();
  await expect(field(page, 'Title')).toHaveValue('@Cléo please measure the lounge');
  await expect(button(page, `Assignee: ${cleo.displayName}`)).toBeVisible();
  await field(page, 'Due date').fill('2040-06-01');
  await attach(page, 'Photos and videos', await someVideo(page));
  await inspect(page, 'task-editor');
  await button(page, 'Add task').click();

  const cleos = await openApp(cleo, `/chat/${sales.id}`);
  const line = button(cleos, /Ada Okafor gave you a task.*please measure/);
  await expect(line).toBeVisible();
  await inspect(cleos, 'task-line');
  await line.click();
  await expect(text(cleos, '1 Jun 2040')).toBeVisible();
  await expect(button(cleos, 'Mark as done')).toBeVisible();
  await expect(button(cleos, /Edit task|Delete task/)).toHaveCount(0);
  await inspect(cleos, 'task');
  await button(cleos, 'Mark as done').click();
  await button(cleos, 'Play Site tour.mp4').click();
  await expectVideoToPlay(cleos);

  await button(page, 'Tasks').click();
  await expect(page.getByRole('checkbox', { name: 'please measure' })).toBeChecked();
  await expect(button(page, /Chase the deposit.*overdue/)).toBeVisible();
  await inspect(page, 'tasks');

  await button(page, /please measure/).click();
  await button(page, 'Edit task').click();
  await field(page, 'Title').fill('Measure the lounge and the bar');
  await button(page, 'Save').click();
  await button(cleos, 'Back').click();
  await expect(text(cleos, 'Measure the lounge and the bar')).toBeVisible();
  await expect(button(cleos, 'Reopen')).toBeVisible();

  await button(page, 'Delete task').click();
  await confirm(page, 'Delete');
  await expect(text(cleos, 'This task was deleted')).toBeVisible();
});

test('tasks added and ticked offline outlive a restart, and a leaver’s task can be edited', async ({
  openApp,
}) => {
  const { ada, ben } = await addColleagues();
  const sales = await addTeam('Sales', [ada, ben]);
  await putTask(sales, { authorId: ben.id, title: 'Book the van' });
  await removeFromConversations(ben);
  const path = `/chat/${sales.id}/tasks`;
  const first = await openApp(ada, path);
  await expect.poll(() => storedOnDevice(first)).toContain('Book the van');

  await setAirplaneMode(first.context(), true);
  await first.getByRole('checkbox', { name: 'Book the van' }).click();
  await button(first, 'New task').click();
  await button(first, 'Add task').click();
  await expect(text(first, 'Enter a title.')).toBeVisible();
  await field(first, 'Title').fill('Order the oak');
  await button(first, 'Add task').click();
  await expect(text(first, 'Queued')).toBeVisible();

  const page = await killAndReopen(first, path);
  await expect(button(page, /Order the oak.*Queued/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Book the van' })).toBeChecked();
  await button(page, /Book the van/).click();
  await button(page, 'Edit task').click();
  await field(page, 'Title').fill('Book two vans');
  await button(page, 'Save').click();

  await setAirplaneMode(page.context(), false);
  await expect
    .poll(() => findRows(tasksOpenFirst(placeOf(sales)), 5))
    .toMatchObject([
      { title: 'Order the oak', done: false },
      { title: 'Book two vans', done: true },
    ]);
});
