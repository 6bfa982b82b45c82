// ─── Outside phone: numbers as typed and shown, in the sample company's country ───

import { readDialString } from '#domain/dialling';
import { displayNumber } from '#domain/phoneDisplay';

const COUNTRY = 'GB';

export const WITHHELD = 'anonymous';

export function asE164(typed: string): string | undefined {
  const read = readDialString(typed, COUNTRY);
  return read.kind === 'external' ? read.e164 : undefined;
}

export function shown(number: string): string {
  return displayNumber(number === WITHHELD ? '' : number, COUNTRY);
}
