// ─── API: SIP accounts and call routing ──────────────────────────────────────

import type { Operations } from './operation';

export const callsOperations = {} satisfies Operations;
