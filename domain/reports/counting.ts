// ─── Reports: what one call adds to each figure ──────────────────────────────

import { millisecondsInSecond, secondsInHour } from 'date-fns/constants';

import { answersIn, outcomeOf } from '../callFlow/records/outcome';
import { eventsOfType, type CallEvent, type Named } from '../model/callEvent';
import type { CallRecord } from '../model/callRecord';
import type { Counts, Share, SubjectKind } from '../model/report';
import { sumOf } from './sums';

const ONWARD_STEPS: CallEvent['type'][] = [
  'queueReached',
  'extensionReached',
  'menuReached',
  'rotaReached',
  'dialledByName',
  'voicemailReached',
  'forwardedOutside',
  'ringBackRequested',
];

function shareOf(kind: SubjectKind, { id, name }: Named, ...counts: Counts[]): Share {
  return { kind, subject: `${kind}_${id}`, name, counts: sumOf([{ calls: 1 }, ...counts]) };
}

function talk(talkSec: number): Counts {
  return talkSec > 0 ? { talked: 1, talkSec } : {};
}

function ringBack({ returned, endedAt }: CallRecord): Counts {
  if (!returned) return { notRungBack: 1 };
  const ringBackSec = Math.max(0, Math.round((returned.at - endedAt) / millisecondsInSecond));
  return { rungBack: 1, ringBackSec, rungBackInAnHour: Number(ringBackSec <= secondsInHour) };
}

function handling(record: CallRecord): Counts {
  const { direction, outcome, waitSec } = record;
  if (direction !== 'in') return direction === 'out' ? { outgoing: 1 } : { internal: 1 };
  if (outcome === 'answered') return { incoming: 1, answered: 1, waitSec };

  return {
    incoming: 1,
    missed: 1,
    voicemail: Number(outcome === 'voicemail'),
    gaveUp: Number(outcome === 'gaveUpInQueue' || outcome === 'gaveUpInMenu'),
    ...ringBack(record),
  };
}

/** One stay in a queue, judged by the events since it began. What happens elsewhere is not its doing. */
function stay(later: CallEvent[], reached: CallEvent): Counts {
  const until = (types: CallEvent['type'][]): CallEvent[] => {
    const end = later.findIndex(({ type }) => types.includes(type));
    return end < 0 ? later : later.slice(0, end);
  };
  const inQueue = until(ONWARD_STEPS);
  if (answersIn(inQueue).length > 0) {
    const waitSec = eventsOfType(until(['queueReached']), 'queueLeft').at(-1)?.waitSec;
    return { incoming: 1, answered: 1, waitSec };
  }
  const hungUp = inQueue === later && outcomeOf([reached, ...later]) === 'gaveUpInQueue';
  return { incoming: 1, missed: 1, gaveUp: Number(hungUp) };
}

/** A call counts once for each queue that it reached, however often it came back there. */
function queueShares({ direction, events, talkSec }: CallRecord): Share[] {
  if (direction !== 'in') return [];

  // Late news is stored after events that it preceded.
  const inOrder = [...events].sort((one, other) => one.at - other.at);
  const shares = new Map<string, Share>();
  for (const [index, event] of inOrder.entries()) {
    if (event.type !== 'queueReached' || shares.get(event.queue.id)?.counts.answered) continue;
    const counts = stay(inOrder.slice(index + 1), event);
    const talked = talk(counts.answered ? talkSec : 0);
    shares.set(event.queue.id, shareOf('queue', event.queue, counts, talked));
  }
  return [...shares.values()];
}

/** Whoever made the call, answered it first, or missed it on their own extension. */
function ownerOf({ direction, outcome, placedBy, answeredBy, events }: CallRecord): Named | null {
  if (direction !== 'in') return placedBy;
  if (outcome === 'answered') return answeredBy;
  return eventsOfType(events, 'extensionReached')[0]?.extension ?? null;
}

/** A call is one person's. The others who spoke on it have only joined it, and their own talk time. */
function personShares(record: CallRecord): Share[] {
  const { speakers = [] } = record;
  const owner = ownerOf(record);
  const others = speakers
    .filter(({ id }) => id !== owner?.id)
    .map((speaker) => {
      const part: Counts = record.direction === 'internal' ? { internal: 1 } : { joined: 1 };
      return shareOf('person', speaker, part, talk(speaker.talkSec));
    });
  if (!owner) return others;

  const ownTalk = talk(speakers.find(({ id }) => id === owner.id)?.talkSec ?? 0);
  return [shareOf('person', owner, handling(record), ownTalk), ...others];
}

/** The company's counts, and each subject's. A fax, a meeting or a service call is only listed. */
export function countCall(record: CallRecord): { counts: Counts; shares: Share[] } {
  const { kind, direction, lineId: id, lineName: name } = record;
  if (kind !== 'voice') return { counts: { calls: 1 }, shares: [] };

  const parts = [handling(record), talk(record.talkSec)];
  const lines = direction === 'in' && id && name ? [shareOf('line', { id, name }, ...parts)] : [];
  return {
    counts: sumOf([{ calls: 1 }, ...parts]),
    shares: [...lines, ...queueShares(record), ...personShares(record)],
  };
}
