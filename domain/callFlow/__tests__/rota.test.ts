// ─── Test: ringing an on-call rota ───────────────────────────────────────────

import { answerersOf } from '../../answerers';
import { CALL_CUT_OFF } from '../../model/call';
import { missIn } from '../../ringBack/miss';
import { TRUNK } from '../../switchContract/events';
import { runTrial } from '../engine/trial';
import { cutOffCall } from '../engine/vanished';
import { COMPANY_ID, Office, SHARED_BOX_ID, type Worker } from './office';
import { callIn, dialOut, MONDAY_8PM, pathOf, type PretendCall } from './pretendCall';

const MOBILE = '+447700900777';

let office: Office;
let robin: Worker, sam: Worker, ada: Worker;
let e164: string;
beforeEach(() => {
  office = new Office();
  [robin, sam, ada] = ['Robin', 'Sam', 'Ada'].map((name, index) =>
    office.hire(`10${index + 1}`, name),
  );
  robin.user.mobileNumber = MOBILE;
  const rota = office.addRota({
    turnExtensionIds: [robin.id, sam.id],
    backupExtensionIds: [robin.id, ada.id],
  });
  ({ e164 } = office.addReceptionist({ menu: [{ ...rota, digit: '1' }] }));
});

async function callRota(from?: string) {
  const call = await callIn(office, e164, from ? { from } : {});
  await call.press('1');
  return call;
}

async function ringOut(call: PretendCall) {
  while (call.step.do === 'ring') await call.waitOut();
  return call.path.split(' → ').slice(3);
}

test('it rings the person’s app, their mobile and the backups, then takes a message and alerts them', async () => {
  const call = await callRota();
  expect(call.step).toMatchObject({
    accounts: [robin.app, robin.desk],
    callerName: expect.stringContaining('Engineers'),
  });
  expect(call.step).not.toHaveProperty('confirm');
  expect(await ringOut(call)).toEqual([
    ...['rang Robin (on call)', 'no answer', 'rang Robin’s mobile (on call)', 'no answer'],
    ...['rang Ada (backup)', 'no answer', 'voicemail for Enquiries'],
  ]);

  await call.waitOut();
  await call.hangUp({ recording: 'message' });
  const userIds = [robin.user.id, ada.user.id];
  expect(call.effectsOf('alertMissedCall')).toMatchObject(
    userIds.map((userId) => ({
      userId,
      isOnCall: true,
      alert: { title: 'Nobody answered for Engineers' },
    })),
  );
  expect(call.effectsOf('storeVoicemail')).toMatchObject([
    { details: { boxId: SHARED_BOX_ID }, onCallUserIds: userIds },
  ]);
});

test('a number can lead straight to it, also for a colleague, whose call is internal', async () => {
  const { target } = office.addRota({ turnExtensionIds: [robin.id] });
  const line = office.addNumber('rota', target, 'Call-outs');

  const call = await callIn(office, line);
  expect(call.step).toMatchObject({ accounts: [robin.app, robin.desk] });
  await call.hangUp();
  const [record] = call.records.callRecords;
  expect(record).toMatchObject({ kind: 'voice', outcome: 'missed', lineKind: 'rota' });
  expect(missIn(record)?.lines).toEqual([{ kind: 'rota', target }]);

  const inside = await dialOut(office, sam.app, line);
  await inside.hangUp();
  expect(inside.records.callRecords).toMatchObject([{ direction: 'internal' }]);
});

test('a mobile must press a key, sees the company’s number, and is never shown', async () => {
  robin.user.preferences.confirmCallBack = false;
  const call = await callRota();
  expect(await call.finish('busy')).toMatchObject({
    number: MOBILE,
    callerNumber: e164,
    confirm: expect.arrayContaining(['followme/options']),
  });

  await call.answer(TRUNK);
  await call.pass(30).hangUp({ legId: 'callee' });
  await call.hangUp();
  expect(call.records.callRecords).toMatchObject([
    { outcome: 'answered', answeredBy: { name: 'Robin' }, talkSec: 30 },
  ]);
  expect(call.path).toMatch(/answered by Robin$/);
  expect(JSON.stringify(call.records)).not.toContain(MOBILE);
});

test('no quiet hours keep the person on call from hearing that their call was cut off', async () => {
  const call = await callRota();
  await call.answer(robin.desk);
  await call.pass(30).change((flow) => cutOffCall(flow, call.now));
  expect(call.effectsOf('alertMissedCall')).toMatchObject([
    { userId: robin.user.id, isOnCall: true, alert: { title: CALL_CUT_OFF } },
  ]);
});

test('a call that a backup takes is missed by nobody', async () => {
  const call = await callRota();
  await call.waitOut();
  await call.waitOut();
  await call.answer(ada.app);
  await call.pass(30).hangUp({ legId: 'callee' });
  await call.hangUp();
  expect(call.records.callLogs).toMatchObject([{ extensionId: ada.id, direction: 'in' }]);
  expect(call.effectsOf('alertMissedCall')).toEqual([]);
});

test('a caller who gives up is owed a call by everybody on the rota', async () => {
  const call = await callRota();
  await call.hangUp();
  const { lines, lineName } = missIn(call.records.callRecords[0])!;
  expect(lineName).toBe('Engineers');
  expect(await answerersOf(office.find.bind(office), COMPANY_ID, ...lines)).toEqual([
    robin.id,
    sam.id,
    ada.id,
  ]);
});

test('rules, Do Not Disturb and Away do not excuse the person on call, but Away excuses a backup', async () => {
  const away = { until: MONDAY_8PM };
  office.addRule(robin, { action: 'voicemail' });
  Object.assign(robin.extension, { doNotDisturb: true, away });
  Object.assign(ada.extension, { away });
  expect(await ringOut(await callRota())).toEqual(
    expect.arrayContaining(['rang Robin (on call)', 'Ada could not be rung']),
  );
});

test('a leaver’s week goes to the backups, and their mobile is left alone', async () => {
  robin.extension.userId = null;
  expect(await ringOut(await callRota())).toEqual([
    'Robin could not be rung',
    'rang Ada (backup)',
    'no answer',
    'voicemail for Enquiries',
  ]);
});

test('a mobile is passed over if the policy bars it, or if it has diverted the call back', async () => {
  expect(await (await callRota(e164)).waitOut()).toMatchObject({ accounts: [ada.app, ada.desk] });
  office.company.destinationPolicy.allowedCountries = [];
  expect(await (await callRota()).waitOut()).toMatchObject({ accounts: [ada.app, ada.desk] });
});

test('Try a call shows who is on for any date, behind a closed line’s menu too', async () => {
  const holiday = office.addReceptionist({
    holidays: ['2026-01-10/2026-01-18'],
    whenClosed: { kind: 'number', target: e164 },
  });
  const tryOn = async (date: string) =>
    pathOf(
      await runTrial(office, office.company, {
        to: holiday.e164,
        from: null,
        date,
        time: '12:00',
        keys: ['1'],
      }),
    );

  expect(await tryOn('2026-01-11')).toMatch(
    /closed for a holiday.*menu 1 → Engineers rota → rang Robin \(on call\)/,
  );
  expect(await tryOn('2026-01-12')).toMatch(
    /rang Sam \(on call\).*rang Robin \(backup\).*rang Ada \(backup\).*voicemail/,
  );
});
