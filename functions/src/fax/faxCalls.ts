// ─── Fax: calls that carry a fax ─────────────────────────────────────────────

import { hangUp } from '../../../domain/callFlow/legs';
import type { CallService } from '../../../domain/callFlow/services';

export const faxCalls: CallService = {
  start: async () => hangUp('refused'),
  next: async () => hangUp(),
  ended: async () => {},
  reconcile: async () => {},
};
