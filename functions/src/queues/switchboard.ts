// ─── Queues: the server’s side of a dispatch ─────────────────────────────────

import { applyChange } from '#domain/callFlow/engine/advance';
import type { Effect } from '#domain/callFlow/flow/effects';
import type { Switchboard } from '#domain/callFlow/routing/queue/dispatch';
import { DocumentReader } from '../calls/store/documentReader';
import { transact } from '../calls/store/transact';
import type { JobKind } from '../jobs/jobKind';
import { tryJob } from '../jobs/tryJob';

/** Effects start at once but are awaited last, so that a slow push holds up no other caller. */
export async function withSwitchboard(
  effectJob: JobKind<Effect>,
  work: (board: Switchboard) => Promise<void>,
): Promise<void> {
  const tries: Promise<unknown>[] = [];
  const board: Switchboard = {
    now: Date.now,
    newSetup: () => new DocumentReader(),
    async changeCall(callId, change) {
      const { result, jobs } = await transact(
        callId,
        (reader, call) => applyChange(reader, call, Date.now(), change),
        { awaitsFollowUp: () => false },
      );
      tries.push(...jobs.map((job) => tryJob(effectJob, job)));
      return result;
    },
  };
  await work(board).finally(() => Promise.all(tries));
}
