// ─── API: meetings and conferences ───────────────────────────────────────────

import type { Operations } from './operation';

export const meetingsOperations = {} satisfies Operations;
