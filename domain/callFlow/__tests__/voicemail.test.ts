// ─── Test: leaving and hearing messages ──────────────────────────────────────

import { boxScope, extensionScope, mediaKey, SERVER, type MediaScope } from '../../mediaKeys';
import { greetingsOf, type Greeting } from '../../model/audio';
import { voicemailBoxesOf, voicemailsOf, type Voicemail } from '../../model/voicemail';
import { COMPANY_ID, Office, SHARED_BOX_ID, type Worker } from './office';
import { callIn, CUSTOMER, pathOf, type PretendCall } from './pretendCall';

const PIN = '402817';

let office: Office;
let robin: Worker;
beforeEach(() => {
  office = new Office();
  robin = office.hire('101', 'Robin Hale');
  office.addRule(robin, { action: 'voicemail' });
  office.setPin(robin.box.id, PIN);
});

const playing = (name: string) => ({
  sounds: expect.arrayContaining([
    name.endsWith('.wav') ? expect.objectContaining({ url: expect.stringContaining(name) }) : name,
  ]),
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

describe('by PIN', () => {
  let call: PretendCall;
  beforeEach(async () => {
    addMessage('heard', { read: true, receivedAt: 2, durationSec: 3 });
    addMessage('unread', { read: false, receivedAt: 1, durationSec: 3 });
    call = await callIn(office, robin.e164);
    await call.press('*');
    await call.press(PIN);
  });

  const marks = () => call.effectsOf('markVoicemail').map((mark) => [mark.voicemailId, mark.marks]);

  test('unread messages come first, and keys repeat, skip or delete them', async () => {
    expect(call.step).toMatchObject(playing('vm-from-phonenumber'));
    expect(await call.waitOut()).toMatchObject(playing('unread.wav'));
    expect(await call.press('5')).toMatchObject(playing('unread.wav'));
    await call.press('6');
    expect(await call.waitOut()).toMatchObject(playing('heard.wav'));
    expect(await call.press('7')).toMatchObject(playing('vm-nomore'));
    expect(marks()).toEqual([['heard', { read: true, deleted: true }]]);
  });

  test.each([
    ['hangs up', () => call.hangUp()],
    ['goes on to the next', () => call.press('6')],
    ['plays it again', () => call.press('5')],
    ['just waits', () => call.waitOut()],
  ])('a message heard to its end is read when the listener %s', async (_how, react) => {
    await call.waitOut();
    call.pass(3);
    await react();
    expect(marks()).toEqual([['unread', { read: true }]]);
  });

  test.each([
    ['is cut short', () => call.pass(2).hangUp()],
    ['could not be played', () => call.waitOut()],
  ])('a message that %s stays unread', async (_how, happen) => {
    await call.waitOut();
    await happen();
    expect(marks()).toEqual([]);
  });

  test('nobody has missed a call', async () => {
    await call.hangUp();
    expect([call.records.callLogs, call.effectsOf('alertMissedCall')]).toEqual([[], []]);
  });
});

test('three wrong PINs end the call, and no PIN is kept in its state', async () => {
  const call = await callIn(office, robin.e164);
  for (const keys of ['*', '1357913579', '1357913579', '1357913579']) await call.press(keys);
  expect(await call.waitOut()).toMatchObject({ do: 'hangUp' });
  expect(JSON.stringify(call.call)).not.toContain('1357913579');
  expect(call.records.callLogs).toMatchObject([{ direction: 'missed' }]);
});

test.each([
  ['presses hash', ['finished', 'ended']],
  ['hangs up', ['ended', 'ended']],
])('a shared box’s members learn of a lost message when the caller %s', async (_how, reports) => {
  office.put(voicemailBoxesOf(COMPANY_ID), { ...office.sharedBox, memberExtensionIds: [robin.id] });
  const menu = [{ digit: '1', kind: 'voicemailBox' as const, target: SHARED_BOX_ID }];
  const call = await callIn(office, office.addReceptionist({ menu }).e164);
  await call.press('1');
  await call.waitOut();

  const steps = [];
  for (const type of reports) {
    steps.push(await call.ask({ type, outcome: 'done', recordingFailed: '1' }));
  }
  expect(JSON.stringify(steps).includes('im-sorry')).toBe(reports.includes('finished'));
  expect(call.effectsOf('logLostRecording')).toHaveLength(1);
  expect(call.effectsOf('alertMissedCall')).toMatchObject([{ userId: robin.user.id }]);
  expect(call.records.callLogs).toMatchObject([{ direction: 'missed' }]);
  expect(pathOf(call.records.callLogs[0])).toContain('the message could not be recorded');
});
