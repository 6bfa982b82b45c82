// ─── Switch: what it keeps for desk phones ───────────────────────────────────

import type { SwitchControl } from '#domain/switchContract/commands';
import { ami } from './ami';
import { ari } from './ari';

/** The channel runs switch/dialplan/lamp.conf and hangs up, so it never reaches `extension`. */
export const setMessageLamp: SwitchControl['setMessageLamp'] = async (accountId, unread) => {
  const endpoint = `Local/${accountId}-${unread}@lamp`;
  await ari('POST', ['channels'], { json: { endpoint, context: 'lamp', extension: 's' } });
};

export const putEmergencyPlan: SwitchControl['putEmergencyPlan'] = async (companyId, plan) => {
  const { succeeded } = await ami('DBPut', {
    Family: 'emergency',
    Key: `of-${companyId}`,
    Val: JSON.stringify({ ...plan, numbers: plan.numbers.join('/') }),
  });
  if (!succeeded) throw new Error('The switch did not store an emergency plan.');
};
