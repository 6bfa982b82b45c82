// ─── Native fakes: permissions, and Android’s settings for ringing ───────────

import { isIos } from './device';

type Name = 'microphone' | 'notifications';
type Status = 'granted' | 'denied' | 'undetermined';

export const systemSettings = {
  microphone: 'granted' as Status,
  notifications: 'granted' as Status,
  allowsFullScreen: true,
  restrictsBattery: false,
  /** What the user answers when the system asks. */
  answer: 'granted' as Status,
  /** The system's questions and pages that the app has brought up. */
  shown: [] as string[],
};

export async function permissionOf(name: Name) {
  const status = systemSettings[name];
  const granted = status === 'granted';
  // NotificationPermissionsModule.kt says "denied" whenever notifications are off, asked or not.
  const isOff = !isIos && name === 'notifications' && !granted;
  return { status: isOff ? 'denied' : status, granted, canAskAgain: status !== 'denied' };
}

export function askFor(name: Name) {
  if (systemSettings[name] === 'undetermined') {
    systemSettings.shown.push(name);
    systemSettings[name] = systemSettings.answer;
  }
  return permissionOf(name);
}
