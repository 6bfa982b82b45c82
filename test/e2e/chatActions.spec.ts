// ─── Browser test: replies, reactions, forwards, voice notes and My tasks ────

import { putSharedFile, loungePicture } from '#dev/seed/chatFiles';
import { setAirplaneMode } from '../support/airplaneMode';
import { button, expect, inspect, test, text } from '../support/app';
import { addColleagues, addTeam, putMessage, putTask, storedMessages } from '../support/chat';
import { bubble, bubbles, CHAT_LIST, confirm, holdMessage, say } from '../support/chatScreen';
import { wheelUntil } from '../support/wheel';

test('a reaction, a reply and a forward made offline all arrive, and the photos can be browsed', async ({
  openApp,
}) => {
  const { ada, ben, cleo } = await addColleagues();
  const sales = await addTeam('Sales', [ada, ben]);
  const fitting = await addTeam('Fitting', [ada, cleo]);
  const picture = await loungePicture();
  const files = await Promise.all(
    ['Bar.png', 'Hall.png', 'Snug.png'].map((name) =>
      putSharedFile(sales, ada.id, { ...picture, name }),
    ),
  );
  await putMessage(sales, { senderId: ada.id, text: 'Three rooms', files });
  const page = await openApp(ada, `/chat/${sales.id}`);
  await expect(button(page, 'View Snug.png')).toBeVisible();

  await setAirplaneMode(page.context(), true);
  await holdMessage(page, 'Three rooms');
  await inspect(page, 'chat-action-bar');
  await button(page, 'React with 👍').click();
  await expect(button(page, 'Reactions: 👍 1')).toBeVisible();
  await holdMessage(page, 'Three rooms');
  await button(page, 'Forward').click();
  await page.getByRole('checkbox', { name: /Fitting/ }).click();
  await inspect(page, 'chat-forward');
  await button(page, 'Forward to 1 chat').click();
  await holdMessage(page, 'Three rooms');
  await button(page, 'Reply').click();
  await inspect(page, 'chat-replying');
  await say(page, 'The snug is best');
  await expect(bubble(page, 'The snug is best')).toContainText(/Three rooms.*Queued/);

  await setAirplaneMode(page.context(), false);
  await expect
    .poll(() => storedMessages(sales))
    .toMatchObject([{ reactions: { [ada.id]: '👍' } }, { quote: { gist: 'Three rooms' } }]);
  await button(page, /^Show the original/).click();
  await button(page, 'View Bar.png').click({ delay: 700 });
  await button(page, 'Delete').click();
  await confirm(page, 'Delete');
  await expect(bubbles(page)).toHaveText([/^The original message was deleted/]);

  const cleos = await openApp(cleo, `/chat/${fitting.id}`);
  await expect(bubble(cleos, 'Three rooms')).toContainText('Forwarded');
  await inspect(cleos, 'chat-grid');
  await button(cleos, 'Details').click();
  await button(cleos, /^Photos and files/).click();
  await expect(cleos.getByRole('tab', { name: 'Files' })).toBeVisible();
  await inspect(cleos, 'chat-gallery');
  await button(cleos, 'View Hall.png').click();
  await expect(text(cleos, '2 of 3')).toBeVisible();
  await expect(cleos.locator('img[alt="Hall.png"]')).toHaveJSProperty('naturalWidth', 1200);
  await inspect(cleos, 'chat-viewer');
  await cleos.mouse.move(200, 300);
  await wheelUntil(cleos, { x: 400, timeout: 20_000 }, () =>
    expect(text(cleos, '3 of 3')).toBeVisible({ timeout: 2000 }),
  );
  await button(cleos, 'Previous').click();
  await expect(text(cleos, '2 of 3')).toBeVisible();
});

test('voice notes are held or keyed, cancelled by sliding away, wait offline, and play one at a time', async ({
  openApp,
}) => {
  const { ada, ben } = await addColleagues();
  const sales = await addTeam('Sales', [ada, ben]);
  const page = await openApp(ada, `/chat/${sales.id}`);
  const microphone = button(page, 'Record a voice note');
  const recorded = (length: RegExp) => expect(page.getByRole('timer')).toHaveText(length);

  await microphone.hover();
  await page.mouse.down();
  await expect(text(page, /Slide away to cancel/)).toBeVisible();
  await page.mouse.move(100, 500, { steps: 3 });
  await expect(text(page, 'Let go to cancel')).toBeVisible();
  await page.mouse.up();

  await setAirplaneMode(page.context(), true);
  await microphone.hover();
  await page.mouse.down();
  await recorded(/0:0[3-9]/);
  await page.mouse.up();
  await expect(bubbles(page)).toHaveText([/Voice note.*Queued/]);
  await setAirplaneMode(page.context(), false);

  await microphone.press('Enter');
  await recorded(/0:0[3-9]/);
  await inspect(page, 'chat-recording');
  await button(page, 'Send voice note').press('Enter');
  await expect(button(page, 'Play voice note')).toHaveCount(2);
  await inspect(page, 'chat-voice-notes');

  const [first, second] = await bubbles(page).getByRole('button').all();
  await first.click();
  await expect(first).toHaveAccessibleName('Pause voice note');
  await second.click();
  await expect(second).toHaveAccessibleName('Pause voice note');
  expect(await first.getAttribute('aria-label')).toBe('Play voice note');
});

test('My tasks gathers what is open in every team, and a tick made offline lands', async ({
  openApp,
}) => {
  const { ada, ben } = await addColleagues();
  const sales = await addTeam('Sales', [ada, ben]);
  const fitting = await addTeam('Fitting', [ada, ben]);
  const bens = { authorId: ben.id, assigneeId: ben.id };
  await putTask(sales, { ...bens, title: 'Send the quote', due: '2031-02-01' });
  await putTask(sales, { ...bens, title: 'Order samples', done: true });
  await putTask(fitting, { ...bens, title: 'Book the van' });
  await putTask(fitting, { authorId: ada.id, assigneeId: ada.id, title: 'Measure up' });
  const page = await openApp(ben, CHAT_LIST);
  const tasks = page.getByRole('checkbox');

  await button(page, 'My tasks').click();
  await expect(tasks).toHaveCount(2);
  await setAirplaneMode(page.context(), true);
  await page.getByRole('checkbox', { name: 'Book the van' }).click();
  await expect(text(page, 'Queued')).toBeVisible();
  await inspect(page, 'my-tasks');

  await setAirplaneMode(page.context(), false);
  await expect(text(page, 'Queued')).toBeHidden();
  await button(page, 'Back').click();
  await inspect(page, 'chat-shortcuts');
  await button(page, 'My tasks').click();
  await expect(tasks).toHaveCount(1);
  await expect(tasks).toHaveAccessibleName('Send the quote');
});
