// ─── Service: what a user does with faxes, online or not ─────────────────────

import { randomUUID } from 'expo-crypto';

import { faxUploadKey } from '#domain/fax/keys';
import type { Extension } from '#domain/model/extension';
import type { Fax, FaxMarks } from '#domain/model/fax';
import { showFailure } from '../../stores/toastStore';
import { discardFiles, type LocalFile } from '../media/localFiles';
import type { OperationRequest } from '../sendQueue/operationSender';
import { queuedItems } from '../sendQueue/queueState';
import { forwardingReceipt, type Receipt } from '../sendQueue/receipts';
import { discardQueued, enqueue } from '../sendQueue/sendQueue';
import type { UnsentFax } from './uploadFax';

/** Apart from uploads, so that a long one holds nothing else up. */
function request(operation: OperationRequest, receipt?: Receipt): Promise<void> {
  return enqueue('operation', operation, { lane: 'faxChanges', receipt });
}

/** Replaces the unsent fax of this id, if there is one. A refused fax stays, to be edited. */
export function queueFax(faxId: string, fax: UnsentFax): Promise<void> {
  return enqueue('fax', fax, { id: faxId, lane: 'faxUploads', keepIfFailed: true });
}

export function cancelFax(faxId: string): Promise<void> {
  const receipt = { done: 'Fax cancelled', waiting: 'Fax not cancelled yet' };
  return request({ name: 'cancelFax', input: { faxId } }, receipt);
}

/** After a try that got no answer, the server may have the fax without this device knowing. */
export function mayHaveReachedServer(faxId: string): boolean {
  return !queuedItems('fax').some(
    ({ id, untried, failure }) => id === faxId && (untried || failure),
  );
}

export async function discardUnsentFax(faxId: string, { author, files }: UnsentFax): Promise<void> {
  await Promise.all([mayHaveReachedServer(faxId) && cancelFax(faxId), discardQueued(faxId)]);
  await discardFiles(files);
  for (const file of files) {
    await request({ name: 'removeUpload', input: { key: faxUploadKey(author, file.id) } });
  }
}

export function discardFilesOfNoFax(files: LocalFile[]): Promise<void> {
  const needed = queuedItems('fax').flatMap(({ payload }) => payload.files);
  return discardFiles(files.filter((file) => !needed.some(({ id }) => id === file.id)));
}

export function markFax(row: Fax, marks: FaxMarks, receipt?: Receipt): Promise<void> {
  return request({ name: 'markFax', input: { faxId: row.id, marks }, row }, receipt);
}

export function restoreFax(fax: Fax): Promise<void> {
  return markFax(
    fax,
    { deleted: false },
    { done: 'Fax restored', waiting: 'Fax not restored yet' },
  );
}

export function deleteFax(fax: Fax): Promise<void> {
  const receipt = {
    done: 'Fax deleted',
    waiting: 'Fax not deleted yet',
    undo: () => restoreFax(fax).catch(showFailure),
  };
  return markFax(fax, { deleted: true }, receipt);
}

export function retryFax({ id, attemptId }: Fax): Promise<void> {
  return request({ name: 'retryFax', input: { faxId: id, failedAttemptId: attemptId } });
}

export function forwardFax(faxId: string, to: Extension): Promise<void> {
  const input = { faxId, extensionId: to.id, copyId: randomUUID() };
  return request({ name: 'forwardFax', input }, forwardingReceipt(to.name));
}
