// ─── API: carrier calls and mid-call commands ────────────────────────────────

import type { Operations } from './operation';

export const callControlOperations = {} satisfies Operations;
