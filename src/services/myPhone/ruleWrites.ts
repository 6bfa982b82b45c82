// ─── Service: writing the user's own answering rules ─────────────────────────

import {
  arrayRemove,
  arrayUnion,
  doc,
  getDocFromServer,
  updateDoc,
  writeBatch,
  type Firestore,
} from 'firebase/firestore';

import type { RuleChange } from '#domain/api/myPhone';
import {
  answeringRuleListsOf,
  answeringRulesOf,
  MAX_RULES_PER_EXTENSION,
  TOO_MANY_RULES,
} from '#domain/model/answeringRule';
import { Refusal } from '#domain/refusal';
import { patchesToWrite } from '#domain/ruleEditing';

export type OwnRuleChange = RuleChange & { companyId: string };

async function withNoRule(
  firestore: Firestore,
  companyId: string,
  ids: string[],
): Promise<string[]> {
  const { path } = answeringRulesOf(companyId);
  const found = await Promise.all(ids.map((id) => getDocFromServer(doc(firestore, path, id))));
  return found.filter((rule) => !rule.exists()).map(({ id }) => id);
}

/** Gives the ids that the change adds to the extension's list, once there is room for them. */
async function makeRoom(firestore: Firestore, change: OwnRuleChange): Promise<string[]> {
  const { companyId, extensionId, put } = change;
  const putIds = put.map(({ id }) => id);
  const newIds = await withNoRule(firestore, companyId, putIds);
  if (newIds.length === 0) return [];

  const list = doc(firestore, answeringRuleListsOf(companyId).path, extensionId);
  const listedIds: string[] = (await getDocFromServer(list)).get('ruleIds') ?? [];
  const excess = listedIds.length + newIds.length - MAX_RULES_PER_EXTENSION;
  if (excess <= 0) return newIds;

  const deletedIds = await withNoRule(firestore, companyId, listedIds);
  if (deletedIds.length < excess) throw new Refusal('resource-exhausted', TOO_MANY_RULES);
  for (const id of deletedIds.slice(0, excess)) await updateDoc(list, { ruleIds: arrayRemove(id) });
  return newIds;
}

/** One batch, so that no call meets a half-reordered list. */
export async function writeRules(firestore: Firestore, change: OwnRuleChange): Promise<void> {
  const { companyId, extensionId, put, patch = [], remove } = change;
  const patchedIds = patch.map(({ id }) => id);
  const deletedIds = await withNoRule(firestore, companyId, patchedIds);
  const patches = patchesToWrite(patch, (id) => !deletedIds.includes(id));
  const newIds = await makeRoom(firestore, change);

  const { path } = answeringRulesOf(companyId);
  const batch = writeBatch(firestore);
  for (const rule of put) batch.set(doc(firestore, path, rule.id), rule);
  for (const fields of patches) batch.update(doc(firestore, path, fields.id), fields);
  for (const id of remove) batch.delete(doc(firestore, path, id));
  if (newIds.length > 0) {
    const list = doc(firestore, answeringRuleListsOf(companyId).path, extensionId);
    batch.set(list, { ruleIds: arrayUnion(...newIds) }, { merge: true });
  }
  await batch.commit();
}
