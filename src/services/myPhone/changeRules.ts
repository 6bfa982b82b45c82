// ─── Service: changing one's own answering rules, or a colleague's ───────────

import type { RuleChange } from '#domain/api/myPhone';
import type { AnsweringRule } from '#domain/model/answeringRule';
import { currentAccount } from '../../stores/sessionStore';
import { askingAboutConflicts } from '../admin/questions';
import { enqueue } from '../sendQueue/sendQueue';
import { perform } from '../server';

/** `from` is the edited rule as its editor found it. */
export function changeRules(change: RuleChange, from?: AnsweringRule): Promise<void> {
  const { extensionId, companyId } = currentAccount().user;
  if (change.extensionId === extensionId) {
    return enqueue('answeringRules', { ...change, companyId }, { lane: 'answeringRules' });
  }
  if (!from) return perform('changeAnsweringRules', change);
  return askingAboutConflicts((overruled) =>
    perform('changeAnsweringRules', { ...change, edit: { from, overruled } }),
  );
}
