// ─── Send queue: the user's answering rules and call handling ────────────────

import { doc, writeBatch } from 'firebase/firestore';

import type { RuleChange } from '#domain/api/myPhone';
import { answeringRulesOf } from '#domain/model/answeringRule';
import { extensionsOf } from '#domain/model/extension';
import { appServices } from '../../config/appServices';
import { refusalFor } from '../data/firestoreFailure';
import { createRow, patchRow, removeRow } from '../data/rowChanges';
import type { OperationChanges } from '../sendQueue/operationChanges';
import type { Sender } from '../sendQueue/sender';

type OwnRuleChange = RuleChange & { companyId: string };

/** One batch, so that no call meets a half-reordered list. */
async function writeOwnRules(change: OwnRuleChange): Promise<void> {
  const { firestore } = appServices().backend;
  const { path } = answeringRulesOf(change.companyId);
  const batch = writeBatch(firestore);
  for (const rule of change.put) batch.set(doc(firestore, path, rule.id), rule);
  for (const id of change.remove) batch.delete(doc(firestore, path, id));
  await batch.commit().catch((error) => Promise.reject(refusalFor(error)));
}

const answeringRules: Sender<OwnRuleChange> = {
  send: writeOwnRules,
  changes({ companyId, put, remove }) {
    const rules = answeringRulesOf(companyId);
    return [
      ...put.flatMap((rule) => [createRow(rules, rule), patchRow(rules, rule.id, rule)]),
      ...remove.map((id) => removeRow(rules, id)),
    ];
  },
};

export const myPhoneSenders = { answeringRules };

export const myPhoneOperationChanges: OperationChanges = {
  setCallHandling(switches, { account }) {
    const { companyId, extensionId } = account.user;
    return extensionId ? [patchRow(extensionsOf(companyId), extensionId, switches)] : [];
  },
};
