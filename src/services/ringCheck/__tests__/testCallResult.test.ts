// ─── Tests: what the screen says of a test call ──────────────────────────────

import type { Milestone } from '../../../stores/testCallStore';
import { testCallResult } from '../testCallResult';

const resultOf = (milestones: Milestone[], secondsLate: number, getsPushes = true) =>
  testCallResult({ callId: 'echo-1', dueAt: 0, milestones }, secondsLate, getsPushes);

test.each<[Milestone[], number, string, string]>([
  [[], -7, 'checking', 'Calling you in 7…'],
  [[], 5, 'checking', 'Calling you…'],
  [[], 60, 'fail', 'It didn’t ring'],
  [['rang'], 2, 'checking', 'It rang'],
  [['rang', 'connected'], 60, 'fail', 'It rang only because the app was running'],
  [['pushed'], 60, 'pass', 'It rang'],
  [['pushed', 'rang', 'refused'], 2, 'fail', 'Your phone kept it silent'],
  [['pushed', 'rang', 'failed'], 20, 'fail', 'It rang, but the call failed'],
  [['rang', 'pushed', 'connected'], 5, 'pass', 'It rang and connected'],
])('%j, %i s after it was due', (milestones, secondsLate, verdict, title) => {
  expect(resultOf(milestones, secondsLate)).toMatchObject({ verdict, title });
});

test('a browser is not expected to be woken', () => {
  expect(resultOf([], -5, false).detail).toBe('Keep this tab open.');
  expect(resultOf(['rang'], 60, false)).toMatchObject({ verdict: 'pass', title: 'It rang' });
});
