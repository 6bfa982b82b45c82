// ─── Domain: a carrier call from a phone with no data connection ─────────────

export const ACCESS_CODE_LENGTH = 8;

/** Fetched while online. Each code works once, and only from the verified mobile. */
export interface CarrierAccess {
  accessNumber: string;
  codes: string[];
  expiresAt: number;
}

/**
 * What the phone's own dialler rings and then keys in, as one run ended by the hash key: the code,
 * then an extension number or an E.164 number without its plus.
 */
export function accessDialString(accessNumber: string, code: string, destination: string): string {
  return `${accessNumber},${code}${destination.replace('+', '')}#`;
}

const LONGEST_EXTENSION = 5;

/** Undefined when the keys are too few to be a code and a destination. */
export function readAccessKeys(keys: string): { code: string; destination: string } | undefined {
  const code = keys.slice(0, ACCESS_CODE_LENGTH);
  const digits = keys.slice(ACCESS_CODE_LENGTH);
  if (!digits) return undefined;
  return { code, destination: digits.length > LONGEST_EXTENSION ? `+${digits}` : digits };
}
