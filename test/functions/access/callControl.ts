// ─── Access rows: carrier mode and mid-call commands ─────────────────────────

import { randomUUID } from 'node:crypto';

import { forMembers, type AccessRows } from '../../support/access';
import { someMobile } from '../../support/company';

const notReady = {
  ...forMembers,
  employee: 'failed-precondition',
  outsider: 'failed-precondition',
} as const;

export const rows: AccessRows = {
  sendMobileCode: { ...notReady, input: () => ({ mobileNumber: someMobile() }) },
  confirmMobileCode: { ...notReady, input: () => ({ code: '000000' }) },
  removeMobileNumber: { ...notReady, input: () => ({}) },
  fetchCarrierAccess: { ...notReady, input: () => ({ deviceId: 'phone' }) },
  startCarrierCall: {
    ...notReady,
    input: ({ number }) => ({ dialId: randomUUID(), to: someMobile(), callerId: number.e164 }),
  },
  switchToMobile: { ...notReady, input: () => ({ callId: randomUUID() }) },
  controlCall: { ...notReady, input: () => ({ callId: randomUUID(), command: { kind: 'hold' } }) },
};
