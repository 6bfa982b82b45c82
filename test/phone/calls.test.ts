// ─── Phone tests: calls, from a cold start and from the dialpad ──────────────

import { callNotification, takeDataMessage } from './native/androidServices';
import { system, takeVoipPush } from './native/callKeep';
import { device, host, isIos, outside } from './native/device';
import { capturing } from './native/mediaStreams';
import { sip } from './native/network';
import { holdsAudioSession, sending } from './native/peerConnections';
import type { Office } from './outside';
import { killApp, openApp, openDialpad, openLink, signIn, startJavaScript } from './phone';
import { press, see, type, until, views } from './screen';

const COLLEAGUE = 'Tom Ferreira';

let office: Office;
let desk: Awaited<ReturnType<typeof outside.openColleaguesPhone>>;
let caller: Awaited<ReturnType<typeof desk.call>> | undefined;

const systemCalls = () => [...system.calls.values()];
const untilReplied = (status: number) =>
  until(() =>
    expect(sip.sent).toContainEqual(
      expect.stringMatching(`^SIP/2.0 ${status}[^]*CSeq: \\d+ INVITE`),
    ),
  );
const untilRinging = () =>
  until(() => expect(systemCalls()).toEqual([{ name: COLLEAGUE, state: 'ringing' }]));

/** The push has reached a locked phone, on which JavaScript has yet to start. */
async function callKilledApp() {
  await killApp();
  device.isLocked = true;
  const wakeUps = () => outside.wakeUpsSentTo(device.pushToken);
  const earlier = wakeUps().length;
  caller = await desk.call('101');
  const wakeUp = await outside.eventually(() => wakeUps()[earlier]);
  (isIos ? takeVoipPush : takeDataMessage)(wakeUp);
}

/** On Android the notification's Answer opens the app; on iOS the app stays without a window. */
async function answerOnLockScreen() {
  if (isIos) return system.calls.forEach((_, id) => system.answer(id));
  callNotification.press('answer');
  await openApp();
}

function declineOnLockScreen() {
  if (isIos) system.calls.forEach((_, id) => system.hangUp(id));
  else callNotification.press('hangUp');
}

async function expectTalking() {
  await until(() => expect(sending()).toEqual(['microphone']));
  await until(() => expect(holdsAudioSession()).toBe(true));
  await until(() => expect(systemCalls()).toEqual([{ name: COLLEAGUE, state: 'active' }]));
}

const expectAllQuiet = () =>
  until(() => {
    expect([...systemCalls(), ...capturing()]).toEqual([]);
    expect(callNotification).toMatchObject({ shown: undefined, coversLockScreen: false });
  });

async function expectAnsweredThenHangUp() {
  await untilReplied(200);
  await caller!.answered();
  await expectTalking();
  await caller!.hangUp();
  await expectAllQuiet();
}

beforeAll(async () => {
  office = await outside.addOffice();
  desk = await outside.openColleaguesPhone(office);
  await signIn(office);
  await openDialpad();
});

afterEach(async () => {
  system.refusesCalls = false;
  await caller?.hangUp();
});

afterAll(() => desk.close());

test('a call from the dialpad is a system call, and a video waits for it to end', async () => {
  await type('Number to call', '102');
  await press('Dial');
  const callee = (await desk.nextCall()).answer();
  await expectTalking();

  await press('Minimise');
  await openLink(`dialfinch://shared-media?${await outside.addVideo(office)}`);
  await see('Finish your call first');
  expect(views('ExpoVideo')).toEqual([]);

  await press('Hang up');
  await callee.ended();
  await expectAllQuiet();
  await until(() => expect(views('ExpoVideo')).toHaveLength(1));
});

describe('a call to a killed app', () => {
  test('is answered before its INVITE has come', async () => {
    let reachSwitch!: () => void;
    sip.reachable = new Promise((resolve) => (reachSwitch = resolve));
    await callKilledApp();
    startJavaScript();
    await untilRinging();
    await answerOnLockScreen();
    reachSwitch();
    await expectAnsweredThenHangUp();
  });

  test('is answered after its INVITE, with a login that was stored before 0.2.0', async () => {
    const { userId, ...login } = JSON.parse(device.keychain.get('sipLogin')!.value);
    device.keychain.clear();
    device.storage.set(`user:${userId}:line`, JSON.stringify(login));

    await callKilledApp();
    startJavaScript();
    await untilReplied(183);
    await untilRinging();
    expect(capturing()).toEqual([]);
    expect(holdsAudioSession()).toBe(false);
    expect(callNotification.coversLockScreen).toBe(!isIos);
    expect([...device.storage.values()].join()).not.toContain(login.password);
    expect(device.keychain.get('sipLogin')?.value).toContain(login.password);

    await answerOnLockScreen();
    await expectAnsweredThenHangUp();
  });

  test('can still be declined at the end of a long ring', async () => {
    await callKilledApp();
    startJavaScript();
    await untilReplied(180);
    await jest.advanceTimersByTimeAsync(19_000);
    expect(host.isRunning).toBe(true);

    declineOnLockScreen();
    await untilReplied(603);
    await expectAllQuiet();

    // With no call left, Android is allowed to put the app back to sleep.
    await jest.advanceTimersByTimeAsync(20_000);
    expect(host.isRunning).toBe(isIos);
  });

  test('is turned down when the system will not let it ring', async () => {
    system.refusesCalls = true;
    await callKilledApp();
    startJavaScript();
    await untilReplied(603);
    await expectAllQuiet();
  });

  // On Android it is JavaScript that makes the phone ring.
  if (!isIos) return;

  test('is answered before JavaScript has started', async () => {
    await callKilledApp();
    await answerOnLockScreen();
    startJavaScript();
    await expectAnsweredThenHangUp();
  });

  test('is declined before JavaScript has started', async () => {
    await callKilledApp();
    declineOnLockScreen();
    startJavaScript();
    await untilReplied(603);
    await expectAllQuiet();
  });
});
