// ─── Send queue: fax senders ─────────────────────────────────────────────────

import type { Sender } from '../sendQueue/sender';
import { uploadFax } from './uploadFax';

export const faxSenders = { fax: uploadFax } satisfies Record<string, Sender>;
