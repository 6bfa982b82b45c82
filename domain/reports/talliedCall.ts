// ─── Reports: a call record as the reports count it ──────────────────────────

import { localTimeOf, type LocalTime } from '../localTime';
import { eventsOfType } from '../model/callEvent';
import type { CallRecord } from '../model/callRecord';
import type { CallSummary, Counts, TalliedCall } from '../model/report';
import { countCall } from './counting';
import { tagOf, COUNTERS } from './tags';

export function hourOf({ time }: LocalTime): string {
  return time.slice(0, 'HH'.length);
}

function summaryOf(record: CallRecord): CallSummary {
  return {
    id: record.id,
    kind: record.kind,
    direction: record.direction,
    outcome: record.outcome,
    outsideE164: record.outsideE164,
    outsideName: record.outsideName,
    businessE164: record.businessE164,
    lineName: record.lineName,
    queueName: record.queueName,
    placedBy: record.placedBy,
    answeredBy: record.answeredBy,
    startedAt: record.startedAt,
    waitSec: record.waitSec,
    talkSec: record.talkSec,
    returned: record.returned ?? null,
  };
}

/** Tags are made from the counts, so a figure and the calls behind it cannot disagree. */
function tagsOf({ counts, subject }: { counts: Counts; subject?: string }): string[] {
  return COUNTERS.flatMap((counter) => (counts[counter] ? tagOf({ counter, subject }) : []));
}

function missedTimeTags(local: LocalTime): string[] {
  const weekday = String(local.day);
  const hour = hourOf(local);
  return [{ weekday }, { hour }, { weekday, hour }].map((when) =>
    tagOf({ counter: 'missed', ...when }),
  );
}

export function talliedCallOf(record: CallRecord, timeZone: string): TalliedCall {
  const local = localTimeOf(record.startedAt, timeZone);
  const { counts, shares } = countCall(record);
  const pages = eventsOfType(record.events, 'faxed').at(-1)?.pages;
  return {
    ...summaryOf(record),
    ...local,
    timeZone,
    counts,
    shares,
    carrierSec: record.carrierSec ?? {},
    faxPages: pages ? { [record.direction]: pages } : {},
    tags: [
      ...[{ counts }, ...shares].flatMap(tagsOf),
      ...(counts.missed ? missedTimeTags(local) : []),
    ],
  };
}
