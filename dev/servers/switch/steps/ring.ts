// ─── Stand-in switch: the ring step ──────────────────────────────────────────

import type { RingStep } from '#domain/switchContract/steps';
import { looped } from '../audio/frames';
import { ringbackOf } from '../audio/ringback';
import { logFault } from '../faults';
import { talk } from './bridge';
import { reportEmergency } from './emergency';
import { startMusic } from './listening';
import { Ringing, type RingResult } from './ringing';
import type { StepResult, Turn } from './turn';
import { waitFor } from './waiting';

async function keepCallerCompany(
  turn: Turn,
  { holdMusic, playsMusic, tones }: RingStep,
): Promise<void> {
  if (playsMusic) return startMusic(turn, holdMusic);
  turn.leg.indicateRinging().catch(turn.leg.fail);
  turn.leg.hears = looped(ringbackOf(tones));
}

export async function ring(turn: Turn, step: RingStep): Promise<StepResult> {
  const { exchange, leg, signal } = turn;
  leg.holdMusic = step.holdMusic;
  await keepCallerCompany(turn, step);

  const result = await waitFor<RingResult>(signal, (finish) =>
    new Ringing(turn, step.emergency ? reportEmergency(turn, step) : step, finish).begin(),
  );
  if (typeof result === 'string') return { outcome: result };

  result.isKnownToServer = true;
  leg.leavings = {
    answererId: result.id,
    answererAccount: result.account,
    answererAt: Date.now(),
  };
  exchange.server
    .tell(result, { type: 'answered', parentLegId: leg.id, account: result.account })
    .catch(logFault);
  return talk(turn, result);
}
