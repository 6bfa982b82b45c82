// ─── Utility: spacing a number as it is typed ────────────────────────────────

import { formatIncompletePhoneNumber, isSupportedCountry } from 'libphonenumber-js';
import type { MaskArray } from 'react-native-mask-input';

const LONGEST_EXTENSION = 5;

/** Only a plain number is regrouped. Anything else is left whole, for `readDialString` to judge. */
export function dialMask(text: string, country: string): MaskArray {
  const keys = text.replaceAll(' ', '');
  if (!/^\+?\d*$/.test(keys)) return text.split('').map(() => /./);

  const home = isSupportedCountry(country) ? country : undefined;
  const formatted =
    keys.length > LONGEST_EXTENSION ? formatIncompletePhoneNumber(keys, home) : keys;
  const groups = formatted.match(/[+\d]+/g) ?? [];
  const spaced = groups.join('') === keys ? groups.join(' ') : keys;
  return spaced.split('').map((key) => (key === ' ' ? key : /[+\d]/));
}
