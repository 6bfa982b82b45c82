// ─── Ringing back: who has an entry, and who may reopen it ───────────────────

import { millisecondsInMinute } from 'date-fns/constants';

import type { Named } from '../model/callEvent';
import { CLAIM_MINUTES, type Closing, type Handling, type RingBack } from '../model/ringBack';
import type { User } from '../model/user';

export function claimAt({ claim }: Handling, now: number): Handling['claim'] {
  return claim && now < claim.at + CLAIM_MINUTES * millisecondsInMinute ? claim : null;
}

/** Whoever is on the phone to the caller, has claimed the entry, or has been given it. */
export function handlerAt(entry: Handling, now: number): Named | null {
  return entry.liveCall?.by ?? claimAt(entry, now)?.by ?? entry.assignee;
}

/** Whoever rang or closed it. A caller who rang in and was answered was no machine. */
export function reopenerOf(closing: Closing | null): Named | null {
  const rangIn = closing && 'direction' in closing && closing.direction === 'in';
  return closing && !rangIn ? closing.by : null;
}

export function mayReopen({ closing }: RingBack, { role, extensionId }: User): boolean {
  const reopener = reopenerOf(closing);
  return reopener !== null && (role === 'admin' || reopener.id === extensionId);
}
