// ─── Calling: mid-call commands, which the server carries out ────────────────

import type { CallCommand } from '#domain/api/callControl';
import { unreachable } from '../../utils/failure';
import { showToast } from '../../stores/toastStore';
import { perform } from '../server';
import type { Call } from './machine/call';
import { dispatch } from './phone';
import { requireVerifiedMobile } from './verifiedMobile';

const HANDING_OVER: CallCommand['kind'][] = ['transfer', 'transferToVoicemail', 'completeTransfer'];

/** Hold, resume and hanging up go through the call machine instead. */
export async function commandCall({ id, switchCallId }: Call, command: CallCommand): Promise<void> {
  if (!switchCallId) throw unreachable();
  dispatch({ type: 'transferring', id, transferring: HANDING_OVER.includes(command.kind) });
  try {
    await perform('controlCall', { callId: switchCallId, command });
  } catch (error) {
    dispatch({ type: 'transferring', id, transferring: false });
    throw error;
  }
}

export async function moveToCarrier(call: Call): Promise<void> {
  if (!(await requireVerifiedMobile())) return;
  await commandCall(call, { kind: 'moveToCarrier' });
  showToast({
    icon: 'cellular',
    title: 'Ringing your mobile',
    detail: 'Answer it to carry on there. Until then, keep talking here.',
  });
}
