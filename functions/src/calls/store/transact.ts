// ─── Call store: changing a call in an optimistic transaction ────────────────

import type { Advance } from '#domain/callFlow/engine/advance';
import type { Effect } from '#domain/callFlow/flow/effects';
import { newCall, type Call } from '#domain/callFlow/state/call';
import { callIn } from '#domain/callFlow/state/storedCall';
import { CALLS } from '#domain/model/callState';
import type { Job } from '#domain/model/job';
import { redoOnConflict } from '../../core/conflicts';
import { rowOf } from '../../core/database';
import { commitAdvance } from './callWrites';
import { DocumentReader, pathTo } from './documentReader';

export type Work<Result> = (reader: DocumentReader, call: Call) => Promise<Advance<Result>>;

export interface Committed<Result> extends Advance<Result> {
  /** The effects that were not left to a follow-up, and so are the caller's to try. */
  jobs: Job<Effect>[];
  /** False when there was nothing to store, as when an event is repeated. */
  isChanged: boolean;
}

interface Options {
  /** Starts reads that need not wait for the call's own. */
  readAhead?: (reader: DocumentReader) => void;
  /** Which effects are left to the switch's follow-up. By default, all of them. */
  awaitsFollowUp?: (effect: Effect) => boolean;
}

/** A call with no leg and no notification was refused at the door. */
export function isWorthStoring(before: Call, { call, effects }: Advance<unknown>): boolean {
  const exists = call.legs.length > 0 || call.earlyNotifications.length > 0;
  return exists && (effects.length > 0 || JSON.stringify(call) !== JSON.stringify(before));
}

async function attempt<Result>(
  callId: string,
  work: Work<Result>,
  { readAhead, awaitsFollowUp = () => true }: Options,
): Promise<Committed<Result>> {
  const reader = new DocumentReader();
  readAhead?.(reader);
  const stored = await reader.snapshotAt(pathTo(CALLS, callId));
  const before = stored.exists ? callIn(rowOf(stored)) : newCall(callId);

  const advance = await work(reader, before);
  const isChanged = isWorthStoring(before, advance);
  const jobs = isChanged ? await commitAdvance(reader, before, advance, awaitsFollowUp) : [];
  return { ...advance, jobs, isChanged };
}

/**
 * Both legs of a call report at the same instant. Locking transactions would make one of them wait
 * out a back-off of a second or more; here the loser just reads again and redoes its work.
 */
export function transact<Result>(
  callId: string,
  work: Work<Result>,
  options: Options = {},
): Promise<Committed<Result>> {
  return redoOnConflict(() => attempt(callId, work, options));
}
