// ─── API: the support desk ───────────────────────────────────────────────────

import type { Operations } from './operation';

export const supportOperations = {} satisfies Operations;
