// ─── Handlers: carrier calls and mid-call commands ───────────────────────────

import type { callControlOperations } from '#domain/api/callControl';
import { allowPull } from '#domain/callFlow/features/pull';
import type { Handlers } from '../core/handlers';
import { issueAccessCodes } from './accessCodes';
import { commandCall, giveCommand, startCarrierCall } from './commands';
import { confirmMobileCode, removeMobileNumber, sendMobileCode } from './mobileNumber';

export const callControlHandlers: Handlers<typeof callControlOperations> = {
  sendMobileCode: ({ mobileNumber }, caller) => sendMobileCode(caller, mobileNumber),
  confirmMobileCode: ({ code }, caller) => confirmMobileCode(caller, code),
  removeMobileNumber: (_input, caller) => removeMobileNumber(caller),
  startCarrierCall: (request, caller) => startCarrierCall(caller, request),
  fetchCarrierAccess: ({ deviceId }, caller) => issueAccessCodes(caller, deviceId),
  switchToMobile: ({ callId }, caller) => commandCall(callId, caller, allowPull),
  controlCall: (request, caller) => giveCommand(caller, request),
};
