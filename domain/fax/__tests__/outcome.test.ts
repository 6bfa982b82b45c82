// ─── Test: what the end of its call means for a fax ──────────────────────────

import fc from 'fast-check';

import { outcomeOf } from '../outcome';

const answered = { cause: 16, answeredAt: 1 };

test.each([
  [{ cause: 17 }, /busy/],
  [{ cause: 19 }, /Nobody answered/],
  [{ cause: 1 }, /not in service/],
  [{ cause: 38 }, /could not be connected/],
  [{ ...answered, cause: 41 }, /temporary fault/],
  [answered, /no fax machine/],
  [{ ...answered, faxStatus: 'failed', faxPages: 1 }, /after page 1 of 2/],
  [{ ...answered, faxStatus: 'success', faxPages: 1 }, /after page 1 of 2/],
  [{ ...answered, faxStatus: 'failed', faxPages: 2 }, /confirmed the last page/],
] as const)('%j fails with a plain reason', (ending, reason) => {
  expect(outcomeOf({ faxPages: 0, ...ending }, 2)).toEqual({
    status: 'failed',
    error: expect.stringMatching(reason),
  });
});

test('is delivered exactly when every page was confirmed, whatever the cause', () => {
  const endings = fc.record({
    cause: fc.nat(127),
    faxStatus: fc.constantFrom('success', 'failed', undefined),
    faxPages: fc.nat(3),
  });
  fc.assert(
    fc.property(endings, (ending) => {
      const isConfirmed = ending.faxStatus === 'success' && ending.faxPages === 3;
      expect(outcomeOf(ending, 3).status).toBe(isConfirmed ? 'delivered' : 'failed');
    }),
  );
});
