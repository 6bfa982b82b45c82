// ─── Stand-in switch: one party's connection to the switch ───────────────────

import { EventEmitter, setMaxListeners } from 'node:events';

import type { EventOf } from '#domain/switchContract/events';
import type { Music } from '#domain/switchContract/steps';
import { SILENCE, type AudioSource, type Samples } from '../audio/frames';
import { mixOf } from '../audio/mix';
import { logFault } from '../faults';
import type { VideoLines } from '../media/videoLines';
import { CAUSE } from './causes';

/** A number, or the phone's other call. */
export type TransferTarget = { number: string } | { sipCallId: string };

interface LegEvents {
  answered: [];
  key: [];
  variableSet: [];
  /** The party has held or resumed its partner from its own phone. */
  held: [isHeld: boolean];
  /** The party has asked, by SIP, for its partner to be sent elsewhere. */
  transferred: [partner: Leg, target: TransferTarget];
  ended: [cause: number];
}

type Leavings = Partial<Omit<EventOf<'ended'>, 'type'>>;

let legsMade = 0;

export function isApp(account: string): boolean {
  return account.startsWith('a');
}

export abstract class Leg extends EventEmitter<LegEvents> {
  id = `${Math.floor(Date.now() / 1000)}.${legsMade++}`;
  callId = this.id;
  parentLegId = '';
  sipCallId?: string;
  /** Set on a leg that called the switch. */
  caller?: { from: string; fromName: string };
  dialled?: string;
  /** The same on the two legs of a call that leaves by the trunk and comes back in. */
  route = this.id;
  requestsAsked = 0;
  answeredAt?: number;
  hasEnded = false;
  /** The server is told of the end only of a leg that it has heard of. */
  isKnownToServer = false;
  /** What the step in hand adds to the `ended` event. */
  leavings: Leavings = {};
  steps?: Promise<void>;
  unreadKeys: string[] = [];
  /** Set by the server. */
  readonly variables = new Map<string, string>();
  /** Who is sent the party's keys while it is in a conference. */
  keyListeners?: Set<Leg>;

  /** What the party says in the current frame. */
  voice?: Samples;
  hears?: AudioSource;
  /** Takes each frame of a conversation that is being recorded. */
  recordFrame?: (frame: Samples) => void;
  /** Whether the party has put the call on hold from its own phone. */
  isHolding = false;
  hasStoppedSending = false;
  holdMusic?: Music;
  partner?: Leg;
  /** Set on a leg whose own step made the pair. Any other is hung up when its partner leaves. */
  whenLeftAlone?: () => void;
  video?: VideoLines;

  /** Whether the party is sent audio before the call is answered. */
  protected hasEarlyMedia = false;
  private activity = new AbortController();

  constructor(readonly account: string) {
    super();
  }

  /** Begins with the endpoint, as on Asterisk. */
  get channelName(): string {
    return `PJSIP/${this.account}-${this.id}`;
  }

  /** These two matter only to a leg that called the switch. */
  async answer(): Promise<void> {}
  async indicateRinging(): Promise<void> {}

  protected sendKey(_key: string): void {}

  protected abstract nextVoice(): Samples | undefined;
  protected abstract deliver(frame: Samples): void;
  protected abstract disconnect(cause: number): void;

  listen(): void {
    this.voice = this.nextVoice();
  }

  play(): void {
    // Between two parties Asterisk only relays packets, so one's dead line is dead for the other.
    if (this.partner?.hasStoppedSending) return;
    try {
      if (!this.answeredAt && !this.hasEarlyMedia) return;
      const heard = this.hears?.() ?? SILENCE;
      this.deliver(heard);
      this.recordIfBridged(heard);
    } catch (error) {
      this.fail(error);
    }
  }

  private recordIfBridged(heard: Samples): void {
    if (!this.recordFrame || !(this.partner || this.keyListeners)) return;
    const said = this.partner?.isHolding ? undefined : this.voice;
    this.recordFrame(mixOf([heard, said ?? SILENCE])(undefined));
  }

  rest(): void {
    this.hears = undefined;
    this.keyListeners = undefined;
    this.whenLeftAlone = undefined;
    this.leavePartner();
  }

  leavePartner(): void {
    const { partner } = this;
    if (!partner) return;
    this.partner = undefined;
    partner.partner = undefined;

    // Not at once, because the same command may be about to take the partner over too.
    const { signal } = partner.activity;
    queueMicrotask(() => {
      if (signal.aborted) return;
      if (partner.whenLeftAlone) partner.whenLeftAlone();
      else partner.hangUp();
    });
  }

  newRecordingName(): string {
    return `${this.id}-${this.requestsAsked}`;
  }

  /** Stops what the leg is doing. The signal aborts when it ends or is taken over again. */
  takeOver(): AbortSignal {
    this.activity.abort();
    this.rest();
    this.unreadKeys = [];
    if (!this.hasEnded) this.activity = new AbortController();
    setMaxListeners(0, this.activity.signal);
    return this.activity.signal;
  }

  hangUp(cause: number = CAUSE.normal): void {
    if (this.hasEnded) return;
    this.markEnded(cause);
    try {
      this.disconnect(cause);
    } catch (error) {
      logFault(error);
    }
  }

  /** Ends this leg alone, whatever went wrong with it. */
  readonly fail = (error: unknown): void => {
    if (!this.hasEnded) logFault(error);
    this.hangUp(CAUSE.temporaryFailure);
  };

  protected takeKey(key: string): void {
    if (this.partner) return this.partner.sendKey(key);
    for (const other of this.keyListeners ?? []) if (other !== this) other.sendKey(key);
    this.unreadKeys.push(key);
    this.emit('key');
  }

  protected markAnswered(): void {
    if (this.hasEnded || this.answeredAt) return;
    this.answeredAt = Date.now();
    this.emit('answered');
  }

  protected markEnded(cause: number): void {
    if (this.hasEnded) return;
    this.hasEnded = true;
    this.takeOver();
    this.emit('ended', cause);
  }
}
