// ─── Test: queues ────────────────────────────────────────────────────────────

import { MAX_QUEUE_MEMBERS } from '../../model/callHandling';
import { SIP_ACCOUNTS } from '../../model/sipAccount';
import { MAX_REPLY_BYTES } from '../../switchContract/steps';
import { Office, SHARED_BOX_ID, type Worker } from './office';
import { callIn, CUSTOMER, MONDAY_10AM, pathOf } from './pretendCall';

const LONGEST_SIGNED_URL = 700;

let office: Office;
let team: Worker[];
beforeEach(() => {
  office = new Office();
  team = ['101', '102', '103', '104'].map((number) => office.hire(number));
});

const ringing = (...members: Worker[]) => ({
  accounts: members.flatMap(({ app, desk }) => [app, desk]),
  holdMusic: 'default',
  playsMusic: true,
});

test('only members who are free and take queue calls are rung', async () => {
  team[0].extension.takesQueueCalls = false;
  team[1].extension.doNotDisturb = true;
  team[2].extension.liveCallIds = ['another'];
  const { step } = await callIn(office, office.addQueue(team).e164);
  expect(step).toMatchObject(ringing(team[3]));
});

test.each(['simultaneous', 'rotating'] as const)(
  'a %s queue does not ring a member who has blocked the caller',
  async (strategy) => {
    team[0].user.preferences.blockedNumbers = [CUSTOMER];
    const { e164 } = office.addQueue(team.slice(0, 2), { strategy });
    expect((await callIn(office, e164)).step).toMatchObject(ringing(team[1]));
  },
);

test.each([
  ['has left the company', () => (team[0].extension.userId = null)],
  ['has stopped taking queue calls', () => (team[0].extension.takesQueueCalls = false)],
  ['has no phone', () => office.rowsOf(SIP_ACCOUNTS).clear()],
  ['has blocked the caller', () => (team[0].user.preferences.blockedNumbers = [CUSTOMER])],
])('nobody waits in a queue whose only member %s', async (_why, arrange) => {
  arrange();
  const call = await callIn(office, office.addQueue([team[0]]).e164);
  expect(call.path).toBe(
    'Sales line → Sales queue → nobody to take the call → voicemail for Enquiries',
  );
});

test('a caller waits for a member who is busy, but not once that member has left', async () => {
  team[0].extension.liveCallIds = ['another'];
  const call = await callIn(office, office.addQueue([team[0]]).e164);
  expect(await call.waitOut()).toMatchObject({ do: 'music' });

  team[0].extension.userId = null;
  await call.waitOut();
  expect(call.path).toContain('waited 6 s → nobody to take the call → voicemail');
});

test('only the member who answers gets a row, with the wait in its path', async () => {
  const call = await callIn(office, office.addQueue(team).e164);
  await call.pass(14).answer(team[1].app);
  expect(call.records).toMatchObject({ tickets: [], busyExtensionIds: [team[1].id] });

  await call.pass(60).hangUp();
  await call.hangUp({ legId: 'callee' });
  const { callLogs } = call.records;
  expect(callLogs).toMatchObject([{ extensionId: team[1].id, durationSec: 60 }]);
  expect(pathOf(callLogs[0])).toBe(
    'Sales line → Sales queue, waited 14 s → answered by Person 102',
  );
});

test('a rotating queue takes turns, within a call and from one call to the next', async () => {
  const { e164 } = office.addQueue(team.slice(0, 3), { strategy: 'rotating' });
  const first = await callIn(office, e164);
  expect(first.step).toMatchObject(ringing(team[0]));
  expect(await first.waitOut()).toMatchObject(ringing(team[1]));
  await first.answer(team[1].desk);

  const second = await callIn(office, e164, { at: first.now });
  expect(second.step).toMatchObject(ringing(team[2]));
  expect(await second.waitOut()).toMatchObject(ringing(team[0]));
});

test('callers are served in the order that they came', async () => {
  const { e164 } = office.addQueue(team);
  const first = await callIn(office, e164);
  const second = await callIn(office, e164, { at: MONDAY_10AM + 1000 });
  const third = await callIn(office, e164, { at: MONDAY_10AM + 2000 });
  expect([first, second, third].map(({ step }) => step.do)).toEqual(['ring', 'music', 'music']);

  await first.hangUp();
  expect(await third.waitOut()).toMatchObject({ do: 'music' });
  expect(await second.waitOut()).toMatchObject({ do: 'ring' });
});

test('a caller whom the switch has lost does not hold up the line', async () => {
  const { e164 } = office.addQueue(team, { maxWaitSec: 600 });
  await callIn(office, e164);
  const later = await callIn(office, e164, { at: MONDAY_10AM + 50_000 });
  expect(later.step.do).toBe('ring');
});

test('after a ring that fails at once, the caller hears music before the next', async () => {
  const call = await callIn(office, office.addQueue(team).e164);
  expect(await call.finish('unavailable')).toMatchObject({ do: 'music' });
  expect(await call.waitOut()).toMatchObject({ do: 'ring' });
});

test('the wait ends on time, and everyone who was rung has missed the call once', async () => {
  const call = await callIn(office, office.addQueue(team, { maxWaitSec: 40 }).e164);
  await call.waitOut();
  await call.waitOut();
  expect(call.path).toBe('Sales line → Sales queue, waited 40 s → voicemail for Enquiries');
  await call.hangUp();
  expect(call.effectsOf('alertMissedCall')).toHaveLength(team.length);
});

test.each([
  ['does not answer', '+442079460556', 2],
  ['is barred', '+12025550123', 1],
])('when the overflow number %s, the box takes a message', async (_why, overflowE164, rings) => {
  const overflow = { maxWaitSec: 5, overflowAction: 'forward', overflowE164 } as const;
  const call = await callIn(office, office.addQueue(team, overflow).e164);
  for (let ring = 0; ring < rings; ring++) await call.waitOut();
  expect(call.boxId).toBe(SHARED_BOX_ID);
});

test('the largest queue, with every device, fits in the switch’s reply', async () => {
  const members = Array.from({ length: MAX_QUEUE_MEMBERS }, (_, n) => office.hire(`${200 + n}`));
  for (const { user } of [...members, ...members]) office.addAccount(user.id, 'app');
  office.addMusic('tune.wav');
  office.urlOf = async () => 'u'.repeat(LONGEST_SIGNED_URL);

  const { step } = await callIn(office, office.addQueue(members).e164, {
    fromName: '名'.repeat(200),
  });
  expect(step).toHaveProperty('accounts.length', 4 * MAX_QUEUE_MEMBERS);
  expect(Buffer.byteLength(JSON.stringify(step))).toBeLessThan(MAX_REPLY_BYTES);
});
