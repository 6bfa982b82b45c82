// ─── Rules test: how many answering rules an owner may write ─────────────────

import { arrayRemove, arrayUnion, deleteDoc, doc, setDoc, updateDoc } from 'firebase/firestore';

import {
  answeringRuleListsOf,
  answeringRulesOf,
  MAX_RULES_PER_EXTENSION,
  TOO_MANY_RULES,
} from '#domain/model/answeringRule';
import { writeRules } from '#src/services/myPhone/ruleWrites';
import { ruleFor } from '../support/callHandlingRows';
import { addEmployee } from '../support/company';
import { castForFile, isAllowed } from '../support/rules';
import { findRow, refTo } from '../support/server';

const { cast, whoCanGet, whoCanSet } = castForFile();

async function addOwner(number: string) {
  const { id, companyId, extensionId } = await addEmployee(cast.company, number);
  const client = cast.clientOf(id);
  const ids = Array.from({ length: MAX_RULES_PER_EXTENSION }, (_, index) => `${number}-${index}`);
  const rule = (ruleId: string) => ruleFor(extensionId, { id: ruleId });
  return {
    client,
    ids,
    rule,
    list: doc(client, answeringRuleListsOf(companyId).path, extensionId),
    write: (put: string[], remove: string[] = []) =>
      writeRules(client, { companyId, extensionId, put: put.map(rule), remove }),
  };
}

const rules = () => answeringRulesOf(cast.company.id);

test('the app is refused a 21st rule in words, until the owner or an admin deletes one', async () => {
  const { ids, write } = await addOwner('201');
  await write(ids);
  await write(ids);
  await expect(write(['extra'])).rejects.toThrow(TOO_MANY_RULES);

  await write([], [ids[0]]);
  await refTo(rules(), ids[1]).delete();
  await write(['extra', 'another']);
  await expect(write(['third'])).rejects.toThrow(TOO_MANY_RULES);
});

test('no client gets past the limit', async () => {
  const { client, ids, rule, list, write } = await addOwner('202');
  await write(ids);
  for (const attempt of [
    () => setDoc(doc(client, rules().path, 'unlisted'), rule('unlisted')),
    () => updateDoc(list, { ruleIds: arrayUnion('unlisted') }),
    () => updateDoc(list, { ruleIds: arrayRemove(ids[0]) }),
    () => setDoc(list, { ruleIds: [] }),
    () => deleteDoc(list),
  ]) {
    expect(await isAllowed(attempt())).toBe(false);
  }
});

test('a rule stored before there were lists can be changed and deleted', async () => {
  const { rule, write } = await addOwner('203');
  await refTo(rules(), 'old').set({ ...rule('old'), name: 'Before' });
  await write(['old']);
  expect(await findRow(rules(), 'old')).toEqual(rule('old'));
  await write([], ['old']);
  expect(await findRow(rules(), 'old')).toBeUndefined();
});

test('a list is its owner’s alone', async () => {
  const path = `${answeringRuleListsOf(cast.company.id).path}/${cast.owner.extensionId}`;
  expect(await whoCanSet(path, { ruleIds: ['one'] })).toEqual(['owner']);
  expect(await whoCanGet(path)).toEqual(['owner']);
});
