// ─── Guests: ending a guest’s sign-in and SIP account ────────────────────────

import { millisecondsInWeek } from 'date-fns/constants';

import { STILL_WAITING_EVERY_MS } from '#domain/meetings/guests';
import { guestsOf, type Guest } from '#domain/model/guest';
import type { Meeting, MeetingPlace } from '#domain/model/meeting';
import { SIP_ACCOUNTS } from '#domain/model/sipAccount';
import { guestsWhoAskedBy, waitingGuests, waitingGuestsUnseenSince } from '#domain/queries/guests';
import { closeSignInAccount } from '../../admin/signInAccounts';
import { findAccounts } from '../../calls/sipAccounts';
import { database, findRow, findRows, refTo } from '../../core/database';
import { inBatches } from '../../core/inBatches';
import { addJob } from '../../jobs/addJob';
import type { JobKind } from '../../jobs/jobKind';
import { expelAccounts } from '../../switch/accountCopies';
import { tellCaller } from './answering';

const ROWS_PER_RUN = 5000;
/** A browser may run a hidden tab's timers only once a minute. */
const GONE_AFTER_MS = 4 * STILL_WAITING_EVERY_MS;

interface DismissedGuest extends MeetingPlace {
  guestId: string;
  accountIds: string[];
}

export const SIGN_OUT_GUEST: JobKind<DismissedGuest> = {
  name: 'signOutGuest',
  giveUpAfterMs: millisecondsInWeek,
  async run({ guestId, accountIds, ...place }) {
    // By the time of a retry, the same browser may have asked to join again.
    const latest = await findRow(guestsOf(place), guestId);
    if (!latest || latest.state === 'removed') await closeSignInAccount(guestId);

    await expelAccounts(accountIds);
  },
};

/**
 * Does nothing if the guest has been answered, or has asked again, since they were read. The
 * document of one who is removed stays, so that their page can say so.
 */
export async function dismissGuest(guest: Guest, as?: 'removed'): Promise<void> {
  const { id, companyId, meetingId } = guest;
  const guests = guestsOf(guest);
  const finish = await database.runTransaction(async (transaction) => {
    const [latest, accounts] = await Promise.all([
      findRow(guests, id, transaction),
      findAccounts(id, transaction),
    ]);
    if (latest?.askedAt !== guest.askedAt || latest.state !== guest.state) return undefined;

    if (as) transaction.update(refTo(guests, id), { state: as });
    else transaction.delete(refTo(guests, id));
    if (guest.via === 'phone') return () => tellCaller(guest);

    const accountIds = accounts.map((account) => account.id);
    for (const accountId of accountIds) transaction.delete(refTo(SIP_ACCOUNTS, accountId));
    return addJob(transaction, SIGN_OUT_GUEST, { companyId, meetingId, guestId: id, accountIds });
  });
  await finish?.();
}

async function dismissAll(guests: Guest[]): Promise<void> {
  const failed = await inBatches('Dismissing a guest', guests, (guest) => dismissGuest(guest));
  if (failed.length > 0) throw new Error(`${failed.length} guests were not dismissed.`);
}

export async function dismissGuestsOfSitting(place: MeetingPlace, endedAt: number): Promise<void> {
  const guests = guestsWhoAskedBy(place.companyId, place.meetingId, endedAt);
  await dismissAll(await findRows(guests, ROWS_PER_RUN));
}

export async function dismissWaitingByLink({ companyId, id }: Meeting): Promise<void> {
  const waiting = await findRows(waitingGuests(companyId, id), ROWS_PER_RUN);
  await dismissAll(waiting.filter(({ via }) => via === 'link'));
}

/** Those who closed their page while they waited. */
export async function dismissAbsentGuests(now: number): Promise<void> {
  await dismissAll(await findRows(waitingGuestsUnseenSince(now - GONE_AFTER_MS), ROWS_PER_RUN));
}
