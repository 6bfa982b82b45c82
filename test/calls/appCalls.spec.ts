// ─── Call tests: making and taking calls in the app ──────────────────────────

import { setTimeout as delay } from 'node:timers/promises';

import type { Route } from '@playwright/test';

import { pushRegistrationsOf } from '#domain/push';
import { button, inspect, tab, text } from '../support/app';
import { sipSocket } from '../support/appNetwork';
import { expectToHear, openMicrophones } from '../support/browserAudio';
import { addReceptionist, addToneGreeting, linkDesk } from '../support/callHandling';
import { callLogOf } from '../support/callRecords';
import { addDirectNumber, addEmployee, someMobile } from '../support/company';
import {
  addOffice,
  APP_TONE,
  callScreen,
  CUSTOMER_NUMBER,
  dial,
  incomingScreen,
  openPhone,
  radio,
  shown,
} from '../support/phoneApp';
import { findRows } from '../support/server';
import { expect, OUTSIDE_CALLER, test, TONES } from '../support/telephony/fixtures';

const UK_RINGBACK = [400, 450];

test('acceptance 2: the callee sees the second business number, and a VoIP call is logged', async ({
  openApp,
  trunk,
}) => {
  const { employee, direct } = await addOffice();
  const [first, second] = [direct, (await addDirectNumber(employee, 'Projects')).e164].sort();
  const customer = someMobile();
  const page = await openPhone(openApp, employee);

  await button(page, `Caller ID: ${shown(first)}`).click();
  await inspect(page, 'caller-id');
  await radio(page, shown(second)).click();
  await expect(button(page, `Caller ID: ${shown(second)}`)).toBeVisible();
  await dial(page, shown(customer));

  const callee = await trunk.nextCall(customer);
  expect(callee.callerNumber).toBe(second);
  await expect(callScreen(page)).toContainText('Ringing…');
  await expectToHear(page, ...UK_RINGBACK);
  await callee.answer(TONES.low).hears(APP_TONE);
  await expectToHear(page, TONES.low);

  await button(page, 'Hang up').click();
  await callee.ended();
  await expect
    .poll(() => callLogOf(employee))
    .toMatchObject([
      { mode: 'voip', direction: 'out', remoteE164: customer, callerIdUsed: second },
    ]);

  await tab(page, 'Recent').click();
  await button(page, new RegExp(`^Call ${shown(customer)}. Outgoing`)).click();
  (await trunk.nextCall(customer)).reject(480);
  await expect(callScreen(page)).toContainText('No answer');
});

test('calls are answered, declined and missed, and each shows in Recent', async ({
  openApp,
  trunk,
}) => {
  const { company, employee, direct } = await addOffice();
  const menu = [{ digit: '1', kind: 'extension', target: employee.extensionId } as const];
  const main = await addReceptionist(company, { menu });
  const page = await openPhone(openApp, employee);
  const name = 'Featherstonehaugh & Daughters Ltd';

  const answered = await trunk.call(main.e164, { name, tone: TONES.high });
  await answered.hearsSound();
  await answered.press('1');
  await expect(incomingScreen(page)).toContainText(shown(OUTSIDE_CALLER));
  expect(await openMicrophones(page)).toBe(0);
  await inspect(page, 'call-incoming');
  await button(page, 'Answer').click();
  await answered.hears(APP_TONE);
  await expectToHear(page, TONES.high);
  await answered.hangUp();
  await expect(callScreen(page)).toBeHidden();

  const declined = await trunk.call(direct, { from: null });
  await expect(incomingScreen(page)).toContainText('Withheld');
  await button(page, 'Decline').click();
  await declined.hearsSound();
  await declined.hangUp();

  const missed = await trunk.call(direct, { from: CUSTOMER_NUMBER });
  await expect(incomingScreen(page)).toBeVisible();
  await missed.hangUp();
  await expect(incomingScreen(page)).toBeHidden({ timeout: 10_000 });

  await tab(page, 'Missed').click();
  await button(page, 'Showing: To ring back').click();
  await text(page, 'My missed calls').click();
  await expect(button(page, /^Details of the call/)).toHaveCount(2);
  await button(page, /^Withheld\. Missed/).click();
  await expect(text(page, 'Missed call')).toBeVisible();
  await expect(button(page, 'Call back')).toBeHidden();
  await page.goto('/?segment=recent');
  await expect(button(page, /^Details of the call/)).toHaveCount(3);
  await inspect(page, 'recent');

  await button(page, `Details of the call with ${name}`).click();
  await expect(page.getByRole('listitem')).toContainText(['Main number', 'Menu 1', 'Answered']);
  await inspect(page, 'call-detail');
});

test('an app that registers 5 s after the push takes that same call', async ({
  openApp,
  trunk,
}) => {
  const { employee, direct } = await addOffice();
  const socket = sipSocket();
  const page = await openPhone(openApp, employee, socket.prepare);
  await expect.poll(() => findRows({ from: pushRegistrationsOf(employee.id) }, 1)).toHaveLength(1);
  await socket.cut();

  const caller = await trunk.call(direct, { tone: TONES.low });
  await button(page, 'Answer').click();
  await delay(5000);
  expect(caller.state).toBe('ringing');

  socket.mend();
  await caller.hears(APP_TONE);
  await expectToHear(page, TONES.low);
});

test('a restarted app rings while Firebase is still checking its sign-in', async ({
  openApp,
  trunk,
}) => {
  const { employee, direct } = await addOffice();
  const page = await openPhone(openApp, employee);
  const heldChecks: Route[] = [];
  await page.route('**/accounts:lookup*', (route) => void heldChecks.push(route), { times: 1 });
  const received: string[] = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => received.push(String(payload))),
  );

  await page.reload();
  await expect.poll(() => received.join()).toContain('SIP/2.0 200');
  const caller = await trunk.call(direct);
  await expect.poll(() => received.join()).toContain('INVITE sip:');

  await heldChecks[0].fallback();
  await button(page, 'Answer').click();
  await caller.hears(APP_TONE);
});

test('post-dial digits and the keypad both work a menu', async ({ openApp, deskPhone }) => {
  const { company, employee } = await addOffice();
  const colleague = await addEmployee(company, '202');
  const desk = await deskPhone(await linkDesk(colleague));
  const greetingId = await addToneGreeting(company, 'receptionist', TONES.highest, 10);
  const main = await addReceptionist(company, { greetingId });
  const page = await openPhone(openApp, employee);

  await dial(page, `${shown(main.e164)} ext. 202`);
  const reachedByPostDial = await desk.nextCall();
  await button(page, 'Hang up').click();
  await reachedByPostDial.ended();

  await dial(page, main.e164);
  await expectToHear(page, TONES.highest);
  await button(page, 'Keypad').click();
  const keypad = page.getByRole('dialog', { name: 'Keypad' });
  for (const key of '202') await keypad.getByRole('button', { name: key }).click();
  await (await desk.nextCall()).answer().hears(APP_TONE);
  await inspect(page, 'call-keypad');
});
