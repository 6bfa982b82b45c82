// ─── Calling: the one way to start a call ────────────────────────────────────

import { readDialString } from '../../../domain/dialling';
import { Refusal } from '../../../domain/refusal';
import { currentAccount } from '../../stores/sessionStore';
import { showFailure } from '../../stores/toastStore';
import { unreachable } from '../../utils/failure';
import { callEmergency } from '../ownDialler';

/** Takes a number as typed or stored, and shows its own errors. True once a call is under way. */
export async function placeCall(typedNumber: string): Promise<boolean> {
  try {
    const dialled = readDialString(typedNumber, currentAccount().company.country);
    if (dialled.kind === 'invalid') throw new Refusal('invalid-argument', dialled.reason);
    if (dialled.kind !== 'emergency') throw unreachable();
    await callEmergency(dialled.number);
    return true;
  } catch (error) {
    showFailure(error);
    return false;
  }
}
