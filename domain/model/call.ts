// ─── Model: CallLog and ActiveCall ───────────────────────────────────────────

import { companyCollection } from '../collection';
import type { Searchable } from '../history/partySearch';
import type { CallDevice, CallEvent } from './callEvent';
import type { CallOutcome, Returned } from './callRecord';
import type { RecordingStatus } from './callRecording';
import type { CallMode } from './user';

interface RemoteParty {
  /** An E.164 number, a colleague's extension number, or empty when withheld. */
  remoteE164: string;
  remoteName: string | null;
}

export interface CallLog extends RemoteParty, Searchable {
  id: string;
  extensionId: string;
  direction: 'in' | 'out' | 'missed';
  callerIdUsed: string | null;
  mode: CallMode;
  startedAt: number;
  durationSec: number;
  outcome?: CallOutcome;
  events?: CallEvent[];
  /** What older rows have in place of those two: "Main number", "menu 2", "voicemail". */
  path?: string[];
  returned?: Returned | null;
}

export const callLogsOf = companyCollection<CallLog>('callLogs');

interface OtherParty extends RemoteParty {
  id: string;
  role: 'consulted' | 'added';
  state: 'ringing' | 'active';
}

/** How a call came to ring here. Each name is a colleague's, or a queue's or a menu's. */
export interface CallOrigin {
  /** Who was called, when their rule sent the call here. */
  forwardedBy?: string;
  transferredBy?: string;
  /** The queue or menu that the caller came through. */
  via?: string;
  /** Where the user left the call, which nobody then took. */
  returnedFrom?: 'transfer' | 'park' | 'hold';
}

export interface ActiveCall extends RemoteParty, CallOrigin {
  id: string;
  extensionId: string;
  /** The switch's call id, which mid-call commands name. */
  providerCallId: string;
  /** Echoes the id that the app sent when it dialled, so that the app can find its own call. */
  dialId: string | null;
  direction: 'in' | 'out';
  device: CallDevice;
  state: 'ringing' | 'active' | 'held' | 'ended';
  callerIdUsed: string | null;
  startedAt: number;
  answeredAt: number | null;
  /** People beside the remote party: one being asked about a transfer, or those added. */
  others: OtherParty[];
  /** Why the call or its last command failed, in words for the user. */
  notice: string | null;
  /** The user's other phone that is ringing to take the call over. */
  movingTo?: 'desk' | 'mobile';
  /** Held with the desk phone's own key, and so resumed only there. */
  heldOnDesk?: true;
  /** The call's former `providerCallId`, when a colleague's desk phone joined it to another. */
  movedFrom?: string;
  /** Set while picking up only plays the caller's name, until a SCREENING_KEYS key decides. */
  screened?: true;
  /** The user has taken the call on their mobile, and the number has been dialled. */
  callBackAccepted?: true;
  /** Absent for a call that cannot be recorded. */
  recording?: RecordingStatus;
  /** Somebody has yet to hear that the call is recorded, and would miss any keys sent meanwhile. */
  announcementDue?: true;
}

/** The caller's name for a screen with only one line: a desk phone's, or the lock screen. */
export function withOrigin(callerName: string, origin: CallOrigin = {}): string {
  const { forwardedBy, transferredBy, via, returnedFrom } = origin;
  if (returnedFrom) return `${callerName}, back from ${returnedFrom}`;

  const parts = [
    via && `${via}:`,
    callerName,
    forwardedBy && `for ${forwardedBy}`,
    transferredBy && `from ${transferredBy}`,
  ];
  return parts.filter(Boolean).join(' ');
}

export const SCREENING_KEYS = { accept: '1', voicemail: '2' } as const;

/** The ActiveCall's `notice` when the user's own mobile was not picked up. */
export const CALL_BACK_UNANSWERED = 'Call-back not answered';

/** The `notice` when somebody hung up while the user had them on hold. */
export const HELD_PARTY_LEFT = 'The person on hold hung up.';

/** The `notice` when a switch that carried the call died. */
export const CALL_CUT_OFF = 'Call cut off';

export const activeCallsOf = companyCollection<ActiveCall>('activeCalls');
