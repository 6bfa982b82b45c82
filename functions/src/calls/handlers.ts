// ─── Handlers: SIP accounts and call routing ─────────────────────────────────

import type { callsOperations } from '#domain/api/calls';
import { isGuest } from '../core/guestCaller';
import type { Handlers } from '../core/handlers';
import { openGuestLine } from '../meetings/guests/guestLines';
import { closeLine, openLine } from './appLines';
import { deskPhoneStatus, linkDeskPhone, unlinkDeskPhone } from './deskPhones';
import { startTestCall } from './testCall';
import { tryCall } from './tryCall';

export const callsHandlers: Handlers<typeof callsOperations> = {
  openLine: ({ deviceId }, caller) =>
    isGuest(caller) ? openGuestLine(caller) : openLine(caller, deviceId),
  closeLine: ({ deviceId }, caller) => closeLine(caller, deviceId),
  startTestCall: ({ deviceId }, caller) => startTestCall(caller, deviceId),
  linkDeskPhone: (_input, caller) => linkDeskPhone(caller),
  unlinkDeskPhone: (_input, caller) => unlinkDeskPhone(caller),
  deskPhoneStatus: (_input, caller) => deskPhoneStatus(caller),
  tryCall: async (trial, caller) => ({ events: await tryCall(caller, trial) }),
};
