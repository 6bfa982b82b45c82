// ─── Domain: what the end of its call means for a fax ────────────────────────

import type { Fax } from '../model/fax';
import type { EventOf } from '../switchContract/events';

export type FaxOutcome = Pick<Fax, 'status' | 'error'>;

type Ending = Pick<EventOf<'ended'>, 'cause' | 'answeredAt' | 'faxStatus' | 'faxPages'>;

/** By Q.850 cause. */
const UNANSWERED: [causes: number[], reason: string][] = [
  [[17], 'The line was busy.'],
  [[0, 16, 18, 19], 'Nobody answered.'],
  [[1, 22, 28], 'That number is not in service.'],
  [[21], 'The call was refused.'],
];

/** Also what our own switch gives when it cannot fetch the pages. */
const TEMPORARY_FAILURE = 41;

/** The switch's `faxError` when it hung up without starting its modem. */
export const PAGES_NOT_FETCHED = 'The pages could not be fetched';

export function failedBecause(reason: string): FaxOutcome {
  return { status: 'failed', error: reason };
}

function reasonFor({ cause, answeredAt, faxStatus, faxPages }: Ending, pages: number): string {
  if (faxPages >= pages) return 'The call ended before the other machine confirmed the last page.';
  if (faxPages > 0) return `The call was cut off after page ${faxPages} of ${pages}.`;
  if (cause === TEMPORARY_FAILURE) return 'The phone service had a temporary fault.';
  if (answeredAt || faxStatus) {
    return 'The call was answered, but no fax machine took the first page. Check that this is a fax number.';
  }
  const [, reason] = UNANSWERED.find(([causes]) => causes.includes(cause)) ?? [];
  return reason ?? 'The call could not be connected.';
}

/** Delivered means that the other machine confirmed every page. */
export function outcomeOf(ending: Ending, pages: number): FaxOutcome {
  const isDelivered = ending.faxStatus === 'success' && ending.faxPages >= pages;
  return isDelivered
    ? { status: 'delivered', error: null }
    : failedBecause(reasonFor(ending, pages));
}

export function isUnderWay({ status }: Fax): boolean {
  return status === 'queued' || status === 'sending';
}

export function canBeRetried({ direction, status }: Fax): boolean {
  return direction === 'out' && status === 'failed';
}

export function wasCancelled({ status, attemptId, cancelledAttemptId }: Fax): boolean {
  return status === 'failed' && cancelledAttemptId === attemptId;
}
