// ─── Ring check: what a test call has shown ──────────────────────────────────

import { TEST_CALL_RING_SECONDS } from '#domain/testCall';
import type { Milestone, TestCall } from '../../stores/testCallStore';
import { momentText } from '../../utils/timeText';
import type { Check } from './checks';

/** An open app is rung over its own line, often before the push has come. */
const PUSH_WAIT_SECONDS = 15;

const RESULTS = {
  refused: {
    verdict: 'fail',
    title: 'Your phone kept it silent',
    detail: 'The call arrived, but your phone refused it. Check its own Do Not Disturb or Focus.',
  },
  silent: {
    verdict: 'fail',
    title: 'It didn’t ring',
    detail:
      'Mend whatever needs attention and try again. If it still won’t, tell your support desk.',
  },
  failed: {
    verdict: 'fail',
    title: 'It rang, but the call failed',
    detail: 'Check the microphone and the phone line, or try another network.',
  },
  unwoken: {
    verdict: 'fail',
    title: 'It rang only because the app was running',
    detail: 'The wake-up push didn’t arrive, so a call may not ring while the app is closed.',
  },
  unanswered: {
    verdict: 'pass',
    title: 'It rang',
    detail: 'Answer it next time to check the sound too.',
  },
  connected: {
    verdict: 'pass',
    title: 'It rang and connected',
    detail: 'If you heard your own voice, the sound works too.',
  },
} satisfies Record<string, Check>;

/** Undefined while it is too soon to say. */
function outcomeOf(
  milestones: Milestone[],
  secondsLate: number,
  getsPushes: boolean,
): keyof typeof RESULTS | undefined {
  if (milestones.includes('refused')) return 'refused';
  if (milestones.includes('failed')) return 'failed';
  // A push rings by itself, and can be declined before the app has started.
  if (milestones.length === 0) return secondsLate > TEST_CALL_RING_SECONDS ? 'silent' : undefined;
  if (getsPushes && !milestones.includes('pushed')) {
    return secondsLate > PUSH_WAIT_SECONDS ? 'unwoken' : undefined;
  }
  return milestones.includes('connected') ? 'connected' : 'unanswered';
}

/** `secondsLate` is negative until the call is due. */
export function testCallResult(
  { dueAt, milestones }: TestCall,
  secondsLate: number,
  getsPushes: boolean,
): Check {
  const outcome = outcomeOf(milestones, secondsLate, getsPushes);
  if (outcome) {
    const result = RESULTS[outcome];
    return { ...result, detail: `${momentText(dueAt)}. ${result.detail}` };
  }
  if (milestones.length > 0) {
    return { verdict: 'checking', title: 'It rang', detail: 'Waiting for the wake-up push…' };
  }
  return {
    verdict: 'checking',
    title: secondsLate < 0 ? `Calling you in ${-secondsLate}…` : 'Calling you…',
    detail: getsPushes ? 'You can lock your phone or close the app.' : 'Keep this tab open.',
  };
}
