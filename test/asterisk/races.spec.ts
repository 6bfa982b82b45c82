// ─── Asterisk test: a hang-up at the very moment of the answer ───────────────

import { readdirSync, readFileSync } from 'node:fs';

import { fromRoot } from '#scripts/paths';
import { seatRobin } from '../support/asterisk/deskCall';
import { callLogOf, presenceOf } from '../support/callRecords';
import { expect, test, TONES } from '../support/telephony/fixtures';

const ROUNDS = 12;

test('calls dropped as they are answered leave the switch and the records sound', async ({
  trunk,
  deskPhone,
}) => {
  const { robin, direct, desk, device } = await seatRobin(deskPhone);
  for (let round = 0; round < ROUNDS; round++) {
    const caller = await trunk.call(direct);
    const callee = (await desk.nextCall()).answer();
    await (round % 2 ? caller : callee).hangUp();
    await caller.hangUp();
    await callee.ended();
  }

  await expect(async () => {
    const log = await callLogOf(robin);
    const missed = log.filter(({ direction }) => direction === 'missed');
    expect(log).toHaveLength(ROUNDS);
    expect(device.alerts()).toHaveLength(missed.length);
    expect(await presenceOf(robin)).toEqual([]);
  }).toPass({ timeout: 30_000 });

  await trunk.call(direct, { tone: TONES.low });
  await (await desk.nextCall()).answer().hears(TONES.low);
});

// The deadlock that this causes is too rare for a test to wait for.
test('the dialplan never calls a function while it holds another channel’s lock', () => {
  for (const file of readdirSync(fromRoot('switch/dialplan'))) {
    const dialplan = readFileSync(fromRoot('switch/dialplan', file), 'utf8');
    // The one exception reads a field of the channel itself, and so waits for no other thread.
    expect(dialplan).not.toMatch(/IMPORT\(.*?\},(?!CHANNEL\(onhold\))\w+\(/);
  }
});
