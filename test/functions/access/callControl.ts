// ─── Access rows: carrier mode and mid-call commands ─────────────────────────

import { randomUUID } from 'node:crypto';

import { forMembers, forOneself, type AccessRows } from '../../support/access';
import { someMobile } from '../../support/company';

const unverified = {
  ...forMembers,
  employee: 'failed-precondition',
  outsider: 'failed-precondition',
} as const;

const notOnTheCall = { ...forMembers, employee: 'not-found', outsider: 'not-found' } as const;

export const rows: AccessRows = {
  confirmMobileCode: { ...unverified, input: () => ({ code: '000000' }) },
  sendMobileCode: { ...forOneself, input: () => ({ mobileNumber: someMobile() }) },
  removeMobileNumber: { ...forOneself, input: () => ({}) },
  fetchCarrierAccess: { ...unverified, input: () => ({ deviceId: 'phone' }) },
  startCarrierCall: {
    ...unverified,
    input: ({ number }) => ({ dialId: randomUUID(), to: someMobile(), callerId: number.e164 }),
  },
  switchToMobile: { ...notOnTheCall, input: () => ({ callId: randomUUID() }) },
  controlCall: {
    ...notOnTheCall,
    input: () => ({ callId: randomUUID(), command: { kind: 'hold' } }),
  },
};
