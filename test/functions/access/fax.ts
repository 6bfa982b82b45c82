// ─── Access rows: fax ────────────────────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { TEST_NUMBERS } from '#dev/testNumbers';
import { forMembers, forOneself, type AccessRows } from '../../support/access';
import { addFax } from '../../support/fax/faxes';

const forTheRecipient = { ...forMembers, outsider: 'not-found' } as const;

/** A fax to a busy line is over at once. */
const BUSY = TEST_NUMBERS.busy.e164;

export const rows: AccessRows = {
  sendFax: {
    ...forOneself,
    input: () => ({ faxId: randomUUID(), to: BUSY, coverNote: 'Hello', files: [] }),
  },
  previewFax: { ...forOneself, input: () => ({ to: BUSY, coverNote: 'Hello', files: [] }) },
  retryFax: {
    ...forTheRecipient,
    async input({ employee }) {
      const fax = await addFax(employee, { direction: 'out', status: 'failed', remoteE164: BUSY });
      return { faxId: fax.id, failedAttemptId: null };
    },
  },
  cancelFax: { ...forOneself, input: () => ({ faxId: randomUUID() }) },
  markFax: {
    ...forTheRecipient,
    input: async ({ employee }) => ({ faxId: (await addFax(employee)).id, marks: { read: true } }),
  },
  forwardFax: {
    ...forTheRecipient,
    input: async ({ employee, admin }) => ({
      faxId: (await addFax(employee)).id,
      copyId: randomUUID(),
      extensionId: admin.extensionId,
    }),
  },
};
