// ─── Browser test: hearing and handling voicemail ────────────────────────────

import '../support/environment';

import type { Page } from '@playwright/test';
import { subHours } from 'date-fns';

import { boxSettingsOf } from '#domain/model/voicemail';
import { setAirplaneMode } from '../support/airplaneMode';
import { button, expect, field, inspect, tab, test, text } from '../support/app';
import { addCompany, addEmployee } from '../support/company';
import { latestMailTo } from '../support/mail';
import { toneWav } from '../support/media';
import { checkPin } from '../support/pins';
import { findRow } from '../support/server';
import { addSharedBox, boxOf, leaveMessage, messagesIn } from '../support/voicemail';

const LONG_NAME = 'Featherstonehaugh & Cholmondeley Architectural Salvage Limited';
const TRANSCRIPT =
  'Hello, it is Eleanor, about the velvet curtains for the front room. Please ring 0113 496 0777 before five.';

const row = (page: Page, start: string) => button(page, new RegExp(`^${start}`));
const hoursAgo = (hours: number) => subHours(Date.now(), hours).getTime();
const expectUnread = (page: Page, count: number) =>
  expect(tab(page, `Voicemail, ${count} unread`)).toBeVisible();

async function twoColleagues() {
  const company = await addCompany();
  return Promise.all([
    addEmployee(company, '101'),
    addEmployee(company, '102', { displayName: 'Sam Okafor' }),
  ]);
}

test('messages from every box are listed, played, forwarded and deleted', async ({ openApp }) => {
  const [robin, sam] = await twoColleagues();
  const sales = await addSharedBox('Sales', [robin, sam]);
  await leaveMessage(boxOf(robin), {
    fromName: 'Eleanor Hartley',
    wav: toneWav(700, 200),
    transcript: TRANSCRIPT,
  });
  await leaveMessage(sales, { fromName: LONG_NAME, receivedAt: hoursAgo(3) });
  await leaveMessage(boxOf(robin), { receivedAt: hoursAgo(26) });
  await leaveMessage(boxOf(robin), { fromE164: '', receivedAt: hoursAgo(90) });

  const page = await openApp(robin, '/messages');
  await expectUnread(page, 4);
  await expect(row(page, 'Withheld, unread')).toBeVisible();
  await expect(button(page, /^Call back/)).toHaveCount(3);
  await inspect(page, 'voicemail-list');

  await test.step('a transcript is searched, and a number in it asks before it is called', async () => {
    const search = page.getByLabel(/^Search by/);
    await search.fill('curtain');
    await expect(row(page, 'Withheld')).toBeHidden();
    await expect(row(page, 'Eleanor Hartley')).toContainText('Hello, it is Eleanor');
    await search.clear();
    await row(page, 'Eleanor Hartley, unread').click();
    await page.getByRole('link', { name: '0113 496 0777' }).click();
    await expect(page.getByText('Check it against the recording.')).toBeVisible();
    await button(page, 'Cancel').click();
  });

  await test.step('playing marks it read, and the waveform seeks', async () => {
    const position = page.getByRole('slider');
    await page.getByRole('radio', { name: '1.5×' }).click();
    await button(page, 'Play').click();
    await expect(position).not.toHaveAttribute('aria-valuenow', '0');
    await button(page, 'Pause').click();
    await position.click();
    await expect(position).toHaveAttribute('aria-valuenow', /^(9[89]|10[01])$/);
    await expect(button(page, 'Mark unread')).toBeVisible();
    await page.getByText('English only.').scrollIntoViewIfNeeded();
    await inspect(page, 'voicemail-detail');
  });

  await test.step('forwarding puts a copy in the colleague’s box', async () => {
    await button(page, 'Forward').click();
    await button(page, /Sam Okafor/).click();
    await expect
      .poll(() => messagesIn(boxOf(sam)))
      .toMatchObject([{ fromName: 'Eleanor Hartley' }]);
  });

  await test.step('a deletion can be undone', async () => {
    await button(page, 'Delete').click();
    await expect(row(page, 'Withheld')).toBeVisible();
    await expect(row(page, 'Eleanor Hartley')).toBeHidden();
    await button(page, 'Undo').click();
    await expect(row(page, 'Eleanor Hartley, read')).toBeVisible();
    await expectUnread(page, 3);
  });

  await button(page, 'Showing: All boxes').click();
  await inspect(page, 'voicemail-boxes');
  await page.getByRole('radio', { name: 'Sales' }).click();
  await expect(row(page, LONG_NAME)).toBeVisible();
  await expect(row(page, 'Withheld')).toBeHidden();
});

