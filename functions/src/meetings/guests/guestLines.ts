// ─── Guests: the SIP account of an admitted guest ────────────────────────────

import type { AppLine } from '#domain/api/calls';
import type { Guest } from '#domain/model/guest';
import { SIP_ACCOUNTS } from '#domain/model/sipAccount';
import { connectAccount } from '../../calls/appLines';
import { findAccounts, newAccount } from '../../calls/sipAccounts';
import { database, refTo } from '../../core/database';
import { requireAdmitted } from '../../core/guestCaller';
import { requireConferencing } from '../access';

export async function openGuestLine(guest: Guest): Promise<AppLine> {
  await requireConferencing(guest);
  const { account, isNew } = await database.runTransaction(async (transaction) => {
    const [[own]] = await Promise.all([
      findAccounts(guest.id, transaction),
      requireAdmitted(guest, guest.id, transaction),
    ]);
    if (own) return { account: own, isNew: false };

    const made = {
      ...newAccount({ ...guest, extensionId: null }, 'app', null),
      guestOfMeetingId: guest.meetingId,
    };
    transaction.create(refTo(SIP_ACCOUNTS, made.id), made);
    return { account: made, isNew: true };
  });
  return connectAccount(account, isNew);
}
