// ─── Call tests: the app on a network that lets it down ──────────────────────

import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';

import { LOOPBACK } from '#dev/addresses';
import { button, inspect, text } from '../support/app';
import { provokeIceRestart, sipSocket, usingIceServers } from '../support/appNetwork';
import { expectToHear } from '../support/browserAudio';
import { someMobile } from '../support/company';
import {
  addOffice,
  APP_TONE,
  callCustomer,
  callScreen,
  CUSTOMER_NUMBER,
  dial,
  expectReady,
  openPhone,
} from '../support/phoneApp';
import { expect, test, TONES } from '../support/telephony/fixtures';

test('a call outlives its socket and an ICE restart, and the app says when it cannot take calls', async ({
  openApp,
  trunk,
}) => {
  const { employee } = await addOffice();
  const socket = sipSocket();
  const page = await openPhone(openApp, employee, socket.prepare);
  const customer = await callCustomer(page, trunk, TONES.low);

  await socket.cut();
  await expect(callScreen(page)).toContainText('Reconnecting');
  await inspect(page, 'call-reconnecting');
  await expect(text(page, 'Can’t take calls')).toBeAttached();

  socket.mend();
  await expect(callScreen(page)).not.toContainText('Reconnecting');
  await provokeIceRestart(page);
  customer.say(TONES.high);
  await expectToHear(page, TONES.high);
  await customer.hears(APP_TONE);

  await button(page, 'Hang up').click();
  await customer.ended(10_000);
  await expectReady(page);
});

test('a quiet far end keeps its call, and a crashed app loses its own after 15 s', async ({
  openApp,
  trunk,
}) => {
  const [page, doomedPage] = await Promise.all([
    openPhone(openApp, (await addOffice()).employee),
    openPhone(openApp, (await addOffice()).employee),
  ]);
  const quiet = await callCustomer(page, trunk, TONES.low);
  const abandoned = await callCustomer(doomedPage, trunk, TONES.low);

  quiet.stopMedia();
  await expectToHear(page);
  await delay(2000);
  const crashedAt = Date.now();
  await doomedPage.close();
  await abandoned.ended(20_000);
  expect(Date.now() - crashedAt).toBeGreaterThan(13_000);

  await quiet.hears(APP_TONE);
  await expect(button(page, 'Hang up')).toBeVisible();
  expect(await callScreen(page).innerText()).not.toContain('Reconnecting');
});

test('a break in the socket cancels a call that rings out, and only delays an answer', async ({
  openApp,
  trunk,
}) => {
  const { employee, direct } = await addOffice();
  const socket = sipSocket();
  const page = await openPhone(openApp, employee, socket.prepare);

  await dial(page, CUSTOMER_NUMBER);
  const customer = await trunk.nextCall(CUSTOMER_NUMBER);
  await socket.cut();
  await expect(callScreen(page)).toContainText('Can’t reach the phone system');
  await customer.ended();
  socket.mend();
  await button(page, 'Close').click();
  await expectReady(page);

  const caller = await trunk.call(direct, { tone: TONES.low });
  await expect.poll(() => socket.received.some((text) => text.startsWith('INVITE'))).toBe(true);
  await expect(button(page, 'Answer')).toBeVisible();
  await socket.cut();
  await button(page, 'Answer').click();
  await expect(callScreen(page)).toContainText('Connecting');
  socket.mend();
  await caller.hears(APP_TONE);
  await expectToHear(page, TONES.low);
});

test('a STUN server that never answers does not hold up the INVITE', async ({ openApp, trunk }) => {
  const silentServer = createSocket('udp4').bind(0, LOOPBACK).unref();
  await once(silentServer, 'listening');
  const wasAsked = once(silentServer, 'message');
  const urls = [`stun:${LOOPBACK}:${silentServer.address().port}`];

  const { employee } = await addOffice();
  const page = await openPhone(openApp, employee, usingIceServers([{ urls }]));
  const number = someMobile();
  await dial(page, number);

  // Waiting for that server would take 40 s.
  const customer = await trunk.nextCall(number, 8000);
  await customer.answer().hears(APP_TONE);
  await wasAsked;
  silentServer.close();
});
