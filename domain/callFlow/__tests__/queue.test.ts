// ─── Test: queues ────────────────────────────────────────────────────────────

import { MAX_QUEUE_MEMBERS } from '../../model/callHandling';
import { SIP_ACCOUNTS } from '../../model/sipAccount';
import { MAX_REPLY_BYTES } from '../../switchContract/steps';
import { sayNumber } from '../flow/prompts';
import { reviewTickets, type Switchboard } from '../routing/queue/dispatch';
import { COMPANY_ID, Office, SHARED_BOX_ID, type Worker } from './office';
import { callIn, CUSTOMER, MONDAY_10AM, pathOf, type PretendCall } from './pretendCall';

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

/** Reviews the queues as the server does, and lets each redirected caller ask for their step. */
async function review(...calls: PretendCall[]) {
  const board: Switchboard = {
    now: () => calls[0].now,
    newSetup: () => office,
    changeCall: (callId, change) => calls.find(({ id }) => id === callId)!.change(change),
  };
  await reviewTickets(
    board,
    COMPANY_ID,
    calls.flatMap(({ records }) => records.tickets),
  );
  for (const call of calls.filter(({ call: { legs } }) => legs[0].redirecting)) {
    await call.ask({ type: 'commanded', commandId: 'c1' });
  }
}

async function callersOf(...numbers: string[]) {
  const calls = [];
  for (const [n, e164] of numbers.entries()) {
    calls.push(await callIn(office, e164, { at: MONDAY_10AM + n }));
  }
  return calls;
}

const setBusy = (isBusy: boolean) =>
  team.forEach(({ extension }) => (extension.liveCallIds = isBusy ? ['another'] : []));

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
  ['is on Do Not Disturb', () => (team[0].extension.doNotDisturb = true)],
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
  expect(call.step).toMatchObject({ do: 'music' });

  team[0].extension.userId = null;
  await review(call.pass(6));
  expect(call.path).toContain('waited 6 s → nobody to take the call → voicemail');
});

test('only the member who answers gets a row, with the wait in its path', async () => {
  const call = await callIn(office, office.addQueue(team).e164);
  await call.pass(14).answer(team[1].app);
  expect(call.records).toMatchObject({ tickets: [], presence: { liveCallIds: [team[1].id] } });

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
  const { e164 } = office.addQueue([team[0]]);
  const first = await callIn(office, e164);
  const second = await callIn(office, e164, { at: MONDAY_10AM + 1000 });
  const third = await callIn(office, e164, { at: MONDAY_10AM + 2000 });
  expect([first, second, third].map(({ step }) => step.do)).toEqual(['ring', 'music', 'music']);

  await first.hangUp();
  await review(third, second);
  expect([second.step.do, third.step.do]).toEqual(['ring', 'music']);
});

test.each([
  ['simultaneous', [[0, 3], [1], [2]]],
  ['rotating', [[0], [1], [2]]],
] as const)('a %s queue divides its free agents among its callers', async (strategy, shares) => {
  const { e164 } = office.addQueue(team, { strategy });
  setBusy(true);
  const calls = await callersOf(e164, e164, e164);

  setBusy(false);
  await review(...calls);
  expect(calls.map(({ step }) => step)).toMatchObject(
    shares.map((places) => ringing(...places.map((place) => team[place]))),
  );
});

test('an agent in two queues is offered the caller who has waited longest', async () => {
  const [sales, support] = [office.addQueue([team[0]]), office.addQueue([team[0]])];
  setBusy(true);
  const calls = await callersOf(support.e164, sales.e164);

  setBusy(false);
  await review(...calls);
  expect(calls.map(({ step }) => step.do)).toEqual(['ring', 'music']);
});

test('an agent who is added just as a ring ends is rung next, without a rest', async () => {
  team[1].extension.liveCallIds = ['another'];
  const call = await callIn(office, office.addQueue(team.slice(0, 2)).e164);
  setBusy(false);
  await review(call.pass(10));
  expect(call.effectsOf('addToRing')).toMatchObject([{ addition: { firstPlace: 2 } }]);
  expect(await call.finish('busy')).toMatchObject(ringing(team[1]));
});

test('a caller hears their position after 5 s, and then every minute', async () => {
  const { e164 } = office.addQueue(team, { maxWaitSec: 600 });
  setBusy(true);
  const [first, second] = await callersOf(e164, e164);
  expect(second.step).toMatchObject({ do: 'music', seconds: 5, queueSeconds: 600 });
  expect(await second.waitOut()).toMatchObject({
    sounds: ['queue-thereare', 'digits/2', 'queue-callswaiting'],
  });
  expect(await second.waitOut()).toMatchObject({ do: 'music', seconds: 60 });

  await first.hangUp();
  expect(await second.waitOut()).toMatchObject({ sounds: ['queue-youarenext'] });
});

test.each([
  [13, '13'],
  [40, '40'],
  [121, '1 hundred 20 1'],
])('position %i is said as %s', (position, words) => {
  expect(sayNumber(position)).toEqual(words.split(' ').map((word) => `digits/${word}`));
});

test('a caller who gives up leaves the length of their wait', async () => {
  const call = await callIn(office, office.addQueue(team).e164);
  await call.pass(9).hangUp();
  expect(call.records.callRecords).toMatchObject([{ queueWaitSec: 9 }]);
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
  while (call.step.do !== 'ring') await call.waitOut();
  expect(call.now - MONDAY_10AM).toBe(15_000);
});

test('the wait ends on time, and everyone who was rung has missed the call once', async () => {
  const call = await callIn(office, office.addQueue(team, { maxWaitSec: 40 }).e164);
  while (call.step.queueSeconds) await call.waitOut();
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
