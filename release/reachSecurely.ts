// ─── Release: refuses an unencrypted address, whoever names it ───────────────

import { isSecure } from '#domain/secureAddresses';
import { Refusal } from '#domain/refusal';

export function reachSecurely(url: string): string {
  if (isSecure(url, 'http') || isSecure(url, 'ws')) return url;
  throw new Refusal(
    'failed-precondition',
    `The connection to ${new URL(url).host} isn’t encrypted. Tell your admin.`,
  );
}
