// ─── Migration: a queue's own voicemail box follows its members ──────────────

import type { Transaction } from 'firebase-admin/firestore';

import { queuesOf } from '#domain/model/callHandling';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { changesStartingWith } from '#domain/queries/admin';
import { database, findRows, refTo } from '../core/database';
import { pagesOf } from '../core/pages';
import { cancelPinIfAnyoneLeaves } from '../voicemail/pins';

const MOST_CHANGES_READ = 500;

/** Only the change log tells what an admin did to a box by hand. */
async function loggedAbout(companyId: string, deed: string, boxName: string): Promise<string[]> {
  const query = changesStartingWith(companyId, `${deed} the voicemail box “${boxName}”`);
  return (await findRows(query, MOST_CHANGES_READ)).map(({ summary }) => summary);
}

async function linkBoxOf(
  transaction: Transaction,
  companyId: string,
  queueId: string,
): Promise<void> {
  const storedQueue = await transaction.get(refTo(queuesOf(companyId), queueId));
  const queue = storedQueue.data();
  if (!queue) return;
  const storedBox = await transaction.get(refTo(voicemailBoxesOf(companyId), queue.overflowBoxId));
  const box = storedBox.data();
  if (box?.kind !== 'shared' || box.queueId !== undefined) return;

  // Either may have been renamed since they were made together.
  const wereMadeTogether = storedBox.createTime?.valueOf() === storedQueue.createTime?.valueOf();
  if (!wereMadeTogether && box.name !== queue.name) return;
  if ((await loggedAbout(companyId, 'Added', box.name)).length > 0) return;

  const edits = await loggedAbout(companyId, 'Changed', box.name);
  const hasChosenListeners = edits.some((summary) => summary.includes('who listens'));
  const { memberExtensionIds } = hasChosenListeners ? box : queue;
  cancelPinIfAnyoneLeaves(transaction, box, memberExtensionIds);
  transaction.update(storedBox.ref, { queueId, memberExtensionIds });
}

export async function linkQueueBoxes(companyId: string): Promise<void> {
  for await (const page of pagesOf({ from: queuesOf(companyId) })) {
    for (const { id } of page) {
      await database.runTransaction((transaction) => linkBoxOf(transaction, companyId, id));
    }
  }
}
