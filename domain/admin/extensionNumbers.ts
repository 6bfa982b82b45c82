// ─── Admin: which numbers an extension may have ──────────────────────────────

import { emergencyNumbersOf } from '../emergencyNumbers';

const FIRST_SUGGESTED = 101;
const LAST_SUGGESTED = 99_999;

export function emergencyClash(number: string, country: string): string | undefined {
  return emergencyNumbersOf(country).includes(number)
    ? `${number} calls the emergency services, so it can’t be an extension.`
    : undefined;
}

/** Unused numbers, lowest first. */
export function* freeExtensionNumbers(
  taken: ReadonlySet<string>,
  country: string,
): Generator<string, undefined> {
  for (let candidate = FIRST_SUGGESTED; candidate <= LAST_SUGGESTED; candidate++) {
    const number = String(candidate);
    if (!taken.has(number) && !emergencyClash(number, country)) yield number;
  }
  return undefined;
}
