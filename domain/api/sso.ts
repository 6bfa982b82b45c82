// ─── API: company single sign-on ─────────────────────────────────────────────

import type { Operations } from './operation';

export const ssoOperations = {} satisfies Operations;
