// ─── Test: reaching an extension ─────────────────────────────────────────────

import { OFFICE_HOURS } from '#test/support/callHandlingRows';
import { callLogsOf } from '../../model/call';
import { COMPANY_ID, Office, type Worker } from './office';
import { callIn, CUSTOMER, dialOut, MONDAY_8PM, pathOf } from './pretendCall';

const MOBILE = '+447700900777';

let office: Office;
let robin: Worker;
let sam: Worker;
beforeEach(() => {
  office = new Office();
  robin = office.hire('101', 'Robin Hale');
  sam = office.hire('102', 'Sam Okafor');
});

test('with no rule, every device rings for 20 s and then voicemail answers', async () => {
  const call = await callIn(office, robin.e164);
  expect(call.step).toMatchObject({ accounts: [robin.app, robin.desk], seconds: 20 });
  expect(call.effects).toMatchObject([{ kind: 'wakeUp', userIds: [robin.user.id] }]);
  expect(call.records.activeCalls).toMatchObject([{ state: 'ringing', remoteE164: CUSTOMER }]);

  await call.waitOut();
  expect(call.boxId).toBe(robin.box.id);
  await call.waitOut();
  expect(call.records.callLogs).toMatchObject([{ direction: 'missed', durationSec: 0 }]);
  expect(call.effectsOf('alertMissedCall')).toMatchObject([{ alert: { body: '07700 900123' } }]);
  expect(call.path).toBe(
    'Direct line → Robin Hale (101) → rang the app and desk phone → no answer → voicemail for Robin Hale',
  );
});

test.each([
  ['ring_app', ['app']],
  ['ring_desk', ['desk']],
  ['ring_all', ['app', 'desk']],
] as const)('%s rings %j for the rule’s time', async (action, kinds) => {
  office.addRule(robin, { action, ringSeconds: 35 });
  const { step } = await callIn(office, robin.e164);
  expect(step).toMatchObject({ accounts: kinds.map((kind) => robin[kind]), seconds: 35 });
});

test('"weekdays 9 to 17 ring the app, else voicemail" wakes nobody at 20:00', async () => {
  office.addRule(robin, { action: 'voicemail', priority: 2 });
  office.addRule(robin, { action: 'ring_app', priority: 1, schedule: OFFICE_HOURS });
  expect((await callIn(office, robin.e164)).step).toMatchObject({ accounts: [robin.app] });

  const evening = await callIn(office, robin.e164, { at: MONDAY_8PM });
  expect(evening.boxId).toBe(robin.box.id);
  expect(evening.effectsOf('wakeUp')).toEqual([]);
  expect(evening.records.activeCalls).toEqual([]);
});

test('a rule can hand the call to a queue, and one that is answered there is not missed', async () => {
  office.addRule(robin, { action: 'queue', targetId: office.addQueue([sam]).id });
  const call = await callIn(office, robin.e164);
  await call.answer(sam.desk);
  expect(call.records.callLogs).toMatchObject([{ extensionId: robin.id, direction: 'in' }]);
  expect(call.effectsOf('alertMissedCall')).toEqual([]);
});

test('Do Not Disturb takes a message and a blocked number hears busy, with no push', async () => {
  robin.extension.doNotDisturb = true;
  sam.user.preferences.blockedNumbers = [CUSTOMER];
  const quiet = await callIn(office, robin.e164);
  const blocked = await callIn(office, sam.e164, { from: '07700900123' });

  expect(quiet.boxId).toBe(robin.box.id);
  await quiet.hangUp();
  expect(blocked.step).toEqual({ do: 'hangUp', cause: 17 });
  expect([quiet.effects, blocked.effects]).toMatchObject([[{ kind: 'updateRingBack' }], []]);
  expect(pathOf(blocked.records.callLogs[0])).toContain('blocked number');
});

test('an extension with nobody on it takes a message', async () => {
  robin.extension.userId = null;
  expect((await callIn(office, robin.e164)).boxId).toBe(robin.box.id);
});

