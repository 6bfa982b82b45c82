// ─── Seed: made-up call records, with an office’s rhythm ─────────────────────

import { createHash } from 'node:crypto';

import { millisecondsInSecond, secondsInHour, secondsInMinute } from 'date-fns/constants';

import { outcomeOf } from '#domain/callFlow/records/outcome';
import { instantOf } from '#domain/localTime';
import { eventsOfType, type CallEvent, type Named } from '#domain/model/callEvent';
import type { CallRecord } from '#domain/model/callRecord';
import { missedRecord } from './outsideCalls';

export interface Switchboard {
  timeZone: string;
  businessE164: string;
  menu: Named;
  queues: Named[];
  agents: Named[];
  people: (Named & { number: string })[];
}

/** Busiest after opening and over lunch. */
const HOURS = [8, 9, 9, 9, 10, 10, 10, 11, 11, 12, 12, 13, 13, 14, 14, 15, 15, 16, 16, 17];
const SHORT_STAFFED_HOURS = [8, 12, 13, 17];

let draws = 0;

/** From 0 up to 1, and the same series on every run. */
function chance(): number {
  draws += 1;
  return createHash('sha256').update(`${draws}`).digest().readUInt32BE() / 2 ** 32;
}

function between(least: number, most: number): number {
  return least + Math.floor(chance() * (most - least + 1));
}

function anyOf<Item>(items: Item[]): Item {
  return items[between(0, items.length - 1)] as Item;
}

// In these three, an event's `at` is in seconds from the start of the call.

function throughMenu({ menu, queues, agents }: Switchboard, isAnswered: boolean): CallEvent[] {
  const arrival: CallEvent = { at: 0, type: 'menuReached', menu };
  if (!isAnswered && chance() < 0.3) return [arrival];

  const waitSec = isAnswered ? between(4, 30) : between(25, 58);
  const at = 8 + waitSec;
  const answer: CallEvent = { at, type: 'answered', by: anyOf(agents), device: 'app' };
  return [
    arrival,
    { at: 8, type: 'menuKey', key: '1' },
    { at: 8, type: 'queueReached', queue: anyOf(queues) },
    { at: 8, type: 'rung', people: agents },
    ...(isAnswered ? [answer] : []),
    { at, type: 'queueLeft', waitSec },
  ];
}

function direct({ people }: Switchboard, isAnswered: boolean): CallEvent[] {
  const { number, ...extension } = anyOf(people);
  return [
    { at: 0, type: 'extensionReached', extension, number },
    isAnswered
      ? { at: between(3, 16), type: 'answered', by: extension, device: 'app' }
      : { at: 25, type: 'ringFailed', reason: 'noAnswer' },
  ];
}

function outgoing(by: Named, number: string, isAnswered: boolean): CallEvent[] {
  return [
    { at: 0, type: 'placed', by, to: { number, name: null } },
    { at: 0, type: 'numberRung', e164: number },
    isAnswered
      ? { at: between(5, 20), type: 'answered', by: null, device: null }
      : { at: 60, type: 'ringFailed', reason: 'noAnswer' },
  ];
}

function recordOf(
  { businessE164 }: Switchboard,
  outsideE164: string,
  startedAt: number,
  script: CallEvent[],
): CallRecord {
  const after = (seconds: number): number => startedAt + seconds * millisecondsInSecond;
  const [answer] = eventsOfType(script, 'answered');
  const placedBy = eventsOfType(script, 'placed')[0]?.by ?? null;
  const queue = eventsOfType(script, 'queueReached')[0]?.queue;
  const menu = eventsOfType(script, 'menuReached')[0]?.menu;
  const extension = eventsOfType(script, 'extensionReached')[0]?.extension;
  const colleague = placedBy ?? answer?.by ?? extension;
  const waitSec = script.at(-1)?.at || 5;
  const talkSec = answer ? between(1, 4) * between(25, 140) : 0;

  return missedRecord(outsideE164, startedAt, {
    direction: placedBy ? 'out' : 'in',
    outcome: outcomeOf(script),
    businessE164,
    lineKind: (menu && 'receptionist') ?? (extension && 'extension') ?? null,
    lineId: (menu ?? extension)?.id ?? null,
    lineName: (menu ?? extension)?.name ?? null,
    queueId: queue?.id ?? null,
    queueName: queue?.name ?? null,
    placedBy,
    answeredBy: answer?.by ?? null,
    participantIds: colleague ? [colleague.id] : [],
    answeredAt: answer ? after(answer.at) : null,
    endedAt: after(waitSec + talkSec),
    waitSec,
    queueWaitSec: eventsOfType(script, 'queueLeft')[0]?.waitSec ?? null,
    talkSec,
    speakers: colleague && answer ? [{ ...colleague, talkSec }] : [],
    carrierSec: placedBy
      ? { [outsideE164.startsWith('+447') ? 'GB/mobile' : 'GB/landline']: talkSec }
      : { incoming: waitSec + talkSec },
    events: script.map((event) => ({ ...event, at: after(event.at) })),
  });
}

/** One call on that date. Most missed ones come with the call that returned them. */
export function madeUpCall(board: Switchboard, date: string): CallRecord[] {
  const hour = anyOf(HOURS);
  const time = `${String(hour).padStart(2, '0')}:00`;
  const startedAt =
    instantOf({ date, time }, board.timeZone) +
    between(0, secondsInHour - 1) * millisecondsInSecond;
  // Ranges that Ofcom keeps for drama.
  const number = `${anyOf(['+447700900', '+447700900', '+441134960'])}${between(500, 899)}`;
  const isAnswered = chance() < (SHORT_STAFFED_HOURS.includes(hour) ? 0.62 : 0.9);
  const { id, name } = anyOf(board.people);

  if (chance() < 0.2) {
    return [recordOf(board, number, startedAt, outgoing({ id, name }, number, isAnswered))];
  }
  const route = chance() < 0.65 ? throughMenu : direct;
  const call = recordOf(board, number, startedAt, [
    { at: 0, type: 'numberReached', e164: board.businessE164, label: 'Main number' },
    ...route(board, isAnswered),
  ]);
  if (isAnswered || chance() < 0.2) return [call];

  const by = anyOf(board.agents);
  const later = call.endedAt + between(3, 85) * secondsInMinute * millisecondsInSecond;
  const ringBack = recordOf(board, number, later, outgoing(by, number, true));
  return [{ ...call, returned: { by, at: ringBack.answeredAt ?? later } }, ringBack];
}