test('offline, changes show at once, outlive a restart and go out later', async ({ openApp }) => {
  const [robin] = await twoColleagues();
  await leaveMessage(boxOf(robin), { fromName: 'Eleanor Hartley' });
  await leaveMessage(boxOf(robin), { fromName: 'Pennine Freight' });
  await leaveMessage(boxOf(robin), { fromName: 'Canal House' });
  const page = await openApp(robin, '/messages');
  await expectUnread(page, 3);
  await expect(row(page, 'Canal House')).toBeVisible();

  await setAirplaneMode(page.context(), true);
  await row(page, 'Eleanor Hartley').click();
  await button(page, 'Mark read').click();
  await button(page, 'Back').click();
  await row(page, 'Pennine Freight').click();
  await button(page, 'Play').click();
  await expect(text(page, /Can’t reach Dialfinch/)).toBeVisible();
  await button(page, 'Delete').click();
  await expectUnread(page, 1);
  await expect(page).toHaveURL(/messages/);

  await page.reload();
  await expect(row(page, 'Eleanor Hartley, read')).toBeVisible();
  await expect(row(page, 'Pennine Freight')).toBeHidden();
  await expectUnread(page, 1);

  await setAirplaneMode(page.context(), false);
  await expect
    .poll(() => messagesIn(boxOf(robin)))
    .toMatchObject([
      { fromName: 'Canal House', read: false },
      { fromName: 'Eleanor Hartley', read: true },
    ]);
});

test('someone in a dozen boxes sees the messages of them all', async ({ openApp }) => {
  const [robin] = await twoColleagues();
  for (const letter of 'ABCDEFGHIJKL') {
    await leaveMessage(await addSharedBox(letter, [robin]), { fromName: `Caller ${letter}` });
  }
  const page = await openApp(robin, '/messages');
  await expectUnread(page, 12);
  await expect(row(page, 'Caller L')).toBeVisible();
  await expect(row(page, 'Caller H')).toBeVisible();
});

test('a box gets a PIN and forwards to e-mail', async ({ openApp }) => {
  const [robin] = await twoColleagues();
  const { id: boxId, companyId } = boxOf(robin);
  await addSharedBox(LONG_NAME, [robin]);
  const page = await openApp(robin, '/my-phone/voicemail');

  await button(page, /^PIN/).first().click();
  await field(page, 'New PIN').fill('1234');
  await button(page, 'Save PIN').click();
  await expect(text(page, 'Use at least 6 digits.')).toBeVisible();
  await inspect(page, 'voicemail-pin');
  await field(page, 'New PIN').fill('739204');
  await button(page, 'Save PIN').click();
  await expect(button(page, 'PIN Set')).toBeVisible();
  expect(await checkPin(companyId, boxId, '739204')).toBe('correct');

  await page.getByRole('switch', { name: 'Forward to e-mail' }).first().click();
  await expect
    .poll(() => findRow(boxSettingsOf(companyId), boxId))
    .toMatchObject({ emailUserIds: [robin.id] });
  await inspect(page, 'voicemail-settings');
  await leaveMessage(boxOf(robin));
  expect((await latestMailTo(robin.email)).subject).toBe('Voicemail from 0113 496 0482');
});

test('a message that fails to play stays unread, and a deleted one can be restored', async ({
  openApp,
}) => {
  const [robin] = await twoColleagues();
  await leaveMessage(boxOf(robin), { fromName: 'Canal House' });
  await leaveMessage(boxOf(robin), { fromName: 'Pennine Freight', wav: toneWav(700, 65) });
  const page = await openApp(robin, '/messages');
  await page.route(/\.wav\?/, (route) => route.abort());
  // In a browser expo-audio reports the failure, but also leaves play()'s promise unhandled.
  await page.evaluate(() =>
    addEventListener('unhandledrejection', (event) => event.preventDefault()),
  );
  await expect(row(page, 'Pennine Freight')).toContainText('· 1 min 5 s');

  await row(page, 'Pennine Freight').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Voicemail deleted')).toBeVisible();
  await row(page, 'Canal House').press('Enter');
  await button(page, 'Play').click();
  await expect(text(page, 'The audio couldn’t be loaded')).toBeVisible();
  await expect(button(page, 'Mark read')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Recently deleted').click();
  await expect(button(page, 'Restore Pennine Freight')).toBeVisible();
  await inspect(page, 'recently-deleted');
  await button(page, 'Restore Pennine Freight').press('Enter');
  await expect(text(page, 'Nothing deleted')).toBeVisible();
  await button(page, 'Back').click();
  await expectUnread(page, 2);
});
