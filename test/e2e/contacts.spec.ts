// ─── Browser test: the Contacts tab ──────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import type { BrowserContext } from '@playwright/test';

import { callLogsOf } from '#domain/model/call';
import { extensionsOf } from '#domain/model/extension';
import { newExtension } from '#domain/people';
import { displayNumber } from '#domain/phoneDisplay';
import { performAs } from '../support/api';
import { button, expect, field, inspect, tab, test, text } from '../support/app';
import { putRows } from '../support/bulkRows';
import { addColleagues } from '../support/chat';
import { addDirectNumber, type Employee } from '../support/company';
import { countingReads, documentsRead } from '../support/documentReads';
import { refTo } from '../support/server';
import { boxOf, leaveMessage } from '../support/voicemail';
import { wheelUntil } from '../support/wheel';

/** Desktop Chromium lacks the Contact Picker API that it has on Android. */
const withContactPicker = (context: BrowserContext) =>
  context.addInitScript(() => {
    const picked = [
      { name: ['Renée Østergaard'], tel: ['07700 900123', '020 7946 0555'] },
      { name: ['Marlowe House'], tel: ['0161 496 0777'] },
    ];
    Object.assign(navigator, { contacts: { select: async () => picked } });
  });

function addPastCall({ companyId, extensionId }: Employee, remoteE164: string) {
  const id = randomUUID();
  return refTo(callLogsOf(companyId), id).set({
    id,
    extensionId,
    remoteE164,
    remoteName: null,
    direction: 'in',
    callerIdUsed: null,
    mode: 'voip',
    startedAt: Date.now(),
    durationSec: 40,
    path: [],
  });
}

test('colleagues show their presence, are found by name or number, and lead to a chat', async ({
  openApp,
}) => {
  const { company, ada, ben, cleo } = await addColleagues();
  const line = displayNumber((await addDirectNumber(cleo)).e164, 'GB');
  const page = await openApp(ada, '/contacts');
  const rows = button(page, /Ext\. /);
  await expect(button(page, /Ben Whitfield.*Not signed in/)).toBeVisible();
  await performAs(ben, 'openLine', { deviceId: 'phone' });
  await expect(button(page, /Ben Whitfield.*Available/)).toBeVisible();
  await performAs(ben, 'closeLine', { deviceId: 'phone' });
  await expect(button(page, /Ben Whitfield.*Not signed in/)).toBeVisible();

  await refTo(extensionsOf(company.id), ben.extensionId).update({ liveCallIds: ['a-call'] });
  await refTo(extensionsOf(company.id), cleo.extensionId).update({ doNotDisturb: true });
  await expect(button(page, /Ben Whitfield.*On a call/)).toBeVisible();
  await expect(button(page, /Cléo.*Do not disturb/)).toBeVisible();
  await inspect(page, 'contacts');

  for (const search of ['CLEO', 'stonehaugh', '103', line]) {
    await page.getByRole('searchbox').fill('nobody');
    await expect(text(page, 'Nobody found')).toBeVisible();
    await page.getByRole('searchbox').fill(search);
    await expect(rows).toHaveText([/Cléo/]);
  }
  await rows.click();
  await expect(button(page, `Call ${line}, Direct line`)).toBeVisible();
  await inspect(page, 'contact-sheet');
  await button(page, 'Chat').click();
  await expect(text(page, 'Say hello')).toBeVisible();

  await button(page, 'Back').click();
  await tab(page, 'Device contacts').click();
  await expect(text(page, 'This browser has no address book')).toBeVisible();
});

test('device contacts are searched, name their numbers, and leave the device only when copied', async ({
  openApp,
}) => {
  const { ada, ben } = await addColleagues();
  await addPastCall(ada, '+447700900123');
  await addPastCall(ada, (await addDirectNumber(ben)).e164);
  const page = await openApp(ada, '/contacts', withContactPicker);
  const sent: string[] = [];
  page.on('request', (request) => sent.push(`${request.url()} ${request.postData()}`));

  await tab(page, 'Device contacts').click();
  await button(page, 'Choose contacts').click();
  await expect(button(page, /Marlowe House/)).toBeVisible();
  await inspect(page, 'contacts-device');

  await page.reload();
  await tab(page, 'Device contacts').click();
  await page.getByRole('searchbox').fill('ostergaard');
  await expect(button(page, /Marlowe House/)).toBeHidden();
  await button(page, /Renée/).click();
  await expect(button(page, /^Call 0/)).toHaveText([/07700 900123/, /020 7946 0555/]);
  await inspect(page, 'contact-device-sheet');
  await button(page, 'Close').click();

  await tab(page, 'Calls').click();
  await field(page, 'Number to call').fill('6275');
  await expect(button(page, 'Call Marlowe House, 0161 496 0777')).toBeVisible();
  await page.goto('/?segment=recent');
  await expect(text(page, 'Renée Østergaard')).toBeVisible();
  await expect(text(page, ben.displayName)).toBeVisible();
  expect(sent.join()).not.toMatch(/stergaar|marlowe/i);

  await tab(page, 'Contacts').click();
  await tab(page, 'Device contacts').click();
  await button(page, /^Renée.*1 more/).click();
  await button(page, 'Copy to Customers').click();
  await expect(field(page, 'Name')).toHaveValue('Renée Østergaard');
  await expect(field(page, 'Number 2')).toHaveValue('020 7946 0555');
});

test('with 5,000 extensions it reads and draws only a few, and still finds anyone', async ({
  openApp,
}) => {
  const { company, ada } = await addColleagues();
  const fitters = Array.from({ length: 5000 }, (_, index) => {
    const number = 10_000 + index;
    const id = randomUUID();
    const name = number === 14_999 ? 'Zofia Wróblewska' : `Fitter ${number}`;
    const details = { id, companyId: company.id, name, userId: null, voicemailBoxId: id };
    return newExtension({ ...details, number: `${number}` });
  });
  await putRows(extensionsOf(company.id), fitters);
  const page = await openApp(ada, '/contacts', countingReads);
  const rows = button(page, /Ext\. /);

  await rows.first().hover();
  await wheelUntil(page, { y: 700 }, () =>
    expect(text(page, /Fitter 10(0[5-9]|1\d)\d/)).toBeVisible({ timeout: 200 }),
  );
  expect(await rows.count()).toBeLessThan(40);

  await page.getByRole('searchbox').fill('wroblew');
  await expect(rows).toHaveText([/Zofia Wróblewska/]);
  expect(await documentsRead(page)).toBeLessThan(300);
});

test('a stranger has the same colour in Recent as in Voicemail', async ({ openApp }) => {
  const { ada } = await addColleagues();
  const fromE164 = '+447700900123';
  await Promise.all([
    addPastCall(ada, fromE164),
    leaveMessage(boxOf(ada), { fromE164, fromName: null }),
  ]);
  const page = await openApp(ada);
  const markIn = (row: RegExp) => button(page, row).locator('[aria-hidden="true"]').first();

  await tab(page, 'Recent').click();
  const colour = await markIn(/^Call 07700 900123/).evaluate((mark) => mark.style.backgroundColor);
  await tab(page, 'Messages').click();
  await expect(markIn(/^07700 900123, unread/)).toHaveCSS('background-color', colour);
});
