// ─── Browser test: nothing typed is lost ─────────────────────────────────────

import { directChatId } from '#domain/chat/conversations';
import { setAirplaneMode } from '../support/airplaneMode';
import { performAs } from '../support/api';
import { button, expect, field, inspect, test, text } from '../support/app';
import {
  addColleagues,
  addTeam,
  inboxShows,
  mentionOf,
  putMessage,
  putTask,
  storedMessages,
} from '../support/chat';
import {
  attach,
  bubble,
  bubbles,
  CHAT_LIST,
  holdMessage,
  killAndReopen,
  NOT_SENT,
  say,
  somePhoto,
  storedOnDevice,
  ticks,
} from '../support/chatScreen';
import { downloadAs } from '../support/media';
import { addPushDevice } from '../support/push';

test('acceptance 12: a message sent in airplane mode shows as queued, and arrives on reconnecting', async ({
  openApp,
}) => {
  const { ada, ben } = await addColleagues();
  const [adas, bens] = await Promise.all([
    openApp(ada, `/chat-with/${ben.id}`),
    openApp(ben, `/chat/${directChatId(ada.id, ben.id)}`),
  ]);
  await expect(text(adas, 'Say hello')).toBeVisible();

  await setAirplaneMode(adas.context(), true);
  await expect(text(adas, 'Offline')).toBeVisible();
  await say(adas, 'Landing at six');
  await expect(bubble(adas, 'Landing at six')).toContainText('Queued');
  await expect(text(bens, 'Say hello')).toBeVisible();

  await setAirplaneMode(adas.context(), false);
  await expect(bubbles(bens)).toHaveText([/Landing at six/]);
  await expect(ticks(adas, 'Landing at six', 'Read')).toBeVisible();
});

test('acceptance 12: queued messages, an edit and a photo outlive a restart offline, and go once, in order', async ({
  openApp,
}) => {
  const { ada, ben } = await addColleagues();
  const sales = await addTeam('Sales', [ada, ben]);
  await putMessage(sales, { senderId: ben.id, text: 'How does it look?' });
  const photo = await somePhoto();
  const first = await openApp(ada, CHAT_LIST);
  await button(first, /Sales/).click();
  await expect.poll(() => storedOnDevice(first)).toContain('attachmentKeys');

  await setAirplaneMode(first.context(), true);
  await say(first, 'One momnet');
  await attach(first, 'Photos and videos', photo);
  await say(first, 'Like this');
  await say(first, 'Do they approve?');
  await field(first, 'Message').fill('A draft');
  await holdMessage(first, 'momnet');
  await button(first, 'Edit').click();
  await field(first, 'Message').fill('One moment, #sales');
  await button(first, 'Save').click();
  await expect(field(first, 'Message')).toHaveValue('A draft');

  const page = await killAndReopen(first, CHAT_LIST);
  await expect(text(page, 'Offline')).toBeVisible();
  await button(page, /Sales.*Queued, Do they approve/).click();
  await expect(bubble(page, 'How does it look?')).toBeVisible();
  await expect(bubble(page, 'Queued')).toHaveCount(3);
  await inspect(page, 'chat-queued');

  await setAirplaneMode(page.context(), false);
  await expect(ticks(page, 'Do they approve?', 'Sent')).toBeVisible();
  await expect(page.getByRole('link', { name: '#sales' })).toBeVisible();
  const [, ...sent] = await storedMessages(sales);
  expect(sent.map((message) => message.text)).toEqual([
    'One moment, #sales',
    'Like this',
    'Do they approve?',
  ]);
  expect(photo.buffer.equals(await downloadAs(ben, sent[1].attachmentKeys[0]))).toBe(true);
  await inboxShows(ben, sales, { unreadCount: 3 });
});

