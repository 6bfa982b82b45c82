// ─── Test: what the switch took while the server was down ────────────────────

import { COMPANY_ID, Office, SHARED_BOX_ID, type Worker } from './office';
import { callIn, CUSTOMER, MONDAY_10AM, PretendCall } from './pretendCall';

let office: Office;
let robin: Worker;
beforeEach(() => {
  office = new Office();
  robin = office.hire('101', 'Robin Hale');
});

describe('a message', () => {
  async function leaveWhileDown(to: string, call = new PretendCall(office)) {
    const ending = { serverDownSince: MONDAY_10AM, to, from: CUSTOMER, recording: 'message' };
    await call.pass(40).hangUp(ending);
    await call.hangUp(ending);
    return call;
  }
  const boxesOf = (call: PretendCall) =>
    call.effectsOf('storeVoicemail').map(({ details }) => details.boxId);

  test('reaches the extension’s box, with a missed call', async () => {
    const call = await leaveWhileDown(robin.e164);
    expect(boxesOf(call)).toEqual([robin.box.id]);
    expect(call.records.callLogs).toMatchObject([{ direction: 'missed', startedAt: MONDAY_10AM }]);
  });

  test('follows a menu to its queue’s box, also when the caller had reached the menu', async () => {
    const menu = [{ digit: '1', kind: 'queue' as const, target: office.addQueue([robin]).id }];
    const { e164 } = office.addReceptionist({ menu });
    expect(boxesOf(await leaveWhileDown(e164))).toEqual([SHARED_BOX_ID]);
    expect(boxesOf(await leaveWhileDown(e164, await callIn(office, e164)))).toEqual([
      SHARED_BOX_ID,
    ]);
  });

  test('is thrown away on the access number, which only personal mobiles ring', async () => {
    robin.user.role = 'admin';
    const call = await leaveWhileDown(office.addNumber('carrierAccess', null));
    expect(call.effects).toEqual([{ kind: 'removeRecording', recording: 'message' }]);
    expect(call.records.callLogs).toEqual([]);
  });

  test('goes to an admin when the number leads to no box', async () => {
    robin.user.role = 'admin';
    expect(boxesOf(await leaveWhileDown(office.addReceptionist().e164))).toEqual([robin.box.id]);
  });
});

describe('a fax', () => {
  async function address(to: string) {
    const call = new PretendCall(office);
    const taken = { serverDownSince: call.now, to, from: CUSTOMER, recording: 'pages' };
    await call.hangUp({ callId: `fax-${call.id}`, ...taken });
    return call.effectsOf('fileFax')[0]?.fax;
  }

  test('goes to the extension that has the number, be it for faxes or for calls', async () => {
    for (const to of [office.addNumber('fax', robin.id), robin.e164]) {
      const expected = { companyId: COMPANY_ID, extensionId: robin.id, remoteE164: CUSTOMER };
      expect(await address(to)).toMatchObject(expected);
    }
  });

  test('goes to an admin when the number is nobody’s own', async () => {
    const sam = office.hire('102', 'Sam Okoro');
    sam.user.role = 'admin';
    expect(await address(office.addReceptionist().e164)).toMatchObject({ extensionId: sam.id });
  });
});
