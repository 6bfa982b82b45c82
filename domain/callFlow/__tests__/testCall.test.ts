// ─── Tests: the test call ────────────────────────────────────────────────────

import { SIP_ACCOUNTS } from '../../model/sipAccount';
import { testCallId } from '../../testCall';
import { placeTestCall, usersRungByTest } from '../features/testCall';
import { Office, type Worker } from './office';
import { MONDAY_10AM, PretendCall } from './pretendCall';

const NO_RECORDS = { activeCalls: [], callLogs: [], callRecords: [], ringingCalls: [] };

let office: Office;
let robin: Worker;
let call: PretendCall;

beforeEach(async () => {
  office = new Office();
  robin = office.hire('101');
  office.rowsOf(SIP_ACCOUNTS).get(robin.app)!.deviceId = 'phone';
  call = new PretendCall(office, MONDAY_10AM, testCallId('1'));
  await call.change((flow) => placeTestCall(flow, robin, robin.app));
  await call.ask({ type: 'commanded', commandId: 'c1' });
});

test('after the wait it wakes and rings one app, whatever the user’s settings', async () => {
  office.addAccount(robin.user.id, 'app');
  office.addRule(robin, { action: 'voicemail' });
  robin.extension.doNotDisturb = true;
  expect(call.step).toEqual({ do: 'wait', seconds: 10 });
  expect(call.effectsOf('wakeUp')).toEqual([]);

  expect(await call.waitOut()).toMatchObject({ do: 'ring', accounts: [robin.app] });
  expect(call.effectsOf('wakeUp')).toMatchObject([{ userIds: [robin.user.id], deviceId: 'phone' }]);
  expect(usersRungByTest(call.call)).toEqual([robin.user.id]);
});

test.each(['timeout', 'busy'])('a ring that ends as %s is no missed call', async (outcome) => {
  await call.waitOut();
  expect(await call.finish(outcome)).toMatchObject({ do: 'hangUp' });

  expect(call.call.endedAt).not.toBeNull();
  expect(call.records).toMatchObject(NO_RECORDS);
  expect(call.effectsOf('alertMissedCall')).toEqual([]);
  expect(usersRungByTest(call.call)).toEqual([]);
});

test('an answered one shows its user as on a call, and is then forgotten', async () => {
  await call.waitOut();
  await call.answer(robin.app);
  expect(call.records.presence.liveCallIds).toEqual([robin.id]);
  expect(call.effects.map(({ kind }) => kind)).toEqual(['originate', 'wakeUp']);

  await call.hangUp({ legId: 'callee' });
  await call.finish();
  expect(call.call.endedAt).not.toBeNull();
  expect(call.records).toMatchObject({ ...NO_RECORDS, presence: { liveCallIds: [] } });
});

test('a device that signs out during the wait is left alone', async () => {
  office.rowsOf(SIP_ACCOUNTS).delete(robin.app);
  expect(await call.waitOut()).toMatchObject({ do: 'hangUp' });
  expect(call.effectsOf('wakeUp')).toEqual([]);
});
