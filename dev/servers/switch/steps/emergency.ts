// ─── Stand-in switch: an emergency call ──────────────────────────────────────

import type { RingStep } from '#domain/switchContract/steps';
import { logFault } from '../faults';
import type { Turn } from './turn';

const SITE_CALLER_ID = '+442079460999';

/** Tells the server of the call, and gives the step with a caller ID that is never empty. */
export function reportEmergency({ exchange, leg }: Turn, step: RingStep): RingStep {
  const from = step.callerNumber || SITE_CALLER_ID;
  exchange.server
    .tell(leg, { type: 'emergency', account: leg.account, to: step.number, from })
    .catch(logFault);
  return { ...step, callerNumber: from };
}
