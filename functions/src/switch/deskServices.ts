// ─── Switch: what it keeps for desk phones ───────────────────────────────────

import type { EmergencyPlan } from '#domain/switchContract/commands';
import { ami } from './ami';
import { ari } from './ari';

/** The channel runs switch/dialplan/lamp.conf and hangs up, so it never reaches `extension`. */
export async function setMessageLamp(
  controlUrl: string,
  accountId: string,
  unread: number,
): Promise<void> {
  const endpoint = `Local/${accountId}-${unread}@lamp`;
  await ari(controlUrl, 'POST', ['channels'], {
    json: { endpoint, context: 'lamp', extension: 's' },
  });
}

export async function putEmergencyPlan(
  controlUrl: string,
  companyId: string,
  plan: EmergencyPlan,
): Promise<void> {
  const { succeeded } = await ami(controlUrl, 'DBPut', {
    Family: 'emergency',
    Key: `of-${companyId}`,
    Val: JSON.stringify({ ...plan, numbers: plan.numbers.join('/') }),
  });
  if (!succeeded) throw new Error('The switch did not store an emergency plan.');
}
