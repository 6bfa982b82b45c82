// ─── API: faxes ──────────────────────────────────────────────────────────────

import type { Operations } from './operation';

export const faxOperations = {} satisfies Operations;
