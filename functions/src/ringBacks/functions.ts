// ─── Functions: watching the deadlines for ringing back ──────────────────────

import { onSchedule } from 'firebase-functions/scheduler';

import { alertAdminsOfOverdue } from './alerts';

export const alertOverdueRingBacks = onSchedule('every 1 minutes', () =>
  alertAdminsOfOverdue(Date.now()),
);
