// ─── Meetings: calls into a meeting ──────────────────────────────────────────

import { hangUp } from '../../../domain/callFlow/legs';
import type { CallService } from '../../../domain/callFlow/services';

export const meetingCalls: CallService = {
  start: async () => hangUp('refused'),
  next: async () => hangUp(),
  ended: async () => {},
  reconcile: async () => {},
};
