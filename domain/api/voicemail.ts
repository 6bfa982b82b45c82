// ─── API: voicemail ──────────────────────────────────────────────────────────

import type { Operations } from './operation';

export const voicemailOperations = {} satisfies Operations;
