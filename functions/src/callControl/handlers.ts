// ─── Handlers: carrier calls and mid-call commands ───────────────────────────

import type { callControlOperations } from '../../../domain/api/callControl';
import { Refusal } from '../../../domain/refusal';
import type { Handlers } from '../core/handlers';

async function refuse(): Promise<never> {
  throw new Refusal('failed-precondition', 'This isn’t available yet.');
}

export const callControlHandlers: Handlers<typeof callControlOperations> = {
  sendMobileCode: refuse,
  confirmMobileCode: refuse,
  removeMobileNumber: refuse,
  startCarrierCall: refuse,
  fetchCarrierAccess: refuse,
  switchToMobile: refuse,
  controlCall: refuse,
};
