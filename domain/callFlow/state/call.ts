// ─── Call flow: everything that the server remembers about a call ────────────

import type { ActiveCall } from '../../model/call';
import type { CallEvent } from '../../model/callEvent';
import type { EventOf } from '../../switchContract/events';
import type { Step } from '../../switchContract/steps';
import type { Activity } from './activity';
import type { Invitation, Seat } from './seat';

export type Device = ActiveCall['device'];

/** Someone as the others in a call see them. */
export interface Party {
  /** An E.164 number, an extension number, or empty when withheld. Never a personal mobile. */
  number: string;
  name: string | null;
}

/** Who is on a leg. An outside party has no extension and no device. */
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
}

export type RecordingPurpose = { kind: 'spokenName' } | { kind: 'voicemail'; boxId: string };

/** One channel on the switch. A phone that is merely rung becomes a leg when it answers. */
export interface Leg extends Occupant {
  id: string;
  role: 'caller' | 'callee' | ActiveCall['others'][number]['role'];
  /** The leg that rang this one. */
  parentId: string | null;
  /** The leg that this one was last put through to. */
  partnerId: string | null;
  startedAt: number;
  /** When talk time began. */
  connectedAt: number | null;
  endedAt: number | null;

  activity: Activity;
  /** What the leg should be doing now. */
  step: Step | null;
  /** True from a command until the leg has asked for, and been given, its new step. */
  redirecting: boolean;
  replies: { seq: number; step: Step }[];
  rings: RingAttempt[];
  seat: Seat | null;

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
}

/** One extension's part in a call. With its legs, it gives an ActiveCall and a CallLog row. */
export interface Participant extends Pick<
  ActiveCall,
  | 'extensionId'
  | 'direction'
  | 'dialId'
  | 'callerIdUsed'
  | 'startedAt'
  | 'others'
  | 'notice'
  | 'forwardedBy'
> {
  userId: string | null;
  remote: Party;
  /** Who is there now, if `remote` has handed it on or left. The log still names `remote`. */
  successor: Party | null;
  /** The kind of phone that was last rung for it; null if none was. */
  rungDevice: Device | null;
  held: boolean;
  /** Until when the user's app may take the call from their desk phone. */
  pullableUntil: number;
  /** Rung only as a queue's member: a call that another member takes is not logged here. */
  viaQueue: boolean;
  missed: boolean;
  /** False once the missed-call push has gone out, or when none is wanted. */
  alertIfMissed: boolean;
}

export interface Call {
  id: string;
  /** Empty until the first leg is known. */
  companyId: string;
  /** The business number that an outside caller rang. */
  calledNumber: string | null;
  legs: Leg[];
  participants: Participant[];
  invitation: Invitation | null;
  events: CallEvent[];
  /** Whose cap on simultaneous calls this one counts against. */
  payerIds: string[];
  /** Recordings that have been dealt with: the switch can report one twice. */
  recordings: string[];
  /** Notifications that came before the leg that they speak of. */
  earlyNotifications: EventOf<'answered' | 'ended'>[];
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
    invitation: null,
    events: [],
    payerIds: [],
    recordings: [],
    earlyNotifications: [],
    commandCount: 0,
    lastSeenAt: 0,
    endedAt: null,
  };
}