test.each(['', 'anonymous', '102', 'a/b'])(
  'the caller ID "%s" counts as withheld',
  async (from) => {
    const call = await callIn(office, robin.e164, { from, fromName: 'Sam Okafor' });
    expect(call.step).toMatchObject({ callerNumber: '', callerName: '' });
    await call.hangUp();
    expect(call.effectsOf('alertMissedCall')).toMatchObject([{ alert: { body: 'Withheld' } }]);
  },
);

describe('forwarding', () => {
  test('asks for a key on the verified mobile, and on no other number', async () => {
    office.addRule(robin, { action: 'forward', targetE164: MOBILE, ringSeconds: 5 });
    expect((await dialOut(office, sam.app, '101')).step).not.toHaveProperty('confirm');

    robin.user.mobileNumber = MOBILE;
    expect((await dialOut(office, sam.app, '101')).step).toMatchObject({
      number: MOBILE,
      seconds: 5,
      confirm: ['followme/no-recording', 'followme/options'],
    });
  });

  test('shows the business number, and hides the mobile and the rule from a colleague', async () => {
    office.addRule(robin, { action: 'forward', targetE164: MOBILE, name: 'At the clinic' });
    const call = await dialOut(office, sam.app, '101');
    expect(call.step).toMatchObject({ number: MOBILE, callerNumber: robin.e164 });

    await call.answer('trunk');
    await call.pass(30).hangUp({ legId: 'callee' });
    await call.finish();
    const [samsRow, robinsRow] = call.records.callLogs;
    expect(robinsRow).toMatchObject({ direction: 'in', mode: 'carrier', durationSec: 30 });
    expect(pathOf(robinsRow)).toContain('rule “At the clinic”');
    expect(JSON.stringify(samsRow)).not.toMatch(/900777|clinic/);
  });

  test('to a barred number ends in voicemail, and the path names the setting', async () => {
    office.addRule(robin, { action: 'forward', targetE164: '+449098790000' });
    const call = await callIn(office, robin.e164);
    expect(call.boxId).toBe(robin.box.id);
    expect(call.path).toContain('Premium-rate numbers');
  });

  test('in a loop ends in the box of whoever was called', async () => {
    office.addRule(robin, { action: 'forward', targetId: sam.id });
    office.addRule(sam, { action: 'forward', targetE164: robin.e164 });
    const call = await callIn(office, robin.e164);
    expect(call.boxId).toBe(robin.box.id);
    expect(call.path).toMatch(/forwarding loop → voicemail for Robin Hale$/);
  });

  test('to a mobile that diverts back ends in voicemail', async () => {
    office.addRule(robin, { action: 'forward', targetE164: MOBILE });
    expect((await callIn(office, robin.e164, { from: robin.e164 })).boxId).toBe(robin.box.id);
  });

  test('back to the colleague who is calling takes a message instead', async () => {
    office.addRule(robin, { action: 'forward', targetId: sam.id });
    expect((await dialOut(office, sam.app, '101')).boxId).toBe(robin.box.id);
  });
});

