// ─── Switch contract: what the server asks of the switch ─────────────────────

import type { DeviceKind, SipAccount } from '../model/sipAccount';
import type { Switch } from '../model/switch';
import type { SwitchMessage } from './events';
import type { RingStep } from './steps';

/** The leg drops what it is doing and sends `commanded` with this id (letters and digits). */
export interface Redirect {
  legId: string;
  commandId: string;
}

type DeskTarget = { account: string } & Pick<RingStep, 'otherSwitchId'>;

/** A number to ring through the trunk, a desk phone's account, or the switch's own echo. */
export type OriginationDetails = ({ number: string } | DeskTarget | { echo: true }) & {
  callerNumber: string;
  callerName?: string;
  seconds: number;
};

/** Repeating one while its leg lives changes nothing. */
export type Origination = Redirect & OriginationDetails & { callId: string };

/**
 * A ring's whole list, of which the accounts from `firstPlace` on are new. It may come before the
 * ring has begun, and does nothing once the ring is over.
 */
export interface RingAddition extends Pick<RingStep, 'accounts' | 'owners'> {
  legId: string;
  ringId: string;
  firstPlace: number;
}

/** The channel variable that carries an addition. */
export function additionVariable(ringId: string, firstPlace: number): string {
  return `RING_${ringId}_${firstPlace}`;
}

export interface UndeliveredEvent {
  name: string;
  event: SwitchMessage;
}

/** What the switch needs to place a company's emergency calls while the server is slow or down. */
export interface EmergencyPlan {
  numbers: string[];
  /** The company's registered number; empty if it has none. */
  callerId: string;
}

/** The last account restored, in the order of `accountsByAge`, or that none is left to restore. */
export type RestorePoint = [lastUsedAt: number, id: string] | 'complete';

export interface FileStream {
  sizeBytes: number;
  chunks: AsyncIterable<Uint8Array>;
}

export interface SwitchAccount extends Pick<
  SipAccount,
  'id' | 'kind' | 'companyId' | 'password' | 'guestOfMeetingId'
> {
  /** Its company has a second switch, where the phone may be registered instead. */
  isLinked?: boolean;
}

export interface SwitchControl {
  putAccount(account: SwitchAccount): Promise<void>;
  removeAccount(accountId: string): Promise<void>;
  /** Lets it pass calls to these switches, and take theirs. */
  putLinks(switches: Switch[]): Promise<void>;
  /** Kept beside the accounts, so it is undefined once they are lost, or their settings are old. */
  readRestorePoint(kind: DeviceKind): Promise<RestorePoint | undefined>;
  writeRestorePoint(kind: DeviceKind, point: RestorePoint): Promise<void>;
  isRegistered(accountId: string): Promise<boolean>;
  setMessageLamp(accountId: string, unread: number): Promise<void>;
  putEmergencyPlan(companyId: string, plan: EmergencyPlan): Promise<void>;
  originate(origination: Origination): Promise<void>;
  /** Two bridged legs must move together. False when a leg is gone. */
  redirect(first: Redirect, second?: Redirect): Promise<boolean>;
  addToRing(addition: RingAddition): Promise<void>;
  hangUp(legId: string): Promise<void>;
  /** Ends every call and meeting leg of one device. */
  hangUpAccount(accountId: string): Promise<void>;
  /** The legs that it has passed to that switch, and that are still unanswered, start again. */
  takeBackLegsFrom(switchId: string): Promise<void>;
  liveLegIds(): Promise<string[]>;
  conferenceSize(room: string): Promise<number>;
  /** Gives the legs for which it failed. One that has gone is no failure. */
  muteInConference(room: string, legIds: string[], muted: boolean): Promise<string[]>;
  /** A recording's WAV or a received fax's TIFF; undefined when there is none. */
  readRecording(name: string): Promise<Uint8Array | undefined>;
  /** The samples of a step's `recordTo`; undefined when there are none. */
  streamRecording(name: string, timeoutMs: number): Promise<FileStream | undefined>;
  removeRecording(name: string): Promise<void>;
  /** What the server never acknowledged, and the endings of legs that died while recording. */
  undeliveredEvents(): Promise<UndeliveredEvent[]>;
  removeUndeliveredEvent(name: string): Promise<void>;
}
