// ─── API: personal call handling and greetings ───────────────────────────────

import type { Operations } from './operation';

export const myPhoneOperations = {} satisfies Operations;
