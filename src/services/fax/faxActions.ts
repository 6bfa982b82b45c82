// ─── Service: what a user does with faxes, online or not ─────────────────────

import { randomUUID } from 'expo-crypto';

import { faxUploadKey } from '#domain/fax/keys';
import type { Fax, FaxMarks } from '#domain/model/fax';
import { useSendQueueStore } from '../../stores/sendQueueStore';
import { discardFiles, type LocalFile } from '../media/localFiles';
import type { QueuedItem } from '../sendQueue/queuedItem';
import type { OperationRequest } from '../sendQueue/senders';
import { discardQueued, enqueue } from '../sendQueue/sendQueue';
import type { UnsentFax } from './uploadFax';

/** Apart from uploads, so that a long one holds nothing else up. */
function request(operation: OperationRequest): Promise<void> {
  return enqueue('operation', operation, { lane: 'faxChanges' });
}

/** Replaces the unsent fax of this id, if there is one. A refused fax stays, to be edited. */
export function queueFax(faxId: string, fax: UnsentFax): Promise<void> {
  return enqueue('fax', fax, { id: faxId, lane: 'faxUploads', keepIfFailed: true });
}

export async function discardUnsentFax({ id, payload }: QueuedItem<'fax'>): Promise<void> {
  await discardQueued(id);
  await discardFiles(payload.files);
  for (const file of payload.files) {
    await request({ name: 'removeUpload', input: { key: faxUploadKey(payload.author, file.id) } });
  }
}

export function discardFilesOfNoFax(files: LocalFile[]): Promise<void> {
  const needed = useSendQueueStore
    .getState()
    .items.flatMap(({ kind, payload }) => (kind === 'fax' ? (payload as UnsentFax).files : []));
  return discardFiles(files.filter((file) => !needed.some(({ id }) => id === file.id)));
}

export function markFax(faxId: string, marks: FaxMarks): Promise<void> {
  return request({ name: 'markFax', input: { faxId, marks } });
}

export function retryFax({ id, attemptId }: Fax): Promise<void> {
  return request({ name: 'retryFax', input: { faxId: id, failedAttemptId: attemptId } });
}

export function forwardFax(faxId: string, extensionId: string): Promise<void> {
  return request({ name: 'forwardFax', input: { faxId, extensionId, copyId: randomUUID() } });
}
