// ─── Test: several boxes' pages as one list ──────────────────────────────────

import fc from 'fast-check';

import { mergePages } from '../mergePages';

const newestFirst = (times: number[]) => [...times].sort((a, b) => b - a);

test('however far each box has loaded, the result is the start of the true list', () => {
  const box = fc.record({ times: fc.array(fc.nat()), loaded: fc.integer({ min: 1, max: 8 }) });
  fc.assert(
    fc.property(fc.array(box), (boxes) => {
      const { rows, hasMore } = mergePages(
        boxes.map(({ times, loaded }) => ({
          rows: newestFirst(times)
            .slice(0, loaded)
            .map((receivedAt) => ({ receivedAt })),
          hasMore: times.length >= loaded,
        })),
        ({ receivedAt }) => receivedAt,
      );
      const whole = newestFirst(boxes.flatMap(({ times }) => times));
      const shown = rows.map(({ receivedAt }) => receivedAt);
      expect(shown).toEqual(hasMore ? whole.slice(0, shown.length) : whole);
    }),
  );
});
