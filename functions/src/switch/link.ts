// ─── Switch: its link to the other switches ──────────────────────────────────

import type { SwitchAddresses } from '#domain/model/switch';

export function contactOf({ sipHost, sipTransport }: SwitchAddresses): string {
  return `sip:${sipHost};transport=${sipTransport.toLowerCase()}`;
}
