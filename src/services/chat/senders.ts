// ─── Send queue: chat senders ────────────────────────────────────────────────

import type { Sender } from '../sendQueue/sender';

export const chatSenders = {} satisfies Record<string, Sender>;
