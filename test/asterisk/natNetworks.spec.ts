// ─── Asterisk tests: the app behind NAT and nginx, 80 ms away and losing packets ───

import type { Page } from '@playwright/test';

import type { IceServer } from '#domain/api/calls';
import { button, inspect } from '../support/app';
import { usingLine } from '../support/appNetwork';
import { expectToHear, openMicrophones, statsOf } from '../support/browserAudio';
import { test } from '../support/network/fixtures';
import { SECURE_SOCKET_URL } from '../support/network/proxy';
import { addOffice, APP_TONE, callCustomer, callScreen, openPhone } from '../support/phoneApp';
import { relayIceServers, startRelay } from '../support/relay';
import { expect, TONES, type Phone, type PhoneCall } from '../support/telephony/fixtures';

/** How often each fault strikes each call. */
const REPEATS = Number(process.env.NAT_REPEATS ?? 2);
const LOSS_PERCENT = 2;

type OpenApp = Parameters<typeof openPhone>[0];
type App = Awaited<ReturnType<typeof openBehindNat>>;

async function openBehindNat(openApp: OpenApp, iceServers: IceServer[] = []) {
  const { employee, direct } = await addOffice();
  const messages: string[] = [];
  const listen = (page: Page) =>
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => messages.push(String(payload))),
    );

  const page = await openPhone(openApp, employee, async (context) => {
    context.on('page', listen);
    await usingLine({ socketUrl: SECURE_SOCKET_URL, iceServers })(context);
  });
  const received = (pattern: RegExp) => messages.filter((text) => pattern.test(text)).length;
  const accepted = (method: string) => received(RegExp(`^SIP/2.0 200.*CSeq: \\d+ ${method}`, 's'));
  return { page, direct, received, accepted };
}

async function takeCall({ page, direct }: App, trunk: Phone) {
  const caller = await trunk.call(direct, { tone: TONES.low });
  await button(page, 'Answer').click();
  await expectToHear(page, TONES.low);
  return caller;
}

/** Changes the far end's tone and back, so that only new sound counts. */
async function expectSoundBothWays(page: Page, farEnd: PhoneCall) {
  for (const tone of [TONES.high, TONES.low]) {
    farEnd.say(tone);
    await expectToHear(page, tone);
  }
  await farEnd.hears(APP_TONE);
}

for (const hasRelay of [false, true]) {
  test.describe(hasRelay ? 'with coturn' : 'with default settings', () => {
    let stopRelay: (() => Promise<void>) | undefined;
    test.beforeAll(async () => (stopRelay = hasRelay ? await startRelay() : undefined));
    test.afterAll(() => stopRelay?.());

    test('calls in and out survive closed sockets and changes of address', async ({
      network,
      openApp,
      trunk,
    }) => {
      test.setTimeout(120_000 + REPEATS * 30_000);
      const open = () => openBehindNat(openApp, hasRelay ? relayIceServers() : []);
      const [dialler, answerer] = await Promise.all([open(), open()]);
      await network.lose(LOSS_PERCENT);
      const calls = [
        { ...dialler, farEnd: await callCustomer(dialler.page, trunk, TONES.low) },
        { ...answerer, farEnd: await takeCall(answerer, trunk) },
      ];

      /** The app mends the socket with an UPDATE, and the media with an INVITE. */
      async function survive(fault: () => unknown, remedy: 'UPDATE' | 'INVITE') {
        const before = calls.map(({ accepted }) => accepted(remedy));
        await fault();
        await Promise.all(
          calls.map(async ({ page, farEnd, accepted }, index) => {
            await expect
              .poll(() => accepted(remedy), { intervals: [100] })
              .toBeGreaterThan(before[index]);
            await expectSoundBothWays(page, farEnd);
            await expect(callScreen(page)).not.toContainText('Reconnecting');
          }),
        );
      }

      for (let round = 1; round <= REPEATS; round++) {
        await test.step(`closed socket ${round}`, () => survive(network.closeSipSockets, 'UPDATE'));
        await test.step(`new address ${round}`, () => survive(network.move, 'INVITE'));
      }
      await test.step('forgotten mapping', () => survive(network.forgetMappings, 'INVITE'));

      for (const { farEnd, received } of calls) {
        await farEnd.hangUp();
        await expect.poll(() => received(/^BYE/), 'the BYE finds the latest socket').toBe(1);
      }
    });
  });
}

test('a call connects while it rings, with no sound until the answer, and mends a path lost meanwhile', async ({
  network,
  openApp,
  trunk,
}) => {
  const { page, direct } = await openBehindNat(openApp);
  const caller = await trunk.call(direct, { tone: TONES.low });
  await expect.poll(() => statsOf(page, 'transport')).toMatchObject([{ dtlsState: 'connected' }]);
  await caller.doesNotHear(APP_TONE);
  expect(caller.state).toBe('ringing');
  expect(await openMicrophones(page)).toBe(0);
  const [{ packetsReceived, packetsSent }] = await statsOf(page, 'transport');
  expect(packetsReceived + packetsSent, 'only the handshake').toBeLessThan(20);

  await network.forgetMappings();
  await button(page, 'Answer').click();
  await caller.answered();
  await expectSoundBothWays(page, caller);
});

test('calls with the carrier use Opus with FEC, and dialling is not challenged', async ({
  network,
  openApp,
  trunk,
}) => {
  const app = await openBehindNat(openApp);
  const { page, received, accepted } = app;
  async function expectFec() {
    const [{ codecId }] = await statsOf(page, 'outbound-rtp');
    expect((await statsOf(page, 'codec')).find(({ id }) => id === codecId)).toMatchObject({
      mimeType: 'audio/opus',
      sdpFmtpLine: expect.stringContaining('useinbandfec=1'),
    });
  }

  const callee = await callCustomer(page, trunk, TONES.low);
  expect(received(/^SIP\/2.0 401.*CSeq: \d+ INVITE/s)).toBe(0);
  await expectFec();
  await callee.hangUp();

  const caller = await takeCall(app, trunk);
  await expectFec();
  await network.lose(LOSS_PERCENT);
  await expect.poll(() => accepted('UPDATE'), 'the switch is offered FEC').toBe(1);
  await expectSoundBothWays(page, caller);
  expect(accepted('INVITE'), 'ICE was not restarted').toBe(1);
});

test('an answer into a dead socket connects, and a dead path ends the call after 15 s', async ({
  network,
  openApp,
  trunk,
}) => {
  const { page, direct, received } = await openBehindNat(openApp);
  const caller = await trunk.call(direct, { tone: TONES.low });
  await expect.poll(() => received(/^INVITE/)).toBe(1);
  await network.move();
  await button(page, 'Answer').click();
  await expectToHear(page, TONES.low);
  await caller.hears(APP_TONE);

  const cutAt = Date.now();
  await network.lose(100);
  await expect(callScreen(page)).toContainText('Reconnecting');
  const ends = [caller.ended(25_000), expect(callScreen(page)).toContainText('Call dropped')];
  for (const tookMs of await Promise.all(ends.map((end) => end.then(() => Date.now() - cutAt)))) {
    expect(tookMs).toBeGreaterThan(13_000);
    expect(tookMs).toBeLessThan(20_000);
  }
  expect(await openMicrophones(page)).toBe(0);
  await network.lose(0);
  await inspect(page, 'call-dropped');
});
