// ─── Access rows: call recordings ────────────────────────────────────────────

import { forAdmins, type AccessRows, type Scene } from '../../support/access';
import { addRecording, recordCallsOf } from '../../support/recordings';

const ofAnotherCall = async ({ company }: Scene) => ({
  callId: (await addRecording(company.id)).id,
});

/** The outsider's company has no recording in its plan. */
const onThePlan = { ...forAdmins, outsider: 'permission-denied' } as const;

export const rows: AccessRows = {
  setRecordingMode: {
    ...onThePlan,
    async input({ company, number }) {
      await recordCallsOf(company.id);
      return { kind: 'number', id: number.e164, mode: 'onRequest' };
    },
  },
  setRecordingRetention: {
    ...onThePlan,
    input: ({ company }) => recordCallsOf(company.id).then(() => ({ days: 30 })),
  },
  openRecording: {
    ...forAdmins,
    outsider: 'not-found',
    input: async (scene) => ({ ...(await ofAnotherCall(scene)), purpose: 'listen' }),
  },
  deleteRecording: { ...forAdmins, outsider: 'not-found', input: ofAnotherCall },
};
