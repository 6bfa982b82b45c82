// ─── Guests: admitting and denying those who wait ────────────────────────────

import { WAIT_IS_OVER } from '#domain/callFlow/routing/conference/seats';
import { guestsOf, type Guest } from '#domain/model/guest';
import { placeOfMeeting, type Meeting } from '#domain/model/meeting';
import { database, refTo, rowsWithIds } from '../../core/database';
import { logFailure } from '../../core/log';
import { controlOfLeg } from '../../switch/switchControl';

/** This only saves time: a waiting caller's leg also looks for its answer between pieces of music. */
export async function tellCaller({ id: legId }: Guest): Promise<void> {
  await controlOfLeg(legId)
    .redirect({ legId, commandId: WAIT_IS_OVER })
    .catch((error: unknown) => logFailure('Ending a caller’s wait failed', error, { legId }));
}

export async function answerGuests(
  meeting: Meeting,
  guestIds: string[],
  state: 'admitted' | 'denied',
): Promise<void> {
  const guests = guestsOf(placeOfMeeting(meeting));
  const answered = await database.runTransaction(async (transaction) => {
    const named = await rowsWithIds(guests, guestIds, transaction);
    const waiting = named.filter((guest) => guest.state === 'waiting');
    for (const { id, denials = 0 } of waiting) {
      transaction.update(refTo(guests, id), {
        state,
        denials: state === 'denied' ? denials + 1 : denials,
      });
    }
    return waiting;
  });
  await Promise.all(answered.filter(({ via }) => via === 'phone').map(tellCaller));
}
