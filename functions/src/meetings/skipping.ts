// ─── Meetings: calling off one occurrence of a series ────────────────────────

import { afterSkipping } from '#domain/meetings/sittings';
import { meetingsOf, type Meeting } from '#domain/model/meeting';
import { Refusal } from '#domain/refusal';
import { database, refTo, requireRow } from '../core/database';
import { addPlanNotices } from './invitations';

/** Gives how many have yet to be told. */
export async function skipOccurrence(
  { id, companyId }: Meeting,
  startsAt: number,
): Promise<number> {
  const meetings = meetingsOf(companyId);
  const announce = await database.runTransaction(async (transaction) => {
    const before = await requireRow('meeting', meetings, id, transaction);
    if (before.repeat?.skipped?.includes(startsAt)) return undefined;

    const after = before.listedAt === startsAt && afterSkipping(before, Date.now());
    if (!after)
      throw new Refusal('failed-precondition', 'That meeting has begun, or has been changed.');
    transaction.set(refTo(meetings, id), after);
    return addPlanNotices(transaction, after, before);
  });
  return (await announce?.()) ?? 0;
}
