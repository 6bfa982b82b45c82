// ─── Guests: replacing the link, and sending it to those invited ─────────────

import { meetingsOf, type Meeting } from '#domain/model/meeting';
import { database, refTo, requireRow } from '../../core/database';
import { addNewLinkNotices } from '../invitations';
import { dismissWaitingByLink } from './dismissing';
import { findSecrets, writeNewLink } from './links';

export async function replaceGuestLink(
  meeting: Meeting,
): Promise<{ link: string; unsentMails: number }> {
  const meetings = meetingsOf(meeting.companyId);
  const { link, announce } = await database.runTransaction(async (transaction) => {
    const before = await requireRow('meeting', meetings, meeting.id, transaction);
    const secrets = await findSecrets(transaction, before);

    const after = { ...before, revision: before.revision + 1 };
    transaction.set(refTo(meetings, after.id), after);
    return {
      link: writeNewLink(transaction, after, secrets),
      announce: addNewLinkNotices(transaction, after),
    };
  });
  await dismissWaitingByLink(meeting);
  return { link, unsentMails: await announce() };
}
