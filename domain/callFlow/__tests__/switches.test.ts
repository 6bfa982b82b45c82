// ─── Tests: calls in a deployment with several switches ──────────────────────

import { CALL_CUT_OFF } from '../../model/call';
import { CALLS } from '../../model/callState';
import { attendeesOf, type Attendee } from '../../model/meeting';
import { SWITCHES, type SwitchState } from '../../model/switch';
import { switchIdOfRoom } from '../../switches';
import { awaitsResult, cutOffCall } from '../engine/vanished';
import { placeTestCall } from '../features/testCall';
import { COMPANY_ID, Office, type Worker } from './office';
import { CUSTOMER, PretendCall } from './pretendCall';

const [DRAINING, DOWN] = [{ isDraining: true }, { downSince: 1 }];
const TO_HOME = { do: 'passOn', switchId: 'home' };

let office: Office;
let robin: Worker;

beforeEach(() => {
  office = new Office();
  office.company.switchIds = ['home', 'standby'];
  robin = office.hire('101');
});

const mark = (id: string, state: Partial<SwitchState>) => office.put(SWITCHES, { id, ...state });

async function startOn(switchId: string | undefined, fields: object = {}) {
  const call = new PretendCall(office);
  const start = { type: 'start', account: 'trunk', to: robin.e164, from: CUSTOMER };
  await call.ask({ ...start, switchId, ...fields });
  return call;
}

async function talkOnHome(fields: object = {}) {
  const call = await startOn('home', fields);
  await call.answer(robin.desk);
  return call.pass(60);
}

const cutOff = (call: PretendCall) => call.change((flow) => cutOffCall(flow, call.now));

describe('passing on', () => {
  test.each([
    [{}, {}, 'home'],
    [DRAINING, {}, 'standby'],
    [DOWN, {}, 'standby'],
    [DRAINING, DOWN, 'home'],
    [DOWN, DRAINING, 'standby'],
    [DOWN, DOWN, 'home'],
  ])('with home %j and standby %j, a call goes to %s', async (home, standby, switchId) => {
    mark('home', home);
    mark('standby', standby);
    expect((await startOn(undefined)).step).toEqual({ do: 'passOn', switchId });
  });

  test('stores nothing, wakes nobody and charges nothing', async () => {
    for (const fields of [{}, { account: robin.app, to: CUSTOMER }]) {
      const { step, call, effects } = await startOn('standby', fields);
      expect([step, call.legs, call.payerIds, effects]).toEqual([TO_HOME, [], [], []]);
    }
  });

  test('happens once: a leg that came by the link stays', async () => {
    const { step, call } = await startOn('standby', { account: 'trunk-link' });
    expect(step).toMatchObject({ do: 'ring', otherSwitchId: 'home' });
    expect(call.switchId).toBe('standby');
  });

  test('tries the standby when the home is unreached, and then lets the carrier try', async () => {
    expect((await startOn('standby', { unreached: '/home' })).step.do).toBe('ring');
    expect((await startOn('third', { unreached: '/home' })).step).toEqual({
      do: 'passOn',
      switchId: 'standby',
    });
    expect((await startOn('third', { unreached: '/home/standby' })).step).toEqual({
      do: 'hangUp',
      cause: 34,
    });
  });

  test('leaves an emergency call where it was dialled', async () => {
    const { step } = await startOn('standby', { account: robin.desk, to: '999' });
    expect(step).toMatchObject({ do: 'ring', emergency: true });
  });

  test('keeps a desk phone’s second call beside its first, on a draining switch', async () => {
    const { id, call } = await talkOnHome();
    office.put(CALLS, { id, state: JSON.stringify(call) });
    robin.extension.liveCallIds = [id];
    mark('home', DRAINING);

    const dialFrom = (account: string) => startOn('standby', { account, to: CUSTOMER });
    expect((await dialFrom(robin.desk)).step).toEqual(TO_HOME);
    expect((await dialFrom(robin.app)).step.do).toBe('ring');
  });

  test('never concerns a company that was not moved, on the first switch', async () => {
    delete office.company.switchIds;
    const find = jest.spyOn(office, 'find');
    const { step } = await startOn(undefined);
    expect(step).toMatchObject({ do: 'ring' });
    expect(step).not.toHaveProperty('otherSwitchId');
    expect(find).not.toHaveBeenCalledWith(SWITCHES, expect.anything());
  });
});

