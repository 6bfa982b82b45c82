// ─── Send queue: faxes ───────────────────────────────────────────────────────

import type { Filter } from '#domain/collection';
import { faxesOf, newFax, type Fax } from '#domain/model/fax';
import { createRow, patchRow } from '../data/rowChanges';
import type { OperationChanges } from '../sendQueue/operationChanges';
import type { Sender } from '../sendQueue/sender';
import type { ShownFax } from './shownFax';
import { uploadFax, type UnsentFax } from './uploadFax';

const NOT_DELIVERED: Filter<Fax> = ['status', 'in', ['queued', 'sending', 'failed']];

const fax: Sender<UnsentFax> = {
  send: uploadFax,
  changes(draft, { id, queuedAt, failure }) {
    const { companyId, extensionId } = draft.author;
    const row = newFax({
      id,
      companyId,
      extensionId,
      direction: 'out',
      remoteE164: draft.to,
      status: failure ? 'failed' : 'queued',
      error: failure,
      createdAt: queuedAt,
    });
    return [createRow<ShownFax>(faxesOf(companyId), { ...row, draft })];
  },
};

export const faxSenders = { fax };

export const faxOperationChanges: OperationChanges = {
  markFax: ({ faxId, marks }, { account }) => [patchRow(faxesOf(account.company.id), faxId, marks)],

  cancelFax: ({ faxId }, { account }) => [
    patchRow<ShownFax>(
      faxesOf(account.company.id),
      faxId,
      { cancelling: true },
      { onlyIf: [NOT_DELIVERED] },
    ),
  ],

  retryFax({ faxId, failedAttemptId }, { account }) {
    const onlyIf: Filter<Fax>[] = [
      ['status', '==', 'failed'],
      ['attemptId', '==', failedAttemptId],
    ];
    const faxes = faxesOf(account.company.id);
    return [patchRow(faxes, faxId, { status: 'queued', error: null }, { onlyIf })];
  },
};
