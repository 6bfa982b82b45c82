// ─── Ring check: what each thing that a ring needs has to say ────────────────

import { Platform } from 'react-native';

import type { Readiness } from '../../stores/readinessStore';
import { ringSettings } from '../calling/device/ringSettings';
import { reconnectLine } from '../calling/deviceLine';
import type { LineStatus } from '../calling/machine/call';
import type { Permission } from '../permissions/permission';
import { obtainPermission, type PermissionName } from '../permissions/permissions';
import { refreshPushRegistration } from '../push/registration';

export interface Remedy {
  label: string;
  run(): unknown;
}

export interface Finding {
  /** A `note` is worth knowing, and is no fault. */
  verdict: 'pass' | 'checking' | 'note' | 'fail';
  detail: string;
  remedy?: Remedy;
}

export interface Check extends Finding {
  title: string;
  /** What the pill on Calls says if it fails. */
  warning?: string;
}

const IS_BROWSER = Platform.OS === 'web';
const MAY_NOT_RING = 'May not ring';

const BROWSER_CHECK: Check = {
  title: 'Keep this tab open',
  verdict: 'note',
  detail:
    'A browser gets no pushes, so it rings only while Dialfinch is open in it, and notifies you only of a ringing call. The phone app rings even when it’s closed.',
};

export function passed(detail: string): Finding {
  return { verdict: 'pass', detail };
}

export function failed(detail: string, remedy?: Remedy): Finding {
  return { verdict: 'fail', detail, remedy };
}

/** A page cannot open its browser's settings. */
function permissionRemedy(name: PermissionName, permission: Permission): Remedy | undefined {
  if (permission === 'denied' && IS_BROWSER) return undefined;
  const label = permission === 'denied' ? `Allow ${name} in Settings` : `Allow ${name}`;
  return { label, run: () => obtainPermission(name) };
}

function microphoneFinding(permission: Permission): Finding {
  if (permission === 'granted') return passed('Allowed.');

  const remedy = permissionRemedy('microphone', permission);
  if (!IS_BROWSER) return failed('Not allowed. You need it to answer a call.', remedy);
  if (permission === 'undetermined') {
    return { verdict: 'note', detail: 'Your browser will ask for it as you answer.', remedy };
  }
  return failed('Blocked. Allow it from the icon beside this page’s address.');
}

function notificationsFinding(permission: Permission): Finding {
  if (permission === 'granted') return passed('Allowed.');

  // CallKit needs no permission, but on Android a call is shown by a notification.
  const detail =
    Platform.OS === 'android'
      ? 'Turned off. A call may not show, and you won’t hear about missed calls or messages.'
      : 'Turned off. Calls still ring, but you won’t hear about missed calls or messages.';
  return failed(detail, permissionRemedy('notifications', permission));
}

function wakeUpFinding(canBeWoken: boolean | null): Finding {
  if (canBeWoken === null) return { verdict: 'checking', detail: 'Registering…' };
  if (canBeWoken) return passed('Registered, so that a call can wake the app.');
  return failed('Couldn’t register, so a call may not ring while the app is closed.', {
    label: 'Register again',
    run: refreshPushRegistration,
  });
}

function fullScreenFinding(isAllowed: boolean): Finding {
  if (isAllowed) return passed('A call can light up your locked screen.');
  return failed('Not allowed. On a locked phone, a call shows only as a notification.', {
    label: 'Allow full-screen calls',
    run: () => ringSettings()?.fullScreenIntent.openSystemPage(),
  });
}

function batteryFinding(canRunInBackground: boolean): Finding {
  if (canRunInBackground) return passed('Not restricted.');
  return failed('Restricted, so a call can’t wake the app. Under Battery, allow background use.', {
    label: 'Open app settings',
    run: () => ringSettings()?.battery.openSystemPage(),
  });
}

function pushChecks({ notifications, canBeWoken }: Readiness): Check[] {
  if (!notifications) return [];
  if (notifications === 'unavailable') return [BROWSER_CHECK];
  return [
    { title: 'Wake-up push', warning: MAY_NOT_RING, ...wakeUpFinding(canBeWoken) },
    {
      title: 'Notifications',
      warning: 'Notifications off',
      ...notificationsFinding(notifications),
    },
  ];
}

function androidChecks({ canUseFullScreen, canRunInBackground }: Readiness): Check[] {
  if (canUseFullScreen === null || canRunInBackground === null) return [];
  return [
    {
      title: 'Full-screen calls',
      warning: 'May miss calls',
      ...fullScreenFinding(canUseFullScreen),
    },
    { title: 'Battery use', warning: MAY_NOT_RING, ...batteryFinding(canRunInBackground) },
  ];
}

function microphoneChecks({ microphone }: Readiness): Check[] {
  if (!microphone) return [];
  return [{ title: 'Microphone', warning: 'Microphone off', ...microphoneFinding(microphone) }];
}

/** Only those that apply to this device. */
export function deviceChecks(readiness: Readiness): Check[] {
  return [microphoneChecks, androidChecks, pushChecks].flatMap((checks) => checks(readiness));
}

export function lineFinding(line: LineStatus, isOnline: boolean): Finding {
  if (!isOnline) return failed('You’re offline. Turn on Wi-Fi or mobile data.');
  if (line === 'ready') return passed('Connected to the phone system.');
  if (line !== 'down') return { verdict: 'checking', detail: 'Connecting…' };
  return failed('Can’t reach the phone system. This network may be blocking calls.', {
    label: 'Reconnect',
    run: reconnectLine,
  });
}
