// ─── Asterisk test: waiting in a queue while Functions are down or slow ──────

import { setTimeout as delay } from 'node:timers/promises';

import { REPLY_DEADLINE_SECONDS } from '#domain/switchContract/steps';
import { bringBack, hang, takeDown, undoFaults } from '../support/asterisk/faults';
import { addQueue, addToneMusic, linkDesk } from '../support/callHandling';
import { addCompany, addEmployee } from '../support/company';
import { expect, test, TONES } from '../support/telephony/fixtures';

const [FIRST, SECOND, THIRD] = [1, 2, 3].map((last) => `+44770090000${last}`);
const MUSIC = TONES.highest;
/** By then each caller has asked for their position, and the switch has run out of tries. */
const OUTAGE_MS = 8000;
const LONGEST_GAP_MS = 1500;

test.afterEach(undoFaults);

test('callers keep their music and their place', async ({ trunk, deskPhone }) => {
  test.slow();
  const company = await addCompany();
  await addToneMusic(company, MUSIC);
  const robin = await addEmployee(company, '101');
  const desk = await deskPhone(await linkDesk(robin));
  const { e164 } = await addQueue(company, {
    memberExtensionIds: [robin.extensionId],
    overflowBoxId: robin.extension.voicemailBoxId,
    maxWaitSec: 300,
  });

  const first = await trunk.call(e164, { from: FIRST });
  (await desk.nextCall()).answer(TONES.low);
  await first.hears(TONES.low);
  const second = await trunk.call(e164, { from: SECOND });
  await second.hears(MUSIC);
  const third = await trunk.call(e164, { from: THIRD });
  await third.hears(MUSIC);

  await takeDown('functions');
  await second.hears(MUSIC);
  const since = Date.now();
  await delay(OUTAGE_MS);
  await hang('functions');
  await delay((REPLY_DEADLINE_SECONDS - 1) * 1000);
  await bringBack('functions');

  for (const caller of [second, third]) {
    const times = [since, ...caller.timesOf(MUSIC, since), Date.now()];
    const gaps = times.slice(1).map((time, place) => time - times[place]);
    expect(Math.max(...gaps)).toBeLessThan(LONGEST_GAP_MS);
  }

  await first.hangUp();
  for (const [caller, number] of [
    [second, SECOND],
    [third, THIRD],
  ] as const) {
    const offered = await desk.nextCall();
    expect(offered.callerNumber).toBe(number);
    offered.answer(TONES.low);
    await caller.hears(TONES.low);
    await caller.hangUp();
  }
});
