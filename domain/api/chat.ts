// ─── API: conversations and tasks ────────────────────────────────────────────

import type { Operations } from './operation';

export const chatOperations = {} satisfies Operations;
