// ─── Send queue: myPhone senders ─────────────────────────────────────────────

import type { Sender } from '../sendQueue/sender';

export const myPhoneSenders = {} satisfies Record<string, Sender>;
