// ─── Calling: mid-call commands, which the server carries out ────────────────

import type { CallCommand } from '#domain/api/callControl';
import { unreachable } from '../../utils/failure';
import { perform } from '../server';
import type { Call, HandOver } from './machine/call';
import { dispatch } from './phone';
import { requireVerifiedMobile } from './verifiedMobile';

const HAND_OVERS: Partial<Record<CallCommand['kind'], HandOver>> = {
  transfer: 'transferred',
  transferToVoicemail: 'transferred',
  transferToLine: 'transferred',
  completeTransfer: 'transferred',
  park: 'parked',
};

/** Hold, resume and hanging up go through the call machine instead. */
export async function commandCall(
  { id, switchCallId }: Call,
  command: CallCommand,
  pendingKeys: Call['pendingKeys'] = null,
): Promise<void> {
  if (!switchCallId) throw unreachable();
  dispatch({ type: 'commanded', id, handOver: HAND_OVERS[command.kind] ?? null, pendingKeys });
  try {
    await perform('controlCall', { callId: switchCallId, command });
  } catch (error) {
    dispatch({ type: 'commanded', id, handOver: null, pendingKeys: null });
    throw error;
  }
}

export async function moveToCarrier(call: Call): Promise<void> {
  if (!(await requireVerifiedMobile())) return;
  await commandCall(call, { kind: 'moveToCarrier' });
}
