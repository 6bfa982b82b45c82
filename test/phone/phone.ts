// ─── Phone tests: starting and killing the production app ────────────────────

import { setImmediate as nextTurn } from 'node:timers/promises';
import { format } from 'node:util';

import { PROJECT_ID } from '#dev/addresses';
import { callNotification } from './native/androidServices';
import { system } from './native/callKeep';
import { device, host, isIos, outside } from './native/device';
import { installNativeModules } from './native/install';
import { streams, tracks } from './native/mediaStreams';
import { sip } from './native/network';
import { handedOver } from './native/otherModules';
import { connections } from './native/peerConnections';
import type { Office } from './outside';
import { library, press, see, type, until } from './screen';

Object.assign(process.env, {
  EXPO_OS: isIos ? 'ios' : 'android',
  EXPO_PUBLIC_FIREBASE_API_KEY: 'emulator',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: PROJECT_ID,
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://alder.example/privacy',
});
// The app is driven by real sockets, whose events cannot be wrapped in `act`.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

/** Timers keep pace with the clock, but a test can skip ahead, and they die with their host. */
const TIMERS: Parameters<typeof jest.useFakeTimers>[0] = {
  advanceTimers: 5,
  doNotFake: [
    'Date',
    'hrtime',
    'performance',
    'nextTick',
    'queueMicrotask',
    'setImmediate',
    'clearImmediate',
  ],
};

console.error = (...parts) => {
  const message = format(...parts);
  // Firestore logs a slow connection as an error.
  if (!message.includes('@firebase/firestore')) device.faults.push(message);
};

/** Runs index.ts afresh and with no window, as a push does. */
export function startJavaScript() {
  jest.useRealTimers().resetModules();
  // Loading it later would put fake timers back to their defaults.
  library();
  jest.useFakeTimers(TIMERS);
  host.isRunning = true;
  installNativeModules();
  const { DeviceEventEmitter } = require('react-native');
  host.on('event', (name, body) => DeviceEventEmitter.emit(name, body));
  require('../../index');
}

/** Brings the app to the front, starting it if need be. */
export async function openApp() {
  if (device.hasWindow) return;
  device.hasWindow = true;
  if (!host.isRunning) startJavaScript();
  host.send('appStateDidChange', { app_state: 'active' });
  await library().renderAsync(require('react').createElement(require('../../App').App));
}

export async function killApp() {
  if (device.hasWindow) await library().screen.unmountAsync();
  host.destroy();
  // Promises cannot be stopped, so what they start meanwhile is stopped in its turn.
  await nextTurn();
  host.destroy();
  device.hasWindow = false;
  handedOver.link = null;
  sip.sent = [];
  Object.assign(callNotification, { shown: undefined, coversLockScreen: false });
  for (const ofProcess of [system.calls, connections, streams, tracks]) ofProcess.clear();
}

export async function openLink(url: string) {
  handedOver.link = url;
  host.emit('event', 'url', { url });
  host.emit('event', 'ExpoLinking.onURLReceived', { url });
  await openApp();
}

export async function signIn({ owner }: Office) {
  await openApp();
  await type('Work e-mail', owner.email);
  await type('Password', owner.password);
  await press('Sign in');
  await until(async () =>
    expect(await outside.registeredTokensOf(owner)).toEqual([device.pushToken]),
  );
}

export async function openDialpad() {
  await openLink('dialfinch://');
  await see('Ready for calls');
}

afterEach(() => expect(device.faults.splice(0)).toEqual([]));
afterAll(async () => {
  await killApp();
  jest.useRealTimers();
});
