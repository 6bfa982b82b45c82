// ─── Asterisk test: the operator's check of a deployment ─────────────────────

import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK } from '#dev/addresses';
import { openJournal } from '#dev/stack/journal';
import { runOperatorWith } from '../support/admin';
import { STACK_FOLDER } from '../support/folders';
import { relayIceServers, startRelay } from '../support/relay';
import { settings } from '../support/server';
import { expect, test } from '../support/telephony/fixtures';

const servers: Server[] = [];
let stopRelay: () => Promise<void>;
let working: Record<string, string>;

async function addressOf(answer: RequestListener) {
  const server = createServer(answer);
  servers.push(server);
  await once(server.listen(0, LOOPBACK), 'listening');
  return `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`;
}

test.beforeAll(async () => {
  stopRelay = await startRelay();
  const [STUN_URLS, TURN_URLS] = relayIceServers().map(({ urls }) => urls.join());
  const APP_URL = await addressOf((_request, response) => response.end('<!doctype html>'));
  working = { APP_URL, STUN_URLS, TURN_URLS };
});

test.afterAll(async () => {
  for (const server of servers) server.close().closeAllConnections();
  await stopRelay();
});

/** Gives the advice for each service that failed. */
async function check(changes: Record<string, string> = {}) {
  const { failed, output } = await runOperatorWith({ ...working, ...changes }, 'check');
  const failures = [...output.matchAll(/^FAIL {2}(.+?) {2,}(.+)$/gm)].map((line) => line.slice(1));
  expect(failed, output).toBe(failures.length > 0);
  expect(output).not.toContain(settings().SWITCH_SECRET);
  return { output, failures: Object.fromEntries(failures) };
}

const naming = (words: string) => expect.stringContaining(words);

test('it passes on the test stack, and sends nobody anything', async ({ trunk: _carrier }) => {
  const sent = () => ['mail', 'sms', 'push'].map((name) => openJournal(STACK_FOLDER, name).read());
  const before = sent();
  const { output, failures } = await check();
  expect(failures).toEqual({});
  expect(output).toMatch(/^ok +Trunk +sip:.* answers/m);
  expect(output).toMatch(/^ok +TURN +Each address grants/m);
  expect(output).toMatch(/^ok +SMS events +It accepts the secret/m);
  expect(sent()).toEqual(before);
});

test('it names each service whose setting is wrong, and a silent carrier', async () => {
  const { failures } = await check({
    APP_URL: await addressOf((_request, response) => response.writeHead(404).end()),
    MEDIA_SECRET_KEY: 'wrong',
    // The stand-in offers no STARTTLS.
    SMTP_URL: `${settings().SMTP_URL}?requireTLS=true`,
    PUSH_GATEWAY_TOKEN: 'wrong',
    SMS_PASSWORD: 'wrong',
    SMS_EVENTS_SECRET: 'wrong'.repeat(5),
    GOTENBERG_PASSWORD: 'wrong',
    SWITCH_SOCKET_URL: `${settings().SWITCH_SOCKET_URL}-wrong`,
    SWITCH_SIP_HOST: new URL(working.APP_URL).host,
    TURN_SECRET: 'wrong',
  });
  expect(failures).toEqual({
    'Web app': naming('index.html'),
    Store: naming('MEDIA_SECRET_KEY'),
    Mail: naming('STARTTLS'),
    'Push gateway': naming('PUSH_GATEWAY_TOKEN'),
    'SMS gateway': naming('SMS_PASSWORD'),
    'SMS events': naming('SMS_EVENTS_SECRET'),
    'Word converter': naming('GOTENBERG_PASSWORD'),
    'Switch socket': naming('SWITCH_SOCKET_URL'),
    'Switch SIP port': naming('SWITCH_SIP_HOST'),
    Trunk: naming('does not answer'),
    TURN: naming('TURN_SECRET'),
  });
});

test('it names a wrong secret, a store without CORS and a gateway that is open to all', async () => {
  const { failures } = await check({
    SWITCH_SECRET: 'wrong'.repeat(5),
    MEDIA_BUCKET_URL: await addressOf(({ url }, response) =>
      response.writeHead(url?.includes('Signature') ? 200 : 403).end(),
    ),
    PUSH_GATEWAY_URL: working.APP_URL,
    SMS_GATEWAY_URL: await addressOf(({ socket }) => socket.resetAndDestroy()),
  });
  expect(failures).toMatchObject({
    'Switch control': naming('SWITCH_SECRET'),
    Functions: naming('Switch control'),
    Store: naming('CORS'),
    'Push gateway': naming('Anybody can use it'),
    'SMS gateway': naming('ECONNRESET'),
  });
});

test('it names a switch’s missing modules and wrong clock, and a public bucket', async () => {
  const replies: Record<string, string> = {
    '/rawman': 'Response: Success',
    '/ari/asterisk/modules': JSON.stringify([{ name: 'codec_opus.so', status: 'Running' }]),
    '/ari/asterisk/ping': JSON.stringify({ timestamp: new Date(Date.now() + 3_600_000) }),
  };
  const { failures } = await check({
    SWITCH_CONTROL_URL: await addressOf(({ url }, response) => response.end(replies[url!])),
    MEDIA_BUCKET_URL: working.APP_URL,
  });
  expect(failures).toMatchObject({
    'Switch modules': naming('chan_pjsip.so'),
    'Switch clock': naming('NTP'),
    Store: naming('Make it private'),
  });
  expect(failures['Switch modules']).not.toContain('codec_opus');
});
