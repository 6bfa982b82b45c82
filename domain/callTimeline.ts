// ─── A call's events, in the words that the app shows ────────────────────────

import {
  eventsOfType,
  type CallDevice,
  type CallEvent,
  type CallEventOf,
  type CallEventType,
} from './model/callEvent';
import { displayNumber } from './phoneDisplay';

export interface TimelineStep {
  text: string;
  detail?: string;
  /** A row that was stored as words alone has none. */
  event?: CallEvent;
}

interface Context {
  country: string;
  earlier: CallEvent[];
  later: CallEvent[];
}

/** Null for an event that makes no step of its own. */
type Wording<Type extends CallEventType> =
  string | null | ((event: CallEventOf<Type>, context: Context) => string);

const DIALLED_VIA = {
  app: 'Dialled in the app',
  desk: 'Dialled on the desk phone',
  callBack: 'Call-back to your mobile',
  accessNumber: 'Dialled through the access number',
};

const SERVICES = {
  none: 'not in use',
  fax: 'fax',
  conference: 'conference dial-in',
  carrierAccess: 'carrier access',
};

const CLOSED_REASONS = {
  closure: 'closed for now',
  holiday: 'closed for a holiday',
  hours: 'outside opening hours',
};

const RING_FAILURES = {
  busy: 'busy or declined',
  noAnswer: 'no answer',
  unreachable: 'could not be reached',
};

const ANSWERED_ON: Record<CallDevice, string> = {
  app: 'answered in the app',
  desk: 'answered on the desk phone',
  mobile: 'answered',
};

const MOVED_TO: Record<CallDevice, string> = {
  app: 'switched to the app',
  desk: 'moved to the desk phone',
  mobile: 'moved to your mobile',
};

function titleOf(name: string, noun: 'queue' | 'rota'): string {
  return new RegExp(`\\b${noun}$`, 'i').test(name) ? name : `${name} ${noun}`;
}

/** The events of one stay in a queue, given all that came after the caller reached it. */
function duringStay(later: CallEvent[]): CallEvent[] {
  const nextQueue = later.findIndex(({ type }) => type === 'queueReached');
  return nextQueue < 0 ? later : later.slice(0, nextQueue);
}

function queueText({ queue }: CallEventOf<'queueReached'>, { later }: Context): string {
  const left = eventsOfType(duringStay(later), 'queueLeft').at(-1);
  return titleOf(queue.name, 'queue') + (left ? `, waited ${left.waitSec} s` : '');
}

function devicesText({ devices }: CallEventOf<'devicesRung'>): string {
  if (devices.includes('mobile')) return 'forwarded to an outside number';
  if (devices.length > 1) return 'rang the app and desk phone';
  return devices.includes('app') ? 'rang the app' : 'rang the desk phone';
}

function onCallText({ person, isBackup, onMobile }: CallEventOf<'onCallRung'>): string {
  return `rang ${person.name}${onMobile ? '’s mobile' : ''} (${isBackup ? 'backup' : 'on call'})`;
}

function answerText({ by, device }: CallEventOf<'answered'>, { earlier }: Context): string {
  if (!by || !device) return 'answered';
  const place = eventsOfType(earlier, 'extensionReached', 'queueReached', 'rotaReached').at(-1);
  const isForTeam = place && place.type !== 'extensionReached';
  return isForTeam ? `answered by ${by.name}` : ANSWERED_ON[device];
}

