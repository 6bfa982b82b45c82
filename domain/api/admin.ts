// ─── API: company administration ─────────────────────────────────────────────

import type { Operations } from './operation';

export const adminOperations = {} satisfies Operations;
