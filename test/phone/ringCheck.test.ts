// ─── Phone tests: the first permissions, and Will my phone ring? ─────────────

import { takeDataMessage } from './native/androidServices';
import { system, takeVoipPush } from './native/callKeep';
import { device, host, isIos, outside } from './native/device';
import { systemSettings } from './native/permissions';
import type { Office } from './outside';
import { killApp, openApp, openDialpad, openLink, signIn, startJavaScript } from './phone';
import { allShown, press, see, until } from './screen';

const INTRODUCTION = 'Before your first call';

let office: Office;

function installAfresh() {
  device.storage.delete('permissionsExplained');
  Object.assign(systemSettings, { microphone: 'undetermined', notifications: 'undetermined' });
}

function changeInSystemSettings(changes: Partial<typeof systemSettings>) {
  Object.assign(systemSettings, changes);
  host.send('appStateDidChange', { app_state: 'active' });
}

async function expectSystemToShow(...shown: string[]) {
  await until(() => expect(systemSettings.shown).toEqual(shown));
  systemSettings.shown = [];
}

beforeAll(async () => {
  office = await outside.addOffice();
  installAfresh();
  await signIn(office);
});

test('after the first sign-in, the system asks only once the screen has said why', async () => {
  await see(INTRODUCTION);
  await see('Microphone');
  await see('Notifications');
  await expectSystemToShow();

  await press('Continue');
  await expectSystemToShow('microphone', 'notifications');
  await see('Ready for calls');
});

test('the screen waits for a link and a call, and once skipped does not come back', async () => {
  await killApp();
  installAfresh();
  await openLink('dialfinch://settings');
  await see('Sign out');

  const desk = await outside.openColleaguesPhone(office);
  await desk.call('101');
  await see('Answer');
  await openLink('dialfinch://');
  await see('Decline');
  expect(device.storage.has('permissionsExplained')).toBe(false);
  await press('Decline');
  await press('Not now');
  await desk.close();

  await killApp();
  await openApp();
  await see('Microphone off');
  expect(allShown(INTRODUCTION)).toEqual([]);
  await expectSystemToShow();
});

test('a permission is mended by its question, or after a refusal in the system’s settings', async () => {
  await press('Microphone off');
  await press('Will my phone ring?');
  await press('Allow microphone');
  await expectSystemToShow('microphone');

  systemSettings.answer = 'denied';
  await see(isIos ? /Calls still ring/ : /A call may not show/);
  await press('Allow notifications');
  await press('Allow notifications in Settings');
  await expectSystemToShow('notifications', 'app settings');

  changeInSystemSettings({ notifications: 'granted' });
  await until(() => expect(allShown('Allowed.')).toHaveLength(2));
  await see(/^Registered/);
  expect(allShown(/^(Full-screen calls|Battery use)$/)).toHaveLength(isIos ? 0 : 2);
});

if (!isIos) {
  test('Android’s full-screen and battery settings warn, and open their own pages', async () => {
    await openDialpad();
    changeInSystemSettings({ allowsFullScreen: false, restrictsBattery: true });
    await press('May miss calls');
    await press('Will my phone ring?');
    await press('Allow full-screen calls');
    await press('Open app settings');
    await expectSystemToShow('full-screen page', 'battery page');

    changeInSystemSettings({ allowsFullScreen: true });
    await see('A call can light up your locked screen.');
    await press('Back');
    await see('May not ring');
    changeInSystemSettings({ restrictsBattery: false });
    await see('Ready for calls');
  });
}

test('a test call reaches a killed app, and the screen tells that the system silenced it', async () => {
  const wakeUps = () => outside.wakeUpsSentTo(device.pushToken);
  const earlier = wakeUps().length;
  await openLink('dialfinch://ring-check');
  await press('Ring me in 10 seconds');
  await see(/^Calling you/);
  await killApp();

  system.refusesCalls = true;
  (isIos ? takeVoipPush : takeDataMessage)(await outside.eventually(() => wakeUps()[earlier]));
  startJavaScript();
  await openLink('dialfinch://ring-check');
  expect(await see('Your phone kept it silent')).toBeDefined();
});