const WORDINGS: { [Type in CallEventType]: Wording<Type> } = {
  dialled: ({ via }) => DIALLED_VIA[via],
  placed: null,
  callBackUnanswered: 'call-back not answered',
  refused: ({ message }) => `refused: ${message}`,

  numberReached: ({ label, e164 }, { country }) => label || displayNumber(e164, country),
  serviceReached: ({ route }) => SERVICES[route],
  meetingJoined: 'joined the meeting',
  faxed: ({ pages }) => `${pages} ${pages === 1 ? 'page' : 'pages'} got through`,
  extensionReached: ({ extension, number }) => `${extension.name} (${number})`,
  blocked: 'blocked number',
  doNotDisturb: 'Do Not Disturb',
  away: 'away',
  ruleApplied: ({ name }) => `rule “${name}”`,
  forwarded: 'forwarded',
  forwardedOutside: 'forwarded to an outside number',
  forwardingRefused: ({ message }) => `not forwarded: ${message}`,
  forwardingLoop: 'forwarding loop',
  screened: 'asked for the caller’s name',
  cutOff: 'cut off by a fault',
  serverDown: 'the phone service was unreachable',

  menuReached: null,
  closed: ({ reason }) => CLOSED_REASONS[reason],
  menuKey: ({ key }) => `menu ${key}`,
  extensionKeyed: ({ number }) => `dialled ${number}`,
  dialledByName: 'dial by name',
  noChoice: 'no choice made',

  queueReached: queueText,
  queueLeft: null,
  queueUnstaffed: 'nobody to take the call',
  ringBackRequested: 'asked to be rung back',

  rotaReached: ({ rota }) => titleOf(rota.name, 'rota'),
  onCallRung: onCallText,
  onCallSkipped: ({ person }) => `${person.name} could not be rung`,

  rung: null,
  devicesRung: devicesText,
  numberRung: ({ e164 }, { country }) => `rang ${displayNumber(e164, country)}`,
  noPhone: 'no phone to ring',
  ringFailed: ({ reason }) => RING_FAILURES[reason],
  answered: answerText,

  transferred: ({ by }) => `transferred by ${by.name}`,
  consulted: ({ by }) => `${by.name} asked about a transfer`,
  partyAdded: ({ by }) => `${by.name} added someone`,
  parked: ({ by }) => `parked by ${by.name}`,
  unparked: ({ by }) => `taken by ${by.name}`,
  pickedUp: ({ by }) => `picked up by ${by.name}`,
  returned: ({ to }) => `returned to ${to.name}`,
  moved: ({ device }) => MOVED_TO[device],
  recordingStarted: () => 'recording started',
  recordingPaused: ({ by }) => `recording paused by ${by.name}`,
  recordingResumed: ({ by }) => `recording resumed by ${by.name}`,

  voicemailReached: ({ box }) => `voicemail for ${box.name}`,
  messageLeft: null,
  messageLost: 'the message could not be recorded',
  boxOpened: 'opened with the PIN',
  wrongPin: 'wrong PIN',
};

/** Also gives nothing for a type of event that a newer server has added. */
function textOf<Type extends CallEventType>(
  type: Type,
  event: CallEventOf<Type>,
  context: Context,
): string | null {
  const wording: Wording<Type> = WORDINGS[type];
  return typeof wording === 'function' ? wording(event, context) : wording;
}

/** What the events that make no step of their own add to the step before them. */
function detailOf({ type }: CallEvent, { earlier, later }: Context): string | undefined {
  switch (type) {
    case 'queueReached': {
      const left = later.findIndex((event) => event.type === 'queueLeft');
      const rung = eventsOfType(duringStay(later).slice(0, left + 1), 'rung');
      const names = rung.flatMap(({ people }) => people.map(({ name }) => name));
      return names.length > 0 ? `Rang ${names.join(', ')}` : undefined;
    }
    case 'menuKey':
    case 'noChoice':
      return eventsOfType(earlier, 'menuReached').at(-1)?.menu.name;
    case 'voicemailReached':
      return later.some((event) => event.type === 'messageLeft') ? 'A message was left' : undefined;
    default:
      return undefined;
  }
}

export function timelineOf(
  { events, path = [] }: { events?: CallEvent[]; path?: string[] },
  country: string,
): TimelineStep[] {
  if (!events) return path.map((text) => ({ text }));

  return events.flatMap((event, index) => {
    const context = { country, earlier: events.slice(0, index), later: events.slice(index + 1) };
    const text = textOf(event.type, event, context);
    return text ? [{ text, detail: detailOf(event, context), event }] : [];
  });
}
