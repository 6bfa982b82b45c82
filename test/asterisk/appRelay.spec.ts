// ─── Asterisk test: a call whose only path is a TURN relay ───────────────────

import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect } from 'node:net';
import { join } from 'node:path';

import type { BrowserContext } from '@playwright/test';

import { LOOPBACK } from '../../dev/addresses';
import { findLanAddress } from '../../dev/stack/lan';
import { button } from '../support/app';
import { SIP_SOCKET, usingIceServers } from '../support/appNetwork';
import { expectToHear } from '../support/browserAudio';
import { STACK_FOLDER } from '../support/folders';
import { addOffice, APP_TONE, callCustomer, openPhone } from '../support/phoneApp';
import { expect, test, TONES } from '../support/telephony/fixtures';

const PORT = 3478;
const RELAY = { urls: [`turn:${LOOPBACK}:${PORT}`], username: 'app', credential: randomUUID() };

let relay: ReturnType<typeof spawn>;

test.beforeAll(async () => {
  const options = [
    '-n',
    `--listening-ip=${LOOPBACK}`,
    `--listening-port=${PORT}`,
    // Asterisk offers this address, and would answer a relay on loopback from another.
    `--relay-ip=${findLanAddress()}`,
    `--user=${RELAY.username}:${RELAY.credential}`,
    `--db=${join(STACK_FOLDER, 'turn.db')}`,
    `--pidfile=${join(STACK_FOLDER, 'turn.pid')}`,
    ...['--realm=dialfinch', '--lt-cred-mech', '--allow-loopback-peers'],
    ...['--no-cli', '--no-tls', '--no-dtls', '--log-file=stdout'],
  ];
  relay = spawn('turnserver', options, { stdio: 'ignore' });
  await expect(async () => {
    const probe = connect(PORT, LOOPBACK);
    await once(probe, 'connect');
    probe.destroy();
  }).toPass();
});

test.afterAll(() => relay.kill());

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

test('calls connect both ways when a TURN relay is the only path', async ({ openApp, trunk }) => {
  const { employee, direct } = await addOffice();
  const page = await openPhone(openApp, employee, async (context) => {
    await context.addInitScript(allowOnlyRelays);
    await signalOnlyADeadPort(context);
    await usingIceServers([RELAY])(context);
  });

  await (await callCustomer(page, trunk, TONES.low)).hangUp();

  const caller = await trunk.call(direct, { tone: TONES.high });
  await button(page, 'Answer').click();
  await caller.hears(APP_TONE);
  await expectToHear(page, TONES.high);
});
