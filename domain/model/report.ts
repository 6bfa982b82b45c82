// ─── Model: the totals behind the reports, and the calls in them ─────────────

import { companyCollection } from '../collection';
import type { LocalTime } from '../localTime';
import type { CallRecord } from './callRecord';

/** Each counts calls, and so is also a filter of the call log. */
export type Counter =
  | 'calls'
  | 'incoming'
  | 'answered'
  | 'missed'
  | 'rungBack'
  | 'notRungBack'
  | 'gaveUp'
  | 'voicemail'
  | 'joined'
  | 'outgoing'
  | 'internal'
  | 'talked';

/** Sums leave out whatever is zero. */
export type Sums<Key extends string = string> = Partial<Record<Key, number>>;

export type Counts = Sums<Counter | 'waitSec' | 'talkSec' | 'ringBackSec' | 'rungBackInAnHour'>;

export type SubjectKind = 'line' | 'queue' | 'person';

/** What some calls add to the figures of one line, queue or person. */
export interface Share {
  kind: SubjectKind;
  /** Its kind and its id, as `queue_4f1c`. */
  subject: string;
  name: string;
  counts: Counts;
}

export type CallSummary = Pick<
  CallRecord,
  | 'id'
  | 'kind'
  | 'direction'
  | 'outcome'
  | 'outsideE164'
  | 'outsideName'
  | 'businessE164'
  | 'lineName'
  | 'queueName'
  | 'placedBy'
  | 'answeredBy'
  | 'startedAt'
  | 'waitSec'
  | 'talkSec'
  | 'returned'
>;

export interface Consumption {
  carrierSec: Sums;
  faxPages: Sums<CallRecord['direction']>;
}

/** A row of the company's call log. It holds all that the call added, so that it can be taken back. */
export interface TalliedCall extends CallSummary, LocalTime, Consumption {
  /** The company's when the call was first counted. A later change of zone moves no call. */
  timeZone: string;
  counts: Counts;
  shares: Share[];
  /** One for each figure that it is counted in. */
  tags: string[];
}

export interface DayTotals {
  counts: Counts;
  missedByHour: Sums;
  callsByTimeZone: Sums;
}

/** Its id is the month, as "2026-03". Its size does not depend on the company's. */
export interface MonthTotals extends Consumption {
  id: string;
  days: Record<string, DayTotals>;
}

/** One line, queue or person in one day, week, month or year. */
export interface SubjectTotals extends Share {
  id: string;
  period: string;
  /** Repeats `counts.calls`, to sort by. */
  calls: number;
}

/** Its id is the month. */
export interface StorageUse {
  id: string;
  mostBytes: number;
}

export const talliedCallsOf = companyCollection<TalliedCall>('talliedCalls');
export const monthTotalsOf = companyCollection<MonthTotals>('monthTotals');
export const subjectTotalsOf = companyCollection<SubjectTotals>('subjectTotals');
export const storageUseOf = companyCollection<StorageUse>('storageUse');
