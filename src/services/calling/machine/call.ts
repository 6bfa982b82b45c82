// ─── Call machine: its state ─────────────────────────────────────────────────

import type { ActiveCall } from '#domain/model/call';
import type { CallMode } from '#domain/model/user';
import { isTestCall } from '#domain/testCall';

export const MAX_LIVE_CALLS = 2;

/** `starting` lasts until it is known who is signed in. */
export type LineStatus = 'starting' | 'closed' | 'connecting' | 'ready' | 'down';

export type LinkQuality = 'good' | 'fair' | 'poor' | 'reconnecting';

/**
 * out:  dialling → ringback ─┐
 *                            ├→ connected → ended
 * in:   ringing → answering ─┘
 */
export type Phase = 'dialling' | 'ringback' | 'ringing' | 'answering' | 'connected' | 'ended';

/** The ways in which the user passes a call on, and so leaves it. */
export type HandOver = 'transferred' | 'parked';

export type Ending =
  | 'finished'
  | HandOver
  | 'leftOnHold'
  | 'busy'
  | 'noAnswer'
  | 'failed'
  | 'microphoneDenied'
  | 'microphoneMissing'
  | 'noLine'
  | 'cutOff'
  | 'lost';

export interface Party {
  /** An E.164 number, an extension number, or empty when withheld. */
  number: string;
  name: string | null;
}

/** A call that is already under way elsewhere, which dialling `code` brings here. */
export interface TakeOver {
  from: 'desk' | 'park' | 'teammate';
  code: string;
}

/** The keys that follow an added or consulted party's number. */
export interface PendingKeys {
  number: string;
  keys: string;
}

export interface Call extends Party {
  /** A UUID. For a call dialled here it is the `dialId`. */
  id: string;
  switchCallId: string | null;
  direction: 'in' | 'out';
  mode: CallMode;
  phase: Phase;
  callerId: string | null;
  postDial: string | null;
  pendingKeys: PendingKeys | null;
  takeOver: TakeOver | null;
  /** A SIP session exists, or is being made. */
  hasLeg: boolean;
  connectedAt: number | null;
  muted: boolean;
  /** What the user last asked for, until the server shows it. */
  holdRequest: { held: boolean; sending: boolean } | null;
  handOver: HandOver | null;
  /** A carrier call is ended by the server, and goes on until the server has been reached. */
  hangUpRequest: 'sending' | 'failing' | null;
  link: LinkQuality | null;
  server: ActiveCall | null;
  ending: Ending | null;
}

export interface PhoneState {
  line: LineStatus;
  /** The one in front comes first. */
  calls: Call[];
  /** Calls that have just gone, whose push or INVITE may still be on its way. */
  departed: { id: string; declined: boolean }[];
  /** The server's ringing calls, which it often tells of before their push or INVITE comes. */
  ringingRows: ActiveCall[];
  /** Dialled calls whose CANCEL may be lost. The server hangs them up once it has named them. */
  uncancelled: string[];
}

export const STARTING_STATE: PhoneState = {
  line: 'starting',
  calls: [],
  departed: [],
  ringingRows: [],
  uncancelled: [],
};

export function newCall(details: Pick<Call, 'id' | 'direction' | 'phase'> & Partial<Call>): Call {
  return {
    switchCallId: null,
    number: '',
    name: null,
    mode: 'voip',
    callerId: null,
    postDial: null,
    pendingKeys: null,
    takeOver: null,
    hasLeg: false,
    connectedAt: null,
    muted: false,
    holdRequest: null,
    handOver: null,
    hangUpRequest: null,
    link: null,
    server: null,
    ending: null,
    ...details,
  };
}

export function isLive(call: Call): boolean {
  return call.phase !== 'ended';
}

/** Picked up, but only to hear who is calling: the caller is still waiting. */
export function isBeingScreened({ phase, server }: Call): boolean {
  return (phase === 'answering' || phase === 'connected') && Boolean(server?.screened);
}

/** Somebody is on the line, who can be held or passed on. A test call has only an echo. */
export function isConversation({ phase, switchCallId }: Call): boolean {
  return phase === 'connected' && !isTestCall(switchCallId);
}

export function isArriving({ phase }: Call): boolean {
  return phase === 'ringing' || phase === 'answering';
}

export function ringingCall({ calls }: Pick<PhoneState, 'calls'>): Call | undefined {
  return calls.find((call) => call.phase === 'ringing');
}

export function frontCall({ calls }: Pick<PhoneState, 'calls'>): Call | undefined {
  return calls.find((call) => call.phase !== 'ringing');
}

/** The call that the user is on, leaving out one that only lingers after its end. */
export function currentCall({ calls }: Pick<PhoneState, 'calls'>): Call | undefined {
  return frontCall({ calls: calls.filter(isLive) });
}

/** The call behind the front one: on hold, or left by whoever was holding. */
export function waitingCall({ calls }: Pick<PhoneState, 'calls'>): Call | undefined {
  const front = frontCall({ calls });
  return calls.find(
    (call) => call !== front && (call.phase === 'connected' || call.ending === 'leftOnHold'),
  );
}

export function isOnDesk({ device, state }: ActiveCall): boolean {
  return device === 'desk' && (state === 'active' || state === 'held');
}

export function consultedParty({ server }: Call): ActiveCall['others'][number] | undefined {
  return server?.others.find((other) => other.role === 'consulted');
}

/** Whether it can be held, transferred or added to now. */
export function canCommand(call: Call): boolean {
  const isKnownToServer = call.switchCallId !== null;
  return isConversation(call) && isKnownToServer && !consultedParty(call);
}

export function canTransfer(call: Call): boolean {
  return canCommand(call) && !call.server?.others.length;
}

/** While asking about a transfer the remote party is held, but the user is talking. */
export function isHeldOnServer(call: Call): boolean {
  return call.server?.state === 'held' && !consultedParty(call);
}

export function isHeld(call: Call): boolean {
  return call.holdRequest?.held ?? isHeldOnServer(call);
}

/** Decided on the phone, so that a slow or failed hold never lets one caller hear the other's talk. */
export function isAudible(state: PhoneState, call: Call): boolean {
  return call === frontCall(state) && call.mode === 'voip' && !isHeld(call);
}

export function canDial({ calls }: Pick<PhoneState, 'calls'>, mode: CallMode): boolean {
  const live = calls.filter(isLive);
  if (mode === 'carrier') return live.length === 0;
  const canWait = (call: Call): boolean => call.phase === 'connected' && call.mode === 'voip';
  return live.length < MAX_LIVE_CALLS && live.every(canWait);
}