describe.each(['extension', 'direct number'])('forwarding for 5 s to a colleague’s %s', (way) => {
  beforeEach(() => {
    const target = way === 'extension' ? { targetId: sam.id } : { targetE164: sam.e164 };
    office.addRule(robin, { action: 'forward', ringSeconds: 5, ...target });
  });

  test('rings for 5 s, says whom it is for, and ends in the owner’s voicemail', async () => {
    const call = await callIn(office, robin.e164, { fromName: 'Eleanor' });
    expect(call.step).toMatchObject({
      accounts: [sam.app, sam.desk],
      seconds: 5,
      callerNumber: CUSTOMER,
      callerName: 'Eleanor for Robin Hale',
    });
    expect(call.effects).toMatchObject([{ kind: 'wakeUp', userIds: [sam.user.id] }]);
    expect(call.records.activeCalls).toMatchObject([
      { extensionId: sam.id, remoteName: 'Eleanor', forwardedBy: 'Robin Hale' },
    ]);

    await call.waitOut();
    expect(call.boxId).toBe(robin.box.id);
  });

  test('is screened as the owner chose, whatever the colleague chose', async () => {
    sam.extension.screeningOn = true;
    expect((await callIn(office, robin.e164)).step.do).toBe('ring');

    [robin.extension.screeningOn, sam.extension.screeningOn] = [true, false];
    const call = await callIn(office, robin.e164);
    expect(await call.finish('done', { recording: 'name' })).toMatchObject({
      accounts: [sam.app, sam.desk],
      seconds: 5,
      confirm: expect.arrayContaining(['recording:name']),
    });
    await call.finish('busy');
    expect(call.boxId).toBe(robin.box.id);
  });

  test('finds the colleague where their own rule does, on the owner’s terms', async () => {
    office.addRule(sam, { action: 'forward', targetE164: MOBILE, ringSeconds: 60 });
    const call = await callIn(office, robin.e164);
    expect(call.step).toMatchObject({ number: MOBILE, seconds: 5 });
    await call.waitOut();
    expect(call.boxId).toBe(robin.box.id);
  });

  test.each([
    ['has blocked the caller', () => (sam.user.preferences.blockedNumbers = [CUSTOMER])],
    ['is not to be disturbed', () => (sam.extension.doNotDisturb = true)],
    ['has left', () => (sam.extension.userId = null)],
    ['sends calls to voicemail', () => office.addRule(sam, { action: 'voicemail' })],
    [
      'sends calls to a queue',
      () => office.addRule(sam, { action: 'queue', targetId: office.addQueue([sam]).id }),
    ],
  ])('who %s takes a message for the owner, who alone has missed it', async (_why, arrange) => {
    arrange();
    const call = await callIn(office, robin.e164);
    expect(call.boxId).toBe(robin.box.id);
    await call.hangUp();
    expect(call.records.callLogs).toMatchObject([{ extensionId: robin.id, direction: 'missed' }]);
    expect(call.effectsOf('alertMissedCall')).toMatchObject([{ userId: robin.user.id }]);
  });
});

describe('screening', () => {
  beforeEach(() => {
    robin.extension.screeningOn = true;
  });

  test('plays an unknown caller’s name, which is never kept as a message', async () => {
    const call = await callIn(office, robin.e164);
    expect([call.step.do, call.effects]).toEqual(['record', []]);

    await call.finish('done', { recording: 'name' });
    expect(call.step).toMatchObject({ confirm: expect.arrayContaining(['recording:name']) });
    await call.finish('busy');
    expect(call.boxId).toBe(robin.box.id);

    await call.hangUp({ recording: 'name' });
    expect(call.effectsOf('removeRecording')).toMatchObject([{ recording: 'name' }]);
    expect(call.effectsOf('storeVoicemail')).toEqual([]);
  });

  test('rings for no longer than usual, and shows as screened until it is accepted', async () => {
    const call = await callIn(office, robin.e164);
    expect(await call.finish('done', { recording: 'name' })).toMatchObject({ seconds: 20 });
    expect(call.records.activeCalls).toMatchObject([{ state: 'ringing', screened: true }]);

    await call.answer(robin.app);
    expect(call.records.activeCalls[0]).not.toHaveProperty('screened');
  });

  test('lets through colleagues and numbers that the user has called', async () => {
    const earlier = await dialOut(office, robin.app, CUSTOMER);
    await earlier.hangUp();
    office.put(callLogsOf(COMPANY_ID), earlier.records.callLogs[0]);

    for (const { step } of [
      await callIn(office, robin.e164),
      await dialOut(office, sam.app, '101'),
    ]) {
      expect(step.do).toBe('ring');
      expect(step).not.toHaveProperty('confirm');
    }
  });
});