test('a lost acknowledgement and a retry give one message, one push and a right badge', async ({
  openApp,
}) => {
  const { ada, ben } = await addColleagues();
  const [sales, phone] = await Promise.all([addTeam('Sales', [ada, ben]), addPushDevice(ben)]);
  const first = await openApp(ada, `/chat/${sales.id}`);
  await expect(text(first, 'Say hello')).toBeVisible();

  // The device never records the answer, as if the app had died just before it came.
  await first.evaluate(() => {
    const { removeItem } = Storage.prototype;
    Storage.prototype.removeItem = function (key) {
      if (!key.includes(':queue:')) removeItem.call(this, key);
    };
  });
  await say(first, 'Exactly once');
  await phone.latestAlert();
  await inboxShows(ben, sales, { unreadCount: 1 });
  const delivered = await storedMessages(sales);
  expect(await storedOnDevice(first)).toContain(':queue:');

  const page = await killAndReopen(first, `/chat/${sales.id}`);
  await expect(ticks(page, 'Exactly once', 'Sent')).toBeVisible();
  expect(await storedOnDevice(page)).not.toContain(':queue:');
  expect(await storedMessages(sales)).toEqual(delivered);
  await inboxShows(ben, sales, { unreadCount: 1 });
  expect(phone.alerts()).toHaveLength(1);
});

test('a refused write is kept for a retry, and the team’s messages leave the device', async ({
  openApp,
}) => {
  const { ada, ben } = await addColleagues();
  const sales = await addTeam('Sales', [ben, ada]);
  const conversationId = sales.id;
  await putMessage(sales, { senderId: ben.id, text: 'Margins are confidential' });
  const page = await openApp(ada, `/chat/${conversationId}`);
  await expect(bubble(page, 'Margins')).toBeVisible();

  await setAirplaneMode(page.context(), true);
  await say(page, 'My notes from the visit');
  await field(page, 'Message').fill('And one more thing');
  await performAs(ben, 'removeTeamMember', { conversationId, userId: ada.id });
  await setAirplaneMode(page.context(), false);

  await expect(text(page, 'You’re not in this team')).toBeVisible();
  await expect(button(page, NOT_SENT)).toBeVisible();
  await expect(text(page, 'And one more thing')).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).not.toContain('Margins');
  await inspect(page, 'chat-removed');

  await performAs(ben, 'addTeamMembers', { conversationId, userIds: [ada.id] });
  await expect(bubble(page, 'Margins')).toBeVisible();
  await button(page, NOT_SENT).click();
  await expect(ticks(page, 'My notes from the visit', 'Sent')).toBeVisible();
});

test('offline, a former team is closed, and a chat says what it lacks', async ({ openApp }) => {
  const { ada, ben, cleo } = await addColleagues();
  const [board, sales] = [await addTeam('Board', [ben, ada]), await addTeam('Sales', [ben, ada])];
  await addTeam('Studio', [ada, ben, cleo]);
  await putMessage(board, { senderId: ben.id, text: 'Margins are confidential' });
  await putTask(board, { authorId: ben.id, title: 'A confidential review' });
  await putMessage(sales, { senderId: ben.id, text: 'Ask #board', mentions: [mentionOf(board)] });
  const first = await openApp(ada, `/chat/${sales.id}`);
  await inboxShows(ada, sales, { unreadCount: 0, preview: 'Ben: Ask #board' });
  await first.getByRole('link', { name: '#board' }).click();
  await expect(bubble(first, 'Margins')).toBeVisible();
  await button(first, 'Tasks').click();
  await expect.poll(() => storedOnDevice(first)).toContain('A confidential review');

  await first.goto('about:blank');
  await performAs(ben, 'removeTeamMember', { conversationId: board.id, userId: ada.id });
  const page = await killAndReopen(first, CHAT_LIST);
  await putMessage(sales, { senderId: ben.id, text: 'The van is late' });
  await putMessage(sales, { senderId: ben.id, text: 'Come at ten' });
  await expect(button(page, /Sales, 2 unread/)).toBeVisible();
  await expect.poll(() => storedOnDevice(page)).not.toContain('confidential');
  await setAirplaneMode(page.context(), true);

  await button(page, /Studio/).click();
  await expect(text(page, '3 members')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /Sales/).click();
  await expect(text(page, 'Newer messages aren’t on this device yet')).toBeVisible();
  await inspect(page, 'chat-missing');
  await page.getByRole('link', { name: '#board' }).click();
  await expect(text(page, 'You’re not in this team')).toBeVisible();

  await button(page, 'Back').click();
  await setAirplaneMode(page.context(), false);
  await expect(bubble(page, 'Come at ten')).toBeVisible();
  await inboxShows(ada, sales, { unreadCount: 0 });
});
