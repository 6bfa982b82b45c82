// ─── Customers: how lists and pickers show one ───────────────────────────────

import type { Customer, CustomerDetails } from '../model/customer';
import { displayNumber } from '../phoneDisplay';

/** One number to choose. */
export interface NamedNumber {
  id: string;
  name: string;
  /** What to dial. */
  number: string;
  /** The number as it is shown. */
  detail: string;
}

export function namedNumbers(
  { id, name }: Customer,
  numbers: string[],
  country: string,
): NamedNumber[] {
  return numbers.map((number) => ({
    id: `${id}:${number}`,
    name,
    number,
    detail: displayNumber(number, country),
  }));
}

export function numbersText([first = '', ...others]: string[]): string {
  return others.length > 0 ? `${first} and ${others.length} more` : first;
}

/** The line under a customer's name. */
export function customerSummary(
  { organisation, numbers }: CustomerDetails,
  country: string,
): string {
  const shown = numbersText(numbers.map((number) => displayNumber(number, country)));
  return organisation ? `${organisation}\n${shown}` : shown;
}
