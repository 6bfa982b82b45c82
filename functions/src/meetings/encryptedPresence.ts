// ─── Meetings: presence for those whom the switch does not carry ─────────────

import type { Transaction } from 'firebase-admin/firestore';

import { extensionsOf } from '#domain/model/extension';
import type { Attendee } from '#domain/model/meeting';
import { USERS } from '#domain/model/user';
import { findRow, refTo } from '../core/database';

/** An encrypted meeting makes no call to derive presence from. Call it after the other reads. */
export async function showInEncryptedMeeting(
  transaction: Transaction,
  { companyId, meetingId, userId }: Attendee,
  isIn: boolean,
): Promise<void> {
  const user = userId ? await findRow(USERS, userId, transaction) : undefined;
  if (!user?.extensionId) return;

  const extensions = extensionsOf(companyId);
  const extension = await findRow(extensions, user.extensionId, transaction);
  if (!extension || isIn === (extension.encryptedMeetingId === meetingId)) return;
  transaction.update(refTo(extensions, extension.id), {
    encryptedMeetingId: isIn ? meetingId : null,
  });
}
