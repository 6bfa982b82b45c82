// ─── Call tests: the app on a network that lets it down ──────────────────────

import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { LOOPBACK } from '#dev/addresses';
import { button, inspect, text } from '../support/app';
import { sipSocket, usingIceServers } from '../support/appNetwork';
import { expectToHear, openMicrophones } from '../support/browserAudio';
import { someMobile } from '../support/company';
import {
  addOffice,
  APP_TONE,
  callCustomer,
  callScreen,
  dial,
  expectReady,
  openPhone,
} from '../support/phoneApp';
import { expect, test, TONES } from '../support/telephony/fixtures';

test('a call outlives its socket, and the app says when it cannot take calls', async ({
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
  customer.say(TONES.high);
  await expectToHear(page, TONES.high);
  await customer.hears(APP_TONE);

  await button(page, 'Hang up').click();
  await customer.ended(10_000);
  await expectReady(page);
});

test('a call whose media stops ends on both sides after 15 s', async ({ openApp, trunk }) => {
  const { employee } = await addOffice();
  const page = await openPhone(openApp, employee);
  const customer = await callCustomer(page, trunk, TONES.low);

  customer.stopMedia();
  const stoppedAt = Date.now();
  await expect(callScreen(page)).toContainText('Reconnecting');
  await customer.ended(25_000);

  expect(Date.now() - stoppedAt).toBeGreaterThan(14_000);
  expect(Date.now() - stoppedAt).toBeLessThan(20_000);
  await expect(callScreen(page)).toContainText('Call dropped');
  expect(await openMicrophones(page)).toBe(0);
  await inspect(page, 'call-dropped');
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
