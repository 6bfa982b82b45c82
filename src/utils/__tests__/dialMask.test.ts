// ─── Tests: spacing a number as it is typed ──────────────────────────────────

import fc from 'fast-check';
import { formatWithMask } from 'react-native-mask-input';

import { dialMask } from '../dialMask';

const masked = (text: string, country: string) =>
  formatWithMask({ text, mask: dialMask(text, country) });

test.each([
  ['02079460900', 'GB', '020 7946 0900'],
  ['+442079460900', 'GB', '+44 20 7946 0900'],
  ['2025550123', 'US', '202 555 0123'],
  ['20255', 'US', '20255'],
  ['02079460900,12#', 'GB', '02079460900,12#'],
  ['020 7946 0900 ext. 12', 'GB', '020 7946 0900 ext. 12'],
])('%s in %s reads %s', (typed, country, shown) => {
  expect(masked(typed, country).masked).toBe(shown);
});

test('spacing never adds, drops or changes a key', () => {
  const keys = fc.stringMatching(/^[+\d*#,]{1,2}\d{0,18}$/);
  fc.assert(
    fc.property(keys, fc.constantFrom('GB', 'US', 'AR', 'BR', 'IT', 'ZZ'), (typed, country) => {
      expect(masked(masked(typed, country).masked, country).unmasked).toBe(typed);
    }),
  );
});
