// ─── API: signed media URLs ──────────────────────────────────────────────────

import type { Operations } from './operation';

export const mediaOperations = {} satisfies Operations;
