// ─── Browser test: direct messages, teams and mentions ───────────────────────

import { button, expect, field, inspect, tab, test, text } from '../support/app';
import { addColleagues, addTeam, inboxShows, putMessage, storedMessages } from '../support/chat';
import { bubble, CHAT_LIST, confirm, holdMessage, say, ticks } from '../support/chatScreen';
import { addEmployee } from '../support/company';
import { addPushDevice } from '../support/push';

test('acceptance 11: a typed #sales shows as a team link, and its members get a mention push', async ({
  openApp,
}) => {
  const { ada, ben, cleo, dev } = await addColleagues();
  await addTeam('Sales', [ada, ben, cleo]);
  await addTeam('Board', [dev]);
  const studio = await addTeam('Studio', [ada, ben]);
  const phones = await Promise.all([ben, cleo, dev].map((person) => addPushDevice(person)));
  const page = await openApp(ada, `/chat/${studio.id}`);

  await say(page, 'Good news for #sales, and for #Board!');

  await expect
    .poll(() => phones.map((phone) => phone.alerts().map(({ title }) => title)))
    .toEqual([['Ada Okafor mentioned #sales in Studio'], ['Ada Okafor mentioned #sales'], []]);
  await page.getByRole('link', { name: '#sales' }).click();
  await expect(page.getByRole('heading', { name: 'Sales' })).toBeVisible();
  await expect(text(page, 'Say hello')).toBeVisible();

  await field(page, 'Message').pressSequentially('Over to @');
  await expect(page.getByRole('menuitem')).toHaveCount(6);
  await inspect(page, 'chat-mentions');
  await field(page, 'Message').pressSequentially('cleo');
  await page.getByRole('menuitem', { name: 'Cléo' }).click();
  await field(page, 'Message').pressSequentially('in #');
  await expect(page.getByRole('menuitem')).toHaveText([/Board/, /Sales/, /Studio/]);
  await page.getByRole('menuitem', { name: 'Board' }).click();
  await expect(text(page, 'You’re not in #board, so members outside')).toBeVisible();
  await inspect(page, 'chat-mention-notice');
  await button(page, 'Send').click();
  await expect(page.getByRole('link')).toHaveText([`@${cleo.displayName}`, '#board']);

  await page.getByRole('link', { name: '#board' }).click();
  await expect(text(page, 'You’re not in this team')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Board' })).toBeVisible();
});

test('two colleagues of one name are told apart, and each is alerted', async ({ openApp }) => {
  const { company, ada, dev } = await addColleagues();
  const namesake = await addEmployee(company, '105', { displayName: dev.displayName });
  const sales = await addTeam('Sales', [ada, dev, namesake]);
  const phones = await Promise.all([dev, namesake].map((person) => addPushDevice(person)));
  const page = await openApp(ada, `/chat/${sales.id}`);

  for (const number of ['105', '104']) {
    await field(page, 'Message').pressSequentially('@dev');
    await page.getByRole('menuitem', { name: `Ext. ${number}` }).click();
  }
  await button(page, 'Send').click();

  await expect(page.getByRole('link')).toHaveText(['@Dev Patel ext 105', '@Dev Patel ext 104']);
  for (const phone of phones) {
    expect(await phone.latestAlert()).toMatchObject({ title: 'Ada Okafor mentioned you in Sales' });
  }
});

test('two colleagues chat, with badges, typing, read ticks, an edit and a delete', async ({
  openApp,
}) => {
  const { ada, cleo } = await addColleagues();
  const [adas, cleos] = await Promise.all([openApp(ada, CHAT_LIST), openApp(cleo, CHAT_LIST)]);

  await button(adas, 'Start a chat').click();
  await expect(button(adas, /Cléo/)).toBeVisible();
  await inspect(adas, 'chat-new');
  await button(adas, /Cléo/).click();
  await say(adas, 'Can you ring 020 7946 0555?');
  await say(adas, 'The plans are at example.com/plans');
  await expect(ticks(adas, 'The plans', 'Sent')).toBeVisible();

  await expect(tab(cleos, 'Chat, 2 unread')).toBeVisible();
  await button(cleos, /Ada Okafor, 2 unread, The plans/).click();
  await expect(text(cleos, 'New messages')).toBeVisible();
  await expect(cleos.getByRole('link', { name: 'example.com/plans' })).toBeVisible();
  await expect(ticks(adas, 'The plans', 'Read')).toBeVisible();
  await cleos.getByRole('link', { name: '020 7946 0555' }).click();
  await expect(text(cleos, 'Call 020 7946 0555?')).toBeVisible();
  await confirm(cleos, 'Cancel');

  await say(cleos, 'Yes, stright after lunch');
  await field(cleos, 'Message').fill('A draft for later');
  await expect(text(adas, 'Cléo is typing')).toBeVisible();
  await inspect(adas, 'chat-direct');

  await holdMessage(cleos, 'stright');
  await inspect(cleos, 'chat-actions');
  await button(cleos, 'Edit').click();
  await field(cleos, 'Message').fill('Yes, straight after lunch');
  await button(cleos, 'Save').click();
  await expect(bubble(adas, 'straight after lunch')).toContainText('Edited');
  await expect(text(adas, 'is typing')).toBeHidden();

  await holdMessage(adas, 'straight after lunch');
  await expect(adas.getByRole('toolbar').getByRole('button', { name: /Edit|Delete/ })).toHaveCount(
    0,
  );
  await button(adas, 'Close').click();
  await holdMessage(adas, 'The plans');
  await button(adas, 'Delete').click();
  await confirm(adas, 'Delete');
  await expect(bubble(cleos, 'The plans')).toBeHidden();

  await cleos.reload();
  await expect(field(cleos, 'Message')).toHaveValue('A draft for later');
  await button(cleos, 'Back').click();
  await tab(cleos, 'Messages').click();
  await cleos.getByRole('tab', { name: 'Chat', exact: true }).click();
  await expect(button(cleos, /Ada Okafor, Draft, A draft for later/)).toBeVisible();
});

test('a message over 4,000 characters is held back whole', async ({ openApp }) => {
  const { ada } = await addColleagues();
  const sales = await addTeam('Sales', [ada]);
  const page = await openApp(ada, `/chat/${sales.id}`);

  await field(page, 'Message').fill('é'.repeat(4003));
  await expect(text(page, 'This one is 3 over')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();

  await say(page, 'é'.repeat(4000));
  await expect(ticks(page, 'é', 'Sent')).toBeInViewport();
  expect(await storedMessages(sales)).toMatchObject([{ text: 'é'.repeat(4000) }]);
});

test('a team is created, renamed, muted, changed and left', async ({ openApp }) => {
  const { company, ada, ben, cleo, dev } = await addColleagues();
  const page = await openApp(ada, CHAT_LIST);

  await button(page, 'New chat').click();
  await button(page, /New team/).click();
  await field(page, 'Team name').fill('Customer Care');
  await button(page, 'Add people').click();
  await page.getByRole('checkbox', { name: 'Ben' }).click();
  await page.getByRole('checkbox', { name: 'Cléo' }).click();
  await inspect(page, 'chat-add-people');
  await button(page, 'Add 2 people').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await inspect(page, 'chat-new-team');
  await button(page, 'Create team').click();
  await expect(text(page, '3 members')).toBeVisible();
  const team = { id: page.url().split('/').at(-1)!, companyId: company.id };

  await button(page, 'Details').click();
  await page.getByRole('switch', { name: 'Mute' }).click();
  await button(page, 'Rename team').click();
  await field(page, 'Team name').fill('Aftercare');
  await inspect(page, 'chat-rename');
  await button(page, 'Save').click();
  await button(page, `Remove ${ben.displayName}`).click();
  await confirm(page, 'Remove');
  await expect(text(page, '#aftercare · 2 members')).toBeVisible();
  await inspect(page, 'chat-details');
  await button(page, 'Add people').click();
  await page.getByRole('checkbox', { name: 'Dev' }).click();
  await button(page, 'Add 1 person').click();
  await inboxShows(dev, team, { title: 'Aftercare' });

  const sales = await addTeam('Trade and Hospitality Sales, North of England', [ben, ada]);
  await putMessage(sales, { senderId: ben.id, text: 'The Anchorage have said yes to the lounge' });
  await putMessage(team, { senderId: cleo.id, text: 'Welcome, Dev' });
  await page.goto(CHAT_LIST);
  await expect(button(page, /Aftercare, 1 unread, muted/)).toBeVisible();
  await expect(tab(page, 'Chat, 1 unread')).toBeVisible();
  await inspect(page, 'chat-list');

  await button(page, /Aftercare/).click();
  await button(page, 'Details').click();
  await button(page, 'Leave team').click();
  await confirm(page, 'Leave');
  await expect(button(page, /Trade and Hospitality/)).toBeVisible();
  await expect(button(page, /Aftercare/)).toBeHidden();
});
