// ─── Texts: numbers as carriers write them ───────────────────────────────────

import { readDialString } from '../dialling';

const LONGEST_NAME = 20;

/** Carriers often leave out the plus. Undefined for a national number, a short code or a name. */
export function internationalAddress(address: string): string | undefined {
  const digits = /^(?:\+|00)?([1-9]\d{8,14})$/.exec(address.trim())?.[1];
  return digits && `+${digits}`;
}

/** E.164 where the sender is a phone. A short code or a name stays, made safe as part of an id. */
export function senderAddress(address: string, country: string): string {
  const international = internationalAddress(address);
  if (international) return international;

  const national = readDialString(address, country);
  if (national.kind === 'external' && /^0\d+$/.test(address)) return national.e164;

  const name = address.replace(/[^\p{L}\p{N} &-]/gu, '').slice(0, LONGEST_NAME);
  return name.trim() || 'Unknown';
}
