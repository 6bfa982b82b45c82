// ─── Call flow: everything that the server remembers about a call ────────────

import type { ActiveCall, CallOrigin } from '../../model/call';
import type { CallEvent, Named } from '../../model/callEvent';
import type { EventOf } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import type { Activity } from './activity';
import type { Bridge, Connection } from './bridge';

export type Device = ActiveCall['device'];

/** Someone as the others in a call see them. */
export interface Party {
  /** An E.164 number, an extension number, or empty when withheld. Never a personal mobile. */
  number: string;
  name: string | null;
}

/** Who is on a leg. An outside party has no extension, and no device unless a meeting's guest. */
export interface Occupant {
  party: Party;
  extensionId: string | null;
  device: Device | null;
}

export interface RingTarget extends Occupant {
  /** A SIP account, or TRUNK. */
  account: string;
}

/** Kept after the leg moves on, because its `answered` may still be on the way. */
export interface RingAttempt {
  targets: RingTarget[];
  /** The leg's `rungIds` at the time: none of them has missed a call that this ring connects. */
  rungIds: string[];
  startedAt: number;
  isCurrent: boolean;
  answered: boolean;
  answererId: string | null;
  /** Who else may pick it up. */
  teammateIds?: string[];
}

export type RecordingPurpose = { kind: 'spokenName' } | { kind: 'voicemail'; boxId: string };

/** One channel on the switch. A phone that is merely rung becomes a leg when it answers. */
export interface Leg extends Occupant {
  id: string;
  role: 'caller' | 'callee';
  /** The leg that rang this one. */
  parentId: string | null;
  startedAt: number;
  /** When talk time began. */
  connectedAt: number | null;
  endedAt: number | null;
  /** Its switch died, and may yet say when it really ended and what it had recorded. */
  isEndGuessed?: boolean;

  activity: Activity;
  /** What the leg should be doing now. */
  step: Step | null;
  /** True from a command until the leg has asked for, and been given, its new step. */
  redirecting: boolean;
  /** When that command was a redirect, and the leg that shared it. */
  lastRedirect: { at: number; withLegId: string | null } | null;
  replies: { seq: number; step: Step }[];
  rings: RingAttempt[];
  connection: Connection;
  /** The switch's latest word on the desk phone's own hold key. */
  deskHold: { isHeld: boolean; at: number } | null;
  /** The call that the leg has gone on in. */
  movedTo: string | null;

  /** Places that the leg has passed since a person last steered it; one met twice is a loop. */
  visitedIds: string[];
  /** Extensions that will have missed the call if nobody answers this leg. */
  rungIds: string[];
  /** Where a message goes if all else fails. */
  boxId: string | null;
  /** Set with a `record` step, until its recording has arrived. */
  recordingFor: RecordingPurpose | null;
  /** The switch's recording of a screened caller's name. */
  spokenName: string | null;
  /** What the phones that it rings are told about it. */
  origin: CallOrigin;
  /** Who gets the call back if the transfer that is ringing goes unanswered. */
  returnTo: Named | null;
}

/** One extension's part in a call. With its legs, it gives an ActiveCall and a CallLog row. */
export interface Participant extends Pick<
  ActiveCall,
  'extensionId' | 'direction' | 'dialId' | 'callerIdUsed' | 'startedAt' | 'notice' | 'movedFrom'
> {
  userId: string | null;
  /** Whom the call log names. */
  remote: Party;
  origin: CallOrigin;
  lastRing: { at: number; caller: Party } | null;
  /** The kind of phone that was last rung for it; null if none was. */
  rungDevice: Device | null;
  /** Until when the user's app may take the call from their desk phone. */
  pullableUntil: number;
  /** Rung only for a queue or a rota: a call that another member takes is not logged here. */
  viaQueue: boolean;
  /** The name of the rota that wanted them. Nothing silences the alerts of such a call. */
  onCallFor?: string;
  missed: boolean;
  /** False once the missed-call push has gone out, or when none is wanted. */
  alertIfMissed: boolean;
  /** A call that comes back can be missed again. */
  missedAlerts: number;
}

export interface Recorder {
  state: 'unavailable' | 'available' | 'on' | 'paused';
  /** Who has heard the announcement to its end, by `personOn`. */
  announcedTo: string[];
  /** Set when sound is first kept. */
  started: { at: number; outsideE164: string } | null;
  /** Set when it was stopped for good. The switch wrote on for `overrunMs`, which is left out. */
  stopped?: { at: number; overrunMs: number };
  isFiled: boolean;
}

export interface Call {
  id: string;
  /** Empty until the first leg is known. */
  companyId: string;
  /** The switch that has all its legs. Absent from a call that was stored before there were several. */
  switchId?: string;
  /** The business number that an outside caller rang, or that a fax is sent from. */
  calledNumber: string | null;
  legs: Leg[];
  participants: Participant[];
  bridges: Bridge[];
  events: CallEvent[];
  /** Whose cap on simultaneous calls this one counts against. */
  payerIds: string[];
  /** Recordings that have been dealt with: the switch can report one twice. */
  recordings: string[];
  /** Notifications that came before the leg that they speak of. */
  earlyNotifications: EventOf<'answered' | 'ended'>[];
  /** Only in a company that records calls. */
  recorder?: Recorder;
  isEmergency?: true;
  /** Its one leg went on to another switch, where it is a new call that keeps the record. */
  isPassedOn?: true;
  commandCount: number;
  /** When the switch last showed that it had the call. */
  lastSeenAt: number;
  endedAt: number | null;
}

export function newCall(id: string): Call {
  return {
    id,
    companyId: '',
    calledNumber: null,
    legs: [],
    participants: [],
    bridges: [],
    events: [],
    payerIds: [],
    recordings: [],
    earlyNotifications: [],
    commandCount: 0,
    lastSeenAt: 0,
    endedAt: null,
  };
}
