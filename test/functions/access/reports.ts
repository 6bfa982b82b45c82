// ─── Access rows: reports ────────────────────────────────────────────────────

import { forAdmins, type AccessRows } from '../../support/access';

export const rows: AccessRows = {
  readUsage: { ...forAdmins, outsider: 'allowed', input: () => ({ month: '2026-03' }) },
  setWeeklyReport: { ...forAdmins, outsider: 'allowed', input: () => ({ isWanted: false }) },
};
