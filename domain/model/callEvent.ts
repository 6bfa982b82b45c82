// ─── Model: the things that can happen to a call ─────────────────────────────

import type { RefusalCode } from '../refusal';
import type { ClosedReason } from './calendar';
import type { NumberRoute } from './phoneNumber';

/** An extension, queue, menu or voicemail box, by the name that it had at the time. */
export interface Named {
  id: string;
  name: string;
}

export type CallDevice = 'app' | 'desk' | 'mobile';

export type RingFailure = 'busy' | 'noAnswer' | 'unreachable';

/** The routes of a number that lead to no person, queue, rota or menu. */
export type ServiceRoute = Exclude<NumberRoute, 'extension' | 'receptionist' | 'queue' | 'rota'>;

type Dialling =
  | { type: 'dialled'; via: 'app' | 'desk' | 'callBack' | 'accessNumber' }
  | { type: 'placed'; by: Named; to: { number: string; name: string | null } }
  | { type: 'callBackUnanswered' }
  /** `message` is what the user was told at the time; only `code` decides anything. */
  | { type: 'refused'; code: RefusalCode; message: string };

type Routing =
  | { type: 'numberReached'; e164: string; label: string }
  | { type: 'serviceReached'; route: ServiceRoute }
  | { type: 'meetingJoined' }
  | { type: 'faxed'; pages: number }
  | { type: 'extensionReached'; extension: Named; number: string }
  | { type: 'blocked' }
  | { type: 'doNotDisturb' }
  | { type: 'away' }
  | { type: 'ruleApplied'; name: string }
  | { type: 'forwarded' }
  | { type: 'forwardedOutside' }
  | { type: 'forwardingRefused'; code: RefusalCode; message: string }
  | { type: 'forwardingLoop' }
  | { type: 'screened' }
  | { type: 'cutOff' }
  | { type: 'serverDown' };

type Menu =
  | { type: 'menuReached'; menu: Named }
  | { type: 'closed'; reason: ClosedReason }
  | { type: 'menuKey'; key: string }
  | { type: 'extensionKeyed'; number: string }
  | { type: 'dialledByName' }
  | { type: 'noChoice' };

type Queueing =
  | { type: 'queueReached'; queue: Named }
  /** Late news may repeat it for one stay in a queue, and the last one stands. */
  | { type: 'queueLeft'; waitSec: number }
  | { type: 'queueUnstaffed' }
  | { type: 'ringBackRequested' };

type OnCall =
  | { type: 'rotaReached'; rota: Named }
  | { type: 'onCallRung'; person: Named; isBackup: boolean; onMobile: boolean }
  | { type: 'onCallSkipped'; person: Named };

type Ringing =
  /** Each person is named once in a call, however often they are rung. */
  | { type: 'rung'; people: Named[] }
  | { type: 'devicesRung'; devices: CallDevice[] }
  | { type: 'numberRung'; e164: string }
  | { type: 'noPhone' }
  | { type: 'ringFailed'; reason: RingFailure }
  /** Both are null for somebody outside the company. */
  | { type: 'answered'; by: Named | null; device: CallDevice | null };

type Control =
  | { type: 'transferred'; by: Named }
  | { type: 'consulted'; by: Named }
  | { type: 'partyAdded'; by: Named }
  | { type: 'parked'; by: Named }
  | { type: 'unparked'; by: Named }
  | { type: 'pickedUp'; by: Named }
  /** An unanswered transfer, or a call left parked, rings the person who sent it. */
  | { type: 'returned'; to: Named }
  | { type: 'recordingStarted'; callId: string }
  | { type: 'recordingPaused'; by: Named }
  | { type: 'recordingResumed'; by: Named }
  | { type: 'moved'; device: CallDevice };

type Messages =
  | { type: 'voicemailReached'; box: Named }
  | { type: 'messageLeft'; voicemailId: string; boxId: string }
  | { type: 'messageLost' }
  | { type: 'boxOpened' }
  | { type: 'wrongPin' };

export type CallEventDetails =
  Dialling | Routing | Menu | Queueing | OnCall | Ringing | Control | Messages;

export type CallEvent = CallEventDetails & {
  at: number;
  /** The one extension that may see it, when it tells of that person's own settings. */
  onlyFor?: string;
};

export type CallEventType = CallEvent['type'];

export type CallEventOf<Type extends CallEventType> = Extract<CallEvent, { type: Type }>;

export function eventsOfType<Type extends CallEventType>(
  events: CallEvent[],
  ...types: Type[]
): CallEventOf<Type>[] {
  return events.filter((event): event is CallEventOf<Type> =>
    types.some((type) => type === event.type),
  );
}
