// ─── Send queue: the user's answering rules and call handling ────────────────

import { answeringRulesOf } from '#domain/model/answeringRule';
import { extensionsOf } from '#domain/model/extension';
import { Refusal } from '#domain/refusal';
import { fieldsToStore } from '#domain/status';
import { appServices } from '../../config/appServices';
import { refusalFor } from '../data/firestoreFailure';
import { createRow, patchRow, removeRow } from '../data/rowChanges';
import type { OperationChanges } from '../sendQueue/operationChanges';
import type { Sender } from '../sendQueue/sender';
import { writeRules, type OwnRuleChange } from './ruleWrites';

async function writeOwnRules(change: OwnRuleChange): Promise<void> {
  await writeRules(appServices().backend.firestore, change).catch((error: unknown) => {
    throw error instanceof Refusal ? error : refusalFor(error);
  });
}

const answeringRules: Sender<OwnRuleChange> = {
  send: writeOwnRules,
  changes({ companyId, put, patch = [], remove }) {
    const rules = answeringRulesOf(companyId);
    return [
      ...put.flatMap((rule) => [createRow(rules, rule), patchRow(rules, rule.id, rule)]),
      ...patch.map((fields) => patchRow(rules, fields.id, fields)),
      ...remove.map((id) => removeRow(rules, id)),
    ];
  },
};

export const myPhoneSenders = { answeringRules };

export const myPhoneOperationChanges: OperationChanges = {
  setCallHandling(change, { account }) {
    const { companyId, extensionId } = account.user;
    return extensionId
      ? [patchRow(extensionsOf(companyId), extensionId, fieldsToStore(change))]
      : [];
  },
};
