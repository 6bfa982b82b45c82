// ─── Domain: whether a colleague can take a call ─────────────────────────────

import type { Extension } from '../model/extension';
import { awayAt, isOnDoNotDisturb } from '../status';

export type Presence =
  'free' | 'ringing' | 'onCall' | 'inMeeting' | 'doNotDisturb' | 'away' | 'offline';

/** Undefined when nobody holds the extension, or it is not yet known whether they have a phone. */
export function presenceOf(extension: Extension, now: number): Presence | undefined {
  if (awayAt(extension, now)) return 'away';
  if (isOnDoNotDisturb(extension, now)) return 'doNotDisturb';
  if (extension.meetingCallIds?.length || extension.encryptedMeetingId) return 'inMeeting';
  if (extension.liveCallIds.length > 0) return 'onCall';
  if (extension.ringingCallIds?.length) return 'ringing';
  if (!extension.userId) return undefined;
  if (extension.hasApp || extension.deskDeviceId) return 'free';
  return extension.hasApp === false ? 'offline' : undefined;
}
