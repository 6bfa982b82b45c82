// ─── Access rows: callers to ring back ───────────────────────────────────────

import { forMembers, type AccessRows, type Scene } from '../../support/access';
import { addMissedCaller } from '../../support/ringBacks';

const forTheLine = { ...forMembers, outsider: 'not-found' } as const;

const ownCaller = ({ employee }: Scene) => addMissedCaller(employee);

export const rows: AccessRows = {
  claimRingBack: { ...forTheLine, input: ownCaller },
  assignRingBack: {
    ...forTheLine,
    input: async (scene) => ({ ...(await ownCaller(scene)), extensionId: scene.admin.extensionId }),
  },
  closeRingBack: {
    ...forTheLine,
    input: async (scene) => ({ ...(await ownCaller(scene)), reason: 'wrongNumber' as const }),
  },
  reopenRingBack: { ...forTheLine, input: ownCaller },
};
