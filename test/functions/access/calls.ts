// ─── Access rows: SIP accounts, trial calls and My phone ─────────────────────

import { forAdmins, forMembers, forOneself, type AccessRows } from '../../support/access';
import { ruleFor } from '../../support/callHandlingRows';

export const rows: AccessRows = {
  openLine: { ...forOneself, admittedGuest: 'allowed', input: () => ({ deviceId: 'phone' }) },
  closeLine: { ...forOneself, input: () => ({ deviceId: 'phone' }) },
  startTestCall: {
    ...forMembers,
    employee: 'failed-precondition',
    outsider: 'failed-precondition',
    input: () => ({ deviceId: 'has-no-line' }),
  },
  linkDeskPhone: { ...forOneself, input: () => ({}) },
  deskPhoneStatus: { ...forOneself, input: () => ({}) },
  unlinkDeskPhone: { ...forOneself, input: () => ({}) },
  tryCall: {
    ...forMembers,
    outsider: 'not-found',
    input: ({ number }) => ({ to: number.e164, from: null, date: '2027-03-01', time: '10:00' }),
  },
  setCallHandling: { ...forOneself, input: () => ({ takesQueueCalls: false }) },
  changeAnsweringRules: {
    ...forAdmins,
    outsider: 'not-found',
    input: ({ admin: { extensionId } }) => ({
      extensionId,
      put: [ruleFor(extensionId)],
      remove: [],
    }),
  },
};
