// ─── Admin: the jobs that finish a deletion or a hand-over ───────────────────

import { millisecondsInWeek } from 'date-fns/constants';

import { USERS } from '#domain/model/user';
import { recentCalls } from '#domain/queries/calls';
import { faxesOfExtension } from '#domain/queries/fax';
import { disconnectUser } from '../calls/disconnectUser';
import { findAccounts, revokeAccounts } from '../calls/sipAccounts';
import { findRow } from '../core/database';
import { markAllDeleted } from '../core/markDeleted';
import type { JobKind } from '../jobs/jobKind';
import { removeObject } from '../media/objectStore';
import { eraseAll } from '../media/purge';
import { clearBox } from '../voicemail/clearBox';

export const CLEAR_BOX: JobKind<{ companyId: string; boxId: string }> = {
  name: 'clearBox',
  giveUpAfterMs: millisecondsInWeek,
  run: ({ companyId, boxId }) => clearBox(companyId, boxId),
};

export const CLEAR_EXTENSION: JobKind<{ companyId: string; extensionId: string }> = {
  name: 'clearExtension',
  giveUpAfterMs: millisecondsInWeek,
  async run({ companyId, extensionId }) {
    await markAllDeleted(faxesOfExtension(companyId, extensionId));
    await eraseAll(recentCalls(companyId, extensionId));
  },
};

/** For somebody who has lost their extension, but is still in the company. */
export const DISCONNECT_HOLDER: JobKind<{ userId: string; extensionId: string }> = {
  name: 'disconnectHolder',
  giveUpAfterMs: millisecondsInWeek,
  async run({ userId, extensionId }) {
    const user = await findRow(USERS, userId);
    if (!user) return;
    if (!user.extensionId) return disconnectUser({ ...user, extensionId });

    // They have been given an extension since, and keep the phones that they have set up for it.
    const accounts = await findAccounts(userId);
    await revokeAccounts(accounts.filter((account) => account.extensionId !== user.extensionId));
  },
};

/** Takes a media key. */
export const REMOVE_FILE: JobKind<string> = {
  name: 'removeFile',
  giveUpAfterMs: millisecondsInWeek,
  run: (mediaKey) => removeObject(mediaKey),
};
