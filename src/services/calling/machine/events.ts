// ─── Call machine: what happens to it, and what it asks for ──────────────────

import type { ActiveCall } from '#domain/model/call';
import type { Call, Ending, LineStatus, LinkQuality, Party } from './call';

export interface Arrival extends Party {
  id: string;
  switchCallId: string;
}

export type Dialled = Pick<Call, 'id' | 'number' | 'mode'> &
  Partial<Pick<Call, 'name' | 'callerId' | 'postDial' | 'takeOver' | 'switchCallId' | 'server'>>;

/** These concern one call, and are dropped when it has gone. */
export type CallEvent = { id: string } & (
  | { type: 'progress' }
  | { type: 'connected'; at: number }
  | { type: 'linkChanged'; link: LinkQuality }
  | { type: 'legEnded'; ending: Ending }
  | { type: 'legOverdue' }
  | { type: 'mute'; muted: boolean }
  | { type: 'press'; keys: string }
  | { type: 'hold'; held: boolean }
  | { type: 'holdSettled'; held: boolean; done: boolean }
  | ({ type: 'commanded' } & Pick<Call, 'handOver' | 'pendingKeys'>)
);

export type PhoneEvent =
  | CallEvent
  | { type: 'lineChanged'; line: LineStatus }
  | { type: 'woken'; arrival: Arrival }
  | { type: 'invited'; arrival: Arrival }
  | { type: 'answer'; id: string }
  | { type: 'dial'; dialled: Dialled }
  | { type: 'callBackStarted'; id: string; switchCallId: string }
  | { type: 'serverCallsChanged'; rows: ActiveCall[] }
  | { type: 'hangUp'; id: string }
  | { type: 'hangUpTried'; switchCallId: string; done: boolean }
  | { type: 'dismiss'; id: string }
  | { type: 'lingered'; id: string }
  | { type: 'forget'; id: string };

export type LegClosure = 'hangUp' | 'decline' | 'busy';

export type Effect =
  | { do: 'checkLine' }
  | { do: 'invite'; call: Call }
  | { do: 'accept'; id: string }
  | { do: 'closeLeg'; id: string; as: LegClosure }
  | { do: 'sendKeys'; id: string; keys: string }
  | { do: 'startCallBack'; call: Call }
  | { do: 'setHold'; id: string; switchCallId: string; held: boolean }
  | { do: 'hangUpOnServer'; switchCallId: string }
  | { do: 'wait'; ms: number; next: PhoneEvent & { id: string } };
