// ─── Send queue: fax senders ─────────────────────────────────────────────────

import { deferred } from '../../utils/onDemand';
import type { Delivery, Sender } from '../sendQueue/sender';
import type { UnsentFax } from './uploadFax';

const loadUploader = deferred(() => import('./uploadFax'));

async function sendFax(fax: UnsentFax, delivery: Delivery): Promise<void> {
  await (await loadUploader()).uploadFax(fax, delivery);
}

export const faxSenders = { fax: sendFax } satisfies Record<string, Sender>;
