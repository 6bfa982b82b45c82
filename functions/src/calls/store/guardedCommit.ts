// ─── Call store: a commit that rests on rows which it does not write ─────────

import { GrpcStatus, type WriteBatch } from 'firebase-admin/firestore';

import type { RowAddress } from '#domain/callFlow/flow/flow';
import { database } from '../../core/database';
import { pathTo, type DocumentReader } from './documentReader';

/** A transaction only reads the guards, so any number of calls can share one without waiting. */
export async function commitGuarded<Result>(
  reader: DocumentReader,
  guards: RowAddress[],
  write: (batch: WriteBatch) => Promise<Result>,
): Promise<Result> {
  if (guards.length === 0) {
    const batch = database.batch();
    const result = await write(batch);
    await batch.commit();
    return result;
  }

  return database.runTransaction(
    async (transaction) => {
      for (const { collection, id } of guards) {
        const read = await reader.snapshotAt(pathTo(collection, id));
        const { updateTime } = await transaction.get(read.ref);
        if (updateTime?.valueOf() !== read.updateTime?.valueOf()) {
          throw Object.assign(new Error('A guarded row has changed'), { code: GrpcStatus.ABORTED });
        }
      }
      // It has every method of a batch but `commit`.
      return write(transaction as unknown as WriteBatch);
    },
    // A conflict means that the whole change has to be worked out again.
    { maxAttempts: 1 },
  );
}
