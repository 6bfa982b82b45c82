// ─── Test: ending sign-ins in any order ──────────────────────────────────────

import fc from 'fast-check';

import type { EndedSignIns } from '../model/signIn';
import { endAllUntil, endOne, hasEnded, signOutCauseOf } from '../signIns';

const SIGN_INS = [10, 20, 30, 40, 50, 60];

test('exactly those that were meant are ended, and none comes back', () => {
  const step = fc.record({ at: fc.constantFrom(...SIGN_INS), isEverywhere: fc.boolean() });
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const ended = steps.reduce<EndedSignIns | undefined>(
        (before, { at, isEverywhere }) =>
          isEverywhere
            ? endAllUntil(before, { at, cause: 'admin' }, SIGN_INS)
            : endOne(before, at, SIGN_INS),
        undefined,
      );
      const wasMeant = (signIn: number) =>
        steps.some(({ at, isEverywhere }) => (isEverywhere ? signIn <= at : signIn === at));
      expect(SIGN_INS.filter((signIn) => hasEnded(ended, signIn))).toEqual(
        SIGN_INS.filter(wasMeant),
      );
    }),
  );
});

test('each is given its own cause', () => {
  const ended = endOne(endAllUntil(undefined, { at: 15, cause: 'password' }, []), 30, [20]);
  const causes = [10, 20, 30].map((signIn) => signOutCauseOf(ended, signIn));
  expect(causes).toEqual(['password', undefined, 'otherDevice']);
});
