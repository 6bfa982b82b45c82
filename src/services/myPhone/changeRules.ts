// ─── Service: changing one's own answering rules, or a colleague's ───────────

import type { RuleChange } from '#domain/api/myPhone';
import { currentAccount } from '../../stores/sessionStore';
import { enqueue } from '../sendQueue/sendQueue';
import { perform } from '../server';

export function changeRules(change: RuleChange): Promise<void> {
  const { extensionId, companyId } = currentAccount().user;
  return change.extensionId === extensionId
    ? enqueue('answeringRules', { ...change, companyId }, { lane: 'answeringRules' })
    : perform('changeAnsweringRules', change);
}
