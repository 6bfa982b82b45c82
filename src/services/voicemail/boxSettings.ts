// ─── Service: changing a box's PIN and e-mail forwarding ─────────────────────

import { currentAccount } from '../../stores/sessionStore';
import { queryClient } from '../data/queryClient';
import { enqueue } from '../sendQueue/sendQueue';
import { perform } from '../server';
import { keepPin } from './keptPins';

export const KEPT_PINS_KEY = ['keptPins'];

/** Never through the send queue, which is stored in the clear. */
export async function setPin(boxId: string, pin: string): Promise<void> {
  const { setAt } = await perform('setVoicemailPin', { boxId, pin });
  await keepPin(currentAccount().user.id, boxId, { pin, setAt });
  await queryClient.invalidateQueries({ queryKey: KEPT_PINS_KEY });
}

export function removePin(boxId: string): Promise<void> {
  return perform('removeVoicemailPin', { boxId });
}

export function setEmailForwarding(boxId: string, on: boolean): Promise<void> {
  const input = { boxId, on };
  return enqueue('operation', { name: 'setVoicemailEmail', input }, { lane: 'voicemail' });
}
