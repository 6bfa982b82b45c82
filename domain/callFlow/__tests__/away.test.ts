// ─── Test: Away, timed Do Not Disturb, and where calls go now ────────────────

import fc from 'fast-check';

import { settingThatBars } from '../../destinationPolicy';
import { extensionScope, mediaKey, SERVER } from '../../mediaKeys';
import { greetingsOf, type Greeting } from '../../model/audio';
import { eventsOfType } from '../../model/callEvent';
import type { Away } from '../../model/extension';
import { rulesOfExtension } from '../../queries/calls';
import { canCover, whereCallsGo } from '../../whereCallsGo';
import { anyPlan, buildOffice } from './anyOffice';
import { COMPANY_ID, Office, type Worker } from './office';
import { callIn, CUSTOMER, dialOut, MONDAY_10AM, MONDAY_8PM } from './pretendCall';

let office: Office;
let robin: Worker;
let sam: Worker;
beforeEach(() => {
  office = new Office();
  robin = office.hire('101', 'Robin Hale');
  sam = office.hire('102', 'Sam Okafor');
});

function goAway({ extension }: Worker, details: Partial<Away> = {}) {
  extension.away = { until: MONDAY_8PM, coverId: null, greetingId: null, ...details };
}

function addGreeting(id: string) {
  const key = mediaKey(extensionScope(COMPANY_ID, robin.id), SERVER, `${id}.wav`);
  return office.put(greetingsOf(COMPANY_ID), { id, mediaKey: key } as Greeting).id;
}

test('the cover is rung in spite of any rule, and the message is for whoever is away', async () => {
  office.addRule(robin, { action: 'voicemail' });
  goAway(robin, { coverId: sam.id });
  const call = await callIn(office, robin.e164, { fromName: 'Eleanor' });
  expect(call.step).toMatchObject({
    accounts: [sam.app, sam.desk],
    callerName: 'Eleanor for Robin Hale',
  });

  await call.waitOut();
  expect(call.boxId).toBe(robin.box.id);
  expect(call.path).toContain('Robin Hale (101) → away → forwarded → Sam Okafor (102)');
});

test.each([
  ['Away', () => goAway(robin)],
  [
    'Do Not Disturb',
    () => Object.assign(robin.extension, { doNotDisturb: true, doNotDisturbUntil: MONDAY_8PM }),
  ],
])('%s holds back direct and queue calls until the instant that it ends', async (_name, begin) => {
  begin();
  const queue = office.addQueue([robin, sam]);
  const ring = (e164: string, at: number) => callIn(office, e164, { at });

  expect((await ring(robin.e164, MONDAY_8PM - 1)).boxId).toBe(robin.box.id);
  expect((await ring(queue.e164, MONDAY_8PM - 1)).records.presence.ringingCallIds).toEqual([
    sam.id,
  ]);
  expect((await ring(robin.e164, MONDAY_8PM)).records.presence.ringingCallIds).toEqual([robin.id]);
  expect((await ring(queue.e164, MONDAY_8PM)).records.presence.ringingCallIds).toContain(robin.id);
});

test.each([
  ['is away too', () => goAway(sam, { coverId: office.hire('103').id })],
  ['is covered by the same person', () => goAway(sam, { coverId: robin.id })],
  ['forwards back', () => office.addRule(sam, { action: 'forward', targetId: robin.id })],
  ['is not to be disturbed', () => (sam.extension.doNotDisturb = true)],
  ['has left', () => (sam.extension.userId = null)],
  ['has been deleted', () => goAway(robin, { coverId: 'gone' })],
])('with a cover who %s, the absent person’s box answers', async (_why, arrange) => {
  goAway(robin, { coverId: sam.id });
  arrange();
  expect((await callIn(office, robin.e164)).boxId).toBe(robin.box.id);
});

test('the cover can leave a message, and a blocked caller still hears busy', async () => {
  goAway(robin, { coverId: sam.id });
  robin.user.preferences.blockedNumbers = [CUSTOMER];
  expect((await dialOut(office, sam.app, '101')).boxId).toBe(robin.box.id);
  expect((await callIn(office, robin.e164)).step).toEqual({ do: 'hangUp', cause: 17 });
});

test('the away greeting plays only while it lasts, and while it exists', async () => {
  robin.box.greetingId = addGreeting('usual');
  const heardAt = async (at: number) =>
    JSON.stringify((await callIn(office, robin.e164, { at })).step);
  office.addRule(robin, { action: 'voicemail' });

  goAway(robin, { greetingId: addGreeting('holiday') });
  expect(await heardAt(MONDAY_10AM)).toContain('holiday.wav');
  expect(await heardAt(MONDAY_8PM)).toContain('usual.wav');
  goAway(robin, { greetingId: 'deleted' });
  expect(await heardAt(MONDAY_10AM)).toContain('usual.wav');
});

test('a rule that is switched off gives way to the next', async () => {
  office.addRule(robin, { action: 'voicemail', priority: 1, switchedOff: true });
  office.addRule(robin, { action: 'ring_desk', priority: 2 });
  expect((await callIn(office, robin.e164)).step).toMatchObject({ accounts: [robin.desk] });
});

test.each([
  [5, 5],
  [6, 0],
])('a ring of %i people shows in the presence of %i', async (size, shown) => {
  const team = Array.from({ length: size }, (_, index) => office.hire(`20${index}`));
  const call = await callIn(office, office.addQueue(team).e164);
  expect(call.step).toMatchObject({ do: 'ring' });
  expect(call.records.presence.ringingCallIds).toHaveLength(shown);
});

test('in any office, a call goes where its user was told that it would', async () => {
  const property = fc.asyncProperty(anyPlan, async (plan) => {
    const { office, workers } = buildOffice(plan);
    const [me] = workers;
    me.user.preferences.blockedNumbers = [];
    me.extension.screeningOn = false;
    const rules = await office.list(rulesOfExtension(COMPANY_ID, me.id), 20);
    const bars = (e164: string) => Boolean(settingThatBars(office.company, e164));
    const told = whereCallsGo(me.extension, rules, { ...office.company, bars }, MONDAY_10AM);

    const call = await callIn(office, me.e164);
    const [, next] = eventsOfType(call.call.events, 'extensionReached', 'queueReached');
    const colleague = workers.find(({ id }) => 'id' in told && id === told.id && id !== me.id);
    if (told.to === 'app') {
      expect(call.step).toMatchObject({ accounts: expect.arrayContaining([me.app]) });
    } else if (told.to === 'desk') {
      expect(call.step).toMatchObject({ accounts: [me.desk] });
    } else if (told.to === 'number' && told.e164 !== me.e164) {
      expect(call.step).toMatchObject({ number: told.e164 });
    } else if (told.to === 'queue' && told.id.startsWith('queue')) {
      expect(next).toMatchObject({ queue: { id: told.id } });
    } else if (told.to === 'colleague' && canCover(colleague?.extension, MONDAY_10AM)) {
      expect(next).toMatchObject({ extension: { id: told.id } });
    } else {
      expect(call.boxId).toBe(me.box.id);
    }
  });
  await fc.assert(property, { numRuns: 500 });
});
