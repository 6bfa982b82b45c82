// ─── Send queue: fax senders ─────────────────────────────────────────────────

import type { Sender } from '../sendQueue/sender';

export const faxSenders = {} satisfies Record<string, Sender>;
