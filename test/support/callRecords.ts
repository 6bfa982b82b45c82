// ─── Test support: what the server has recorded about calls ──────────────────

import type { Activity } from '#domain/callFlow/state/activity';
import type { Call } from '#domain/callFlow/state/call';
import { timelineOf } from '#domain/callTimeline';
import type { Company } from '#domain/model/company';
import { extensionsOf } from '#domain/model/extension';
import { recordsOfCompany } from '#domain/queries/callRecords';
import { liveCalls, openCalls, recentCalls } from '#domain/queries/calls';
import type { Employee } from './company';
import { eventually } from './eventually';
import { findRow, findRows } from './server';

const MOST_ROWS = 1000;

/** The steps of a row or a trial call, as the app would word them. */
export const stepsOf = (source: Parameters<typeof timelineOf>[0]) =>
  timelineOf(source, 'GB').map(({ text }) => text);

/** Newest first, each with its steps as `path`. */
export async function callLogOf({ companyId, extensionId }: Employee) {
  const rows = await findRows(recentCalls(companyId, extensionId), MOST_ROWS);
  return rows.map((row) => ({ ...row, path: stepsOf(row) }));
}

/** Newest first. */
export const callRecordsOf = ({ id }: Company) => findRows(recordsOfCompany(id), MOST_ROWS);

/** Newest first, with those that have just ended. */
export const activeCallsOf = ({ companyId, extensionId }: Employee) =>
  findRows(liveCalls(companyId, extensionId), MOST_ROWS);

export const presenceOf = async ({ companyId, extensionId }: Employee) =>
  (await findRow(extensionsOf(companyId), extensionId))?.liveCallIds;

/** Waits until this many callers to a business number have got as far as an activity. */
export function callersReach(calledNumber: string, kind: Activity['kind'], count = 1) {
  return eventually(async () => {
    const stored = await findRows(openCalls(), MOST_ROWS);
    const calls = stored.map(({ state }): Call => JSON.parse(state));
    const there = calls.filter(
      (call) => call.calledNumber === calledNumber && call.legs[0].activity.kind === kind,
    );
    return there.length >= count;
  });
}
