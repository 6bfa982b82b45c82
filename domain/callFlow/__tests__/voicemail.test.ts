// ─── Test: leaving and hearing messages ──────────────────────────────────────

import { boxScope, extensionScope, mediaKey, SERVER, type MediaScope } from '../../mediaKeys';
import { greetingsOf, type Greeting } from '../../model/audio';
import { voicemailsOf, type Voicemail } from '../../model/voicemail';
import { COMPANY_ID, Office, SHARED_BOX_ID, type Worker } from './office';
import { callIn, CUSTOMER, MONDAY_10AM, PretendCall } from './pretendCall';

const PIN = '402817';

let office: Office;
let robin: Worker;
beforeEach(() => {
  office = new Office();
  robin = office.hire('101', 'Robin Hale');
  office.addRule(robin, { action: 'voicemail' });
  office.pins.set(robin.box.id, PIN);
});

const playing = (name: string) => ({
  sounds: expect.arrayContaining([expect.stringContaining(name)]),
});

function recordGreetingIn(scope: MediaScope) {
  const greeting = { id: 'greeting', mediaKey: mediaKey(scope, SERVER, 'hello.wav') } as Greeting;
  robin.box.greetingId = office.put(greetingsOf(COMPANY_ID), greeting).id;
}

function addMessage(id: string, details: Partial<Voicemail>) {
  const key = mediaKey(boxScope(COMPANY_ID, robin.box.id), SERVER, `${id}.wav`);
  const message = { id, boxId: robin.box.id, mediaKey: key, fromE164: CUSTOMER, deleted: false };
  office.put(voicemailsOf(COMPANY_ID), { ...message, ...details } as Voicemail);
}

test('a personal greeting plays, but not one that names somebody else’s file', async () => {
  recordGreetingIn(extensionScope(COMPANY_ID, robin.id));
  expect((await callIn(office, robin.e164)).step).toMatchObject(playing('hello.wav'));

  recordGreetingIn(boxScope(COMPANY_ID, SHARED_BOX_ID));
  expect((await callIn(office, robin.e164)).step).toMatchObject(playing('vm-theperson'));
});

test.each([
  ['hangs up mid-sentence', ['ended']],
  ['presses hash', ['finished', 'ended']],
  ['does both at once', ['ended', 'finished']],
])('one message is kept when the caller %s', async (_how, reports) => {
  const call = await callIn(office, robin.e164, { fromName: 'Eleanor\r\nHartley' });
  expect(await call.waitOut()).toMatchObject({ do: 'record' });
  for (const type of reports) await call.ask({ type, outcome: 'done', recording: 'message' });

  const details = { boxId: robin.box.id, fromE164: CUSTOMER, fromName: 'Eleanor Hartley' };
  expect(call.effectsOf('storeVoicemail')).toMatchObject([{ recording: 'message', details }]);
});

test('the PIN plays unread messages first, and keys repeat, keep or delete them', async () => {
  addMessage('heard', { read: true, receivedAt: 2 });
  addMessage('unread', { read: false, receivedAt: 1 });
  const call = await callIn(office, robin.e164);
  await call.press('*');

  expect(await call.press(PIN)).toMatchObject(playing('unread.wav'));
  expect(await call.press('5')).toMatchObject(playing('unread.wav'));
  expect(await call.press('6')).toMatchObject(playing('heard.wav'));
  expect(await call.press('7')).toMatchObject(playing('vm-nomore'));
  expect(
    call.effectsOf('markVoicemail').map(({ voicemailId, marks }) => [voicemailId, marks]),
  ).toEqual([
    ['unread', { read: true }],
    ['heard', { read: true, deleted: true }],
  ]);
});

test('three wrong PINs end the call, and no PIN is kept in its state', async () => {
  const call = await callIn(office, robin.e164);
  for (const keys of ['*', '1357913579', '1357913579', '1357913579']) await call.press(keys);
  expect(await call.waitOut()).toMatchObject({ do: 'hangUp' });
  expect(JSON.stringify(call.call)).not.toContain('1357913579');
});

describe('a message that the switch took while the server was down', () => {
  async function leaveStranded(to: string, call = new PretendCall(office)) {
    const ending = { strandedSince: MONDAY_10AM, to, from: CUSTOMER, recording: 'message' };
    await call.pass(40).hangUp(ending);
    await call.hangUp(ending);
    return call;
  }
  const boxesOf = (call: PretendCall) =>
    call.effectsOf('storeVoicemail').map(({ details }) => details.boxId);

  test('reaches the extension’s box, with a missed call', async () => {
    const call = await leaveStranded(robin.e164);
    expect(boxesOf(call)).toEqual([robin.box.id]);
    expect(call.records.callLogs).toMatchObject([{ direction: 'missed', startedAt: MONDAY_10AM }]);
  });

  test('follows a menu to its queue’s box, also when the caller had reached the menu', async () => {
    const menu = [{ digit: '1', kind: 'queue' as const, target: office.addQueue([robin]).id }];
    const { e164 } = office.addReceptionist({ menu });
    expect(boxesOf(await leaveStranded(e164))).toEqual([SHARED_BOX_ID]);
    expect(boxesOf(await leaveStranded(e164, await callIn(office, e164)))).toEqual([SHARED_BOX_ID]);
  });

  test('is thrown away on the access number, which only personal mobiles ring', async () => {
    robin.user.role = 'admin';
    const call = await leaveStranded(office.addNumber('carrierAccess', null));
    expect(call.effects).toEqual([{ kind: 'removeRecording', recording: 'message' }]);
    expect(call.records.callLogs).toEqual([]);
  });

  test('goes to an admin when the number leads to no box', async () => {
    robin.user.role = 'admin';
    expect(boxesOf(await leaveStranded(office.addReceptionist().e164))).toEqual([robin.box.id]);
  });
});
