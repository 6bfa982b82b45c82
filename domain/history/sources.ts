// ─── History: the queries behind one person’s timeline ───────────────────────

import { inGroupsOf } from '../admin/groups';
import { MOST_VALUES_IN_A_FILTER, type Query } from '../collection';
import {
  boxRecordsWith,
  callLogsWith,
  faxesWith,
  notesAbout,
  queueRecordsWith,
  recordsWith,
  voicemailsFrom,
} from '../queries/history';
import { textsWith } from '../queries/texts';
import type { HistoryRows } from './entries';

/** What decides which rows a person may read. */
export interface Reader {
  companyId: string;
  extensionId: string | null;
  isAdmin: boolean;
  queueIds: string[];
  boxIds: string[];
  sharedBoxIds: string[];
  textLineIds: string[];
}

export type HistoryQueries = { [Kind in keyof HistoryRows]: Query<HistoryRows[Kind]>[] };

/** The rules may read ten documents for a query: the user's, and one for each line. */
const MOST_LINES_A_QUERY = 9;
/** Of the 60 that opening a timeline may read. The rest are the customer and the user's queues. */
const ROWS_ON_OPENING = 44;

/** Queues, boxes or text lines, in groups that one query can ask for together with so many numbers. */
export function lineGroups(lineIds: string[], numberCount: number = 1): string[][] {
  const fitting = Math.floor(MOST_VALUES_IN_A_FILTER / numberCount);
  return inGroupsOf(Math.min(MOST_LINES_A_QUERY, fitting), lineIds);
}

export function historyQueries(reader: Reader, numbers: string[]): HistoryQueries {
  const { companyId, extensionId, isAdmin, queueIds, boxIds, sharedBoxIds, textLineIds } = reader;

  function across<Row>(
    lineIds: string[],
    declare: (companyId: string, lineIds: string[], numbers: string[]) => Query<Row>,
  ): Query<Row>[] {
    return lineGroups(lineIds, numbers.length).map((group) => declare(companyId, group, numbers));
  }

  return {
    call: extensionId ? [callLogsWith(companyId, extensionId, numbers)] : [],
    record: isAdmin
      ? [recordsWith(companyId, numbers)]
      : [...across(queueIds, queueRecordsWith), ...across(sharedBoxIds, boxRecordsWith)],
    voicemail: across(boxIds, voicemailsFrom),
    fax: extensionId ? [faxesWith(companyId, extensionId, numbers)] : [],
    text: across(textLineIds, textsWith),
    note: [notesAbout(companyId, numbers)],
  };
}

/** The page size at which so many queries together read no more than `rows`. */
export function shareOf(rows: number, queryCount: number): number {
  return Math.max(1, Math.floor(rows / Math.max(1, queryCount)));
}

export function historyPageSize(queries: HistoryQueries): number {
  return shareOf(ROWS_ON_OPENING, Object.values(queries).flat().length);
}
