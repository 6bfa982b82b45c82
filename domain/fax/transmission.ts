// ─── Domain: a fax on its way out or in ──────────────────────────────────────

import type { FaxIdentity } from '../model/fax';
import type { FaxOutcome } from './outcome';

/** One try at sending a fax, which is dialled at most once. */
export interface FaxAttempt {
  id: string;
  fax: FaxIdentity;
  /** The number that the recipient is shown. */
  ownE164: string;
  /** When the user sent or retried the fax. A try that replaces an undialled one keeps it. */
  queuedAt: number;
}

export interface AttemptResult {
  attempt: FaxAttempt;
  outcome: FaxOutcome;
  /** The switch's own word corrects a guess, however late it comes. A guess corrects nothing. */
  isGuess?: boolean;
  /** The switch could not fetch the pages. */
  mayBeOutage?: boolean;
}

/** Pages that are still on the switch. */
export interface IncomingFax extends FaxIdentity {
  switchId?: string;
  recording: string;
  remoteE164: string;
  createdAt: number;
  /** By the modem's count. */
  pages: number;
  isComplete: boolean;
}

/** The switch also gives it to a call in which it hears a fax while the server is down. */
export const FAX_CALL_PREFIX = 'fax-';

/** Also the id of the call's one leg. */
export function callIdOfAttempt(attemptId: string): string {
  return FAX_CALL_PREFIX + attemptId;
}