test('a ring does not look for phones on a switch that is down', async () => {
  mark('standby', DOWN);
  expect((await startOn('home')).step).not.toHaveProperty('otherSwitchId');
});

test('a call that the server begins is on the serving switch', async () => {
  mark('home', DRAINING);
  const call = new PretendCall(office);
  await call.change((flow) => placeTestCall(flow, robin, robin.app));
  expect(call.call.switchId).toBe('standby');
});

test('a room stays with its people on a draining switch, but not on a dead one', async () => {
  const room = () => switchIdOfRoom(office, office.company, 'review');
  mark('home', DRAINING);
  expect(await room()).toBe('standby');

  const attendees = attendeesOf({ companyId: COMPANY_ID, meetingId: 'review' });
  office.put(attendees, { id: 'dialling', legId: null } as Attendee);
  office.put(attendees, { id: 'there', legId: 'home-1767607200.4' } as Attendee);
  expect(await room()).toBe('home');

  mark('home', DOWN);
  expect(await room()).toBe('standby');
});

describe('a switch that dies', () => {
  test('has its call logged, and Call back offered once', async () => {
    const call = await talkOnHome();
    await cutOff(call);
    await cutOff(call);

    const [row] = call.records.callLogs;
    expect(row).toMatchObject({ direction: 'in', durationSec: 60 });
    expect(call.records.activeCalls).toMatchObject([{ state: 'ended', notice: CALL_CUT_OFF }]);
    expect(call.effectsOf('alertMissedCall')).toMatchObject([
      { userId: robin.user.id, alert: { title: CALL_CUT_OFF, target: { callLogId: row.id } } },
    ]);
    expect(call.effectsOf('hangUp')).toEqual([]);
  });

  test('corrects the log with an earlier true ending, and not with a later one', async () => {
    const call = await talkOnHome();
    await cutOff(call);
    await call.hangUp({ legId: 'callee', at: call.now - 20_000 });
    expect(awaitsResult(call.call)).toBe(true);
    await call.pass(3600).hangUp();

    expect(call.records.callLogs).toMatchObject([{ durationSec: 40 }]);
    expect(call.records.callRecords).toMatchObject([{ endedAt: call.now - 3_600_000 }]);
    expect(awaitsResult(call.call)).toBe(false);
  });

  test('delivers the message that it was recording once, however late', async () => {
    const call = await startOn('home');
    while (call.step.do !== 'record') await call.waitOut();
    await cutOff(call);
    expect(awaitsResult(call.call)).toBe(true);

    await call.hangUp({ recording: 'message' });
    await call.hangUp({ recording: 'message' });
    expect(call.effectsOf('storeVoicemail')).toMatchObject([{ details: { boxId: robin.box.id } }]);
    expect(call.records.callLogs).toMatchObject([{ outcome: 'voicemail' }]);
  });

  test('keeps a call that it has spoken of since', async () => {
    const call = await startOn('home');
    await call.change((flow) => cutOffCall(flow, call.now - 1));
    expect(call.call.endedAt).toBeNull();
  });

  test.each([
    [44, CALL_CUT_OFF],
    [16, null],
  ])('shows in a link’s ending with cause %i as %s, in either order', async (cause, notice) => {
    const endings = [{ account: 'trunk-link', cause }, { legId: 'callee' }];
    for (const order of [endings, endings.toReversed()]) {
      const call = await talkOnHome({ account: 'trunk-link' });
      for (const ending of order) await call.hangUp(ending);
      expect(call.records.activeCalls).toMatchObject([{ state: 'ended', notice }]);
    }
  });
});
