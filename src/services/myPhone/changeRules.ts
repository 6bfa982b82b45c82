// ─── Service: changing one's own answering rules, or a colleague's ───────────

import type { RuleChange } from '#domain/api/myPhone';
import type { AnsweringRule } from '#domain/model/answeringRule';
import { editsOf } from '#domain/ruleEditing';
import { currentAccount } from '../../stores/sessionStore';
import { askingAboutConflicts } from '../admin/questions';
import { enqueue } from '../sendQueue/sendQueue';
import { perform } from '../server';

/** So that what another device has changed in the same rule stays. */
function withOnlyEdits(
  { put, patch = [], ...change }: RuleChange,
  from: AnsweringRule,
): RuleChange {
  return { ...change, put: [], patch: [...patch, ...put.map((rule) => editsOf(from, rule))] };
}

/** `from` is the edited rule as its editor found it. */
export function changeRules(change: RuleChange, from?: AnsweringRule): Promise<void> {
  const { extensionId, companyId } = currentAccount().user;
  if (change.extensionId === extensionId) {
    const own = from ? withOnlyEdits(change, from) : change;
    return enqueue('answeringRules', { ...own, companyId }, { lane: 'answeringRules' });
  }
  if (!from) return perform('changeAnsweringRules', change);
  return askingAboutConflicts((overruled) =>
    perform('changeAnsweringRules', { ...change, edit: { from, overruled } }),
  );
}

export function toggleRule({ id, extensionId, switchedOff }: AnsweringRule): Promise<void> {
  const patch = [{ id, switchedOff: !switchedOff }];
  return changeRules({ extensionId, put: [], patch, remove: [] });
}
