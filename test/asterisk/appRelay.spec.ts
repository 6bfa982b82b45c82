// ─── Asterisk test: a call whose only path is a TURN relay ───────────────────

import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import type { BrowserContext } from '@playwright/test';

import { LOOPBACK } from '#dev/addresses';
import { button } from '../support/app';
import { provokeIceRestart, SIP_SOCKET, usingIceServers } from '../support/appNetwork';
import { expectToHear } from '../support/browserAudio';
import { addOffice, APP_TONE, callCustomer, openPhone } from '../support/phoneApp';
import { relayIceServers, startRelay } from '../support/relay';
import { test, TONES } from '../support/telephony/fixtures';

let stopRelay: () => Promise<void>;

test.beforeAll(async () => {
  stopRelay = await startRelay();
});

test.afterAll(() => stopRelay());

/** Runs in the page. */
function allowOnlyRelays() {
  window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
    construct: (Connection, [settings], target) =>
      Reflect.construct(Connection, [{ ...settings, iceTransportPolicy: 'relay' }], target),
  });
}

/** The app signals its first candidate, which a firewall may block, before it has found the relay. */
async function signalOnlyADeadPort(context: BrowserContext) {
  const dead = createSocket('udp4').bind(0, LOOPBACK).unref();
  await once(dead, 'listening');
  context.on('close', () => dead.close());

  await context.routeWebSocket(SIP_SOCKET, (socket) => {
    const toSwitch = socket.connectToServer();
    socket.onMessage((message) =>
      toSwitch.send(String(message).replace(/\d+(?= typ relay)/g, String(dead.address().port))),
    );
  });
}

test('calls connect and restart ICE when a TURN relay is the only path', async ({
  openApp,
  trunk,
}) => {
  const { employee, direct } = await addOffice();
  const page = await openPhone(openApp, employee, async (context) => {
    await context.addInitScript(allowOnlyRelays);
    await signalOnlyADeadPort(context);
    await usingIceServers(relayIceServers())(context);
  });

  await (await callCustomer(page, trunk, TONES.low)).hangUp();

  const caller = await trunk.call(direct, { tone: TONES.high });
  await button(page, 'Answer').click();
  await caller.hears(APP_TONE);
  await expectToHear(page, TONES.high);

  await provokeIceRestart(page);
  caller.say(TONES.low);
  await expectToHear(page, TONES.low);
  await caller.hears(APP_TONE);
});
