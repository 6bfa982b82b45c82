// ─── Fax: the job that takes one from the queue on to the line ───────────────

import { millisecondsInHour } from 'date-fns/constants';

import { abandonCall } from '#domain/callFlow/engine/vanished';
import { dialFax } from '#domain/callFlow/routing/fax/sending';
import { failedBecause } from '#domain/fax/outcome';
import { callIdOfAttempt, type FaxAttempt } from '#domain/fax/transmission';
import { changeCall } from '../calls/changeCall';
import type { JobKind, Unfinished } from '../jobs/jobKind';
import { areServicesUp } from './dialling';
import { finishAttempt } from './finishing';
import { DIAL_FAX_NAME } from './jobNames';

const NEVER_DIALLED = failedBecause('The phone service could not send it within an hour.');

export async function dialAttempt(
  attempt: FaxAttempt,
): Promise<Unfinished<FaxAttempt> | undefined> {
  if (!(await areServicesUp(attempt))) return { left: attempt };

  const callId = callIdOfAttempt(attempt.id);
  const { result, effectsDone } = await changeCall(callId, (flow) => dialFax(flow, attempt));
  if (!effectsDone) await changeCall(callId, abandonCall);
  return result.mustWait ? { left: attempt } : undefined;
}

export const DIAL_FAX: JobKind<FaxAttempt> = {
  ...DIAL_FAX_NAME,
  run: dialAttempt,
  giveUpAfterMs: millisecondsInHour,
  giveUp: (attempt) => finishAttempt({ attempt, outcome: NEVER_DIALLED, isGuess: true }),
};
