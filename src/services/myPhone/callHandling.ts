// ─── My phone: changing one's own status and call switches ───────────────────

import type { CallHandlingChange } from '#domain/api/myPhone';
import { enqueue } from '../sendQueue/sendQueue';

export function changeCallHandling(input: CallHandlingChange): Promise<void> {
  return enqueue('operation', { name: 'setCallHandling', input }, { lane: 'callHandling' });
}
