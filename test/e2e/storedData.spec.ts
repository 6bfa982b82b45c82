// ─── Browser test: what release 0.1.1 stored opens whole ─────────────────────

import type { Page } from '@playwright/test';

import { button, expect, field, inspect, row, tab, test, text } from '../support/app';
import { bubble, bubbles, CHAT_LIST } from '../support/chatScreen';
import { previewPage } from '../support/fax/screens';
import { expectReady } from '../support/phoneApp';
import { AL, JO, josDevice, stored, upgradeStoredRelease } from '../support/storedRelease';
import { jumpTo } from './tour/guide';

const TEAM = `/chat/${stored('conversations', { kind: 'team' }).id}`;

const WORDS_BY_SCREEN = {
  [`/call/${stored('callLogs', { direction: 'missed' }).id}`]: ['0113 496 0712', 'Do Not Disturb'],
  '/history/+441134960713': ['Voicemail', 'Missed'],
  '/messages?segment=fax': ['Delivered', '020 7946 0702'],
  '/my-tasks': ['Order the oak', '1 Jun 2040'],
  '/meetings': ['Timber review'],
  [`/meeting/${stored('meetings').id}`]: ['Álvaro Núñez', '2042 1481', '020 7946 0704'],
  [`/rules/${JO.extensionId}`]: ['Office hours'],
  '/my-phone/greetings': ['In the workshop'],
  '/my-phone/mobile': ['07700 900701'],
  '/support': ['it@oldmill.example'],
  '/admin/people': ['Jo Müller', 'Álvaro Núñez', 'Pat Newcomer'],
  '/admin/extensions': ['Kit Leaver', '104'],
  '/admin/numbers': ['Main number', 'Direct line', 'Sales line', '020 7946 0702', '020 7946 0704'],
  [`/admin/receptionist?id=${stored('receptionists').id}`]: [
    'Sales',
    'Repairs',
    'Enquiries',
    /25 Dec.* 2040/,
  ],
  '/admin/queues': ['Sales', 'Repairs'],
  '/admin/voicemail-boxes': ['Enquiries'],
  '/admin/greetings': ['Welcome'],
  '/admin/hold-music': ['Workshop hum'],
  '/admin/destinations': ['Ireland'],
  '/admin/changes': [/Removed Kit Leaver/],
};

async function open(page: Page, path: string) {
  await jumpTo(page, '/');
  await expectReady(page);
  await jumpTo(page, path);
}

test('an upgraded device stays signed in, and shows all that the company had', async ({
  newDevice,
  openApp,
}) => {
  await upgradeStoredRelease();
  const page = await newDevice();
  // Any file of the app's origin will do, other than the app.
  await page.goto('/metadata.json');
  await page.evaluate((entries) => void Object.assign(localStorage, entries), josDevice());
  await page.goto('/');
  await expectReady(page);

  await test.step('calls and colleagues are listed, and found', async () => {
    await tab(page, 'Recent').click();
    await expect(text(page, '0161 496 0321')).toBeVisible();
    await inspect(page, 'upgraded-recent');
    await page.getByRole('searchbox').fill('0712');
    await expect(text(page, '0113 496 0713')).toBeHidden();
    await expect(text(page, '0113 496 0712')).toBeVisible();

    await tab(page, 'Contacts').click();
    await expect(text(page, 'Pat Newcomer')).toBeVisible();
    await page.getByRole('searchbox').fill('nunez');
    await expect(text(page, 'Pat Newcomer')).toBeHidden();
    await expect(text(page, 'Álvaro Núñez')).toBeVisible();
  });

  await test.step('the draft is kept, and the queued message goes out', async () => {
    await open(page, CHAT_LIST);
    await expect(button(page, /Álvaro Núñez.*Can you sign this/)).toHaveAccessibleName(/1 unread/);
    await button(page, /Workshop/).click();
    await expect(field(page, 'Message')).toHaveValue('Half a thought');

    const als = await openApp(AL, TEAM);
    await expect(bubbles(als)).toHaveCount(4);
    for (const words of ['My last day', 'cut the oak', '#workshop', 'Sent from the tunnel']) {
      await expect(bubble(als, words)).toBeVisible();
    }
    await expect(bubble(als, '#workshop').locator('img')).toHaveJSProperty('naturalWidth', 320);
    await inspect(page, 'upgraded-chat');
  });

  await test.step('a voicemail plays, and a fax is drawn', async () => {
    await open(page, '/messages?segment=voicemail');
    await row(page, '0113 496 0712, unread').click();
    await button(page, 'Play').click();
    await expect(button(page, 'Pause')).toBeVisible();
    await expect(text(page, /^0:0[1-4]$/)).toBeVisible();

    await open(page, `/fax/${stored('faxes', { direction: 'in' }).id}`);
    await expect(previewPage(page, 'Page 1 of 2')).toBeVisible();
  });

  for (const [path, allWords] of Object.entries(WORDS_BY_SCREEN)) {
    await open(page, path);
    for (const words of allWords) await expect(text(page, words), path).toBeVisible();
  }
});
