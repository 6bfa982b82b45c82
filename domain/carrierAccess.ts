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
