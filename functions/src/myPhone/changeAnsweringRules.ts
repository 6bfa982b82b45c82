// ─── My phone: an admin changes a colleague's answering rules ────────────────

import type { Edited } from '#domain/admin/edit';
import type { RuleChange } from '#domain/api/myPhone';
import {
  answeringRulesOf,
  MAX_RULES_PER_EXTENSION,
  TOO_MANY_RULES,
} from '#domain/model/answeringRule';
import { extensionsOf } from '#domain/model/extension';
import type { User } from '#domain/model/user';
import { rulesOfExtension } from '#domain/queries/calls';
import { Refusal } from '#domain/refusal';
import { applyRuleChange, patchesToWrite } from '#domain/ruleEditing';
import { makeChange } from '../admin/changeLog';
import { ANSWERING_RULE_EDIT } from '../admin/editRules';
import { mergeEdit } from '../admin/mergeEdit';
import { findRows, refTo, requireRow } from '../core/database';

export async function changeAnsweringRules(
  { edit, ...change }: Edited<RuleChange>,
  admin: User,
): Promise<void> {
  const { extensionId } = change;
  await makeChange(admin, 'rule', async ({ companyId, transaction }) => {
    const extension = await requireRow(
      'extension',
      extensionsOf(companyId),
      extensionId,
      transaction,
    );
    const before = await findRows(
      rulesOfExtension(companyId, extensionId),
      MAX_RULES_PER_EXTENSION,
      transaction,
    );
    if (applyRuleChange(before, change).length > MAX_RULES_PER_EXTENSION) {
      throw new Refusal('resource-exhausted', TOO_MANY_RULES);
    }

    const rules = answeringRulesOf(companyId);
    const removed = before.filter(({ id }) => change.remove.includes(id));
    for (const rule of change.put) {
      const stored = before.find(({ id }) => id === rule.id);
      const isEdited = rule.id === edit?.from.id;
      const merged = isEdited ? mergeEdit({ ...rule, edit }, stored, ANSWERING_RULE_EDIT) : rule;
      transaction.set(refTo(rules, rule.id), { ...stored, ...merged, extensionId });
    }
    const patches = patchesToWrite(change.patch ?? [], (id) =>
      before.some((rule) => rule.id === id),
    );
    for (const patch of patches) transaction.update(refTo(rules, patch.id), patch);
    for (const rule of removed) transaction.delete(refTo(rules, rule.id));

    const patched = before.filter(({ id }) => patches.some((patch) => patch.id === id));
    const changed = new Map([...patched, ...change.put, ...removed].map((rule) => [rule.id, rule]));
    const names = [...changed.values()].map(({ name }) => `“${name}”`).join(', ');
    return { summary: names ? `Changed the answering rules of ${extension.name}: ${names}` : null };
  });
}
