// ─── Rules test: status, quiet hours, and rules edited on two devices ────────

import { deleteField } from 'firebase/firestore';

import type { RulePatch } from '#domain/api/myPhone';
import { answeringRulesOf } from '#domain/model/answeringRule';
import { extensionsOf } from '#domain/model/extension';
import { editsOf, movesOf, reprioritised } from '#domain/ruleEditing';
import { writeRules } from '#src/services/myPhone/ruleWrites';
import { OFFICE_HOURS, ruleFor } from '../support/callHandlingRows';
import { castForFile } from '../support/rules';
import { findRow, refTo } from '../support/server';

const { cast, whoCanUpdate } = castForFile();

const rules = () => answeringRulesOf(cast.company.id);

async function storeRule(priority: number) {
  const rule = ruleFor(cast.owner.extensionId, { priority });
  await refTo(rules(), rule.id).set(rule);
  return rule;
}

function save(patch: RulePatch[]) {
  const { companyId, extensionId } = cast.owner;
  return writeRules(cast.clients.owner, { companyId, extensionId, put: [], patch, remove: [] });
}

test('no client writes a status or presence', async () => {
  const path = `${extensionsOf(cast.company.id).path}/${cast.owner.extensionId}`;
  const away = { until: Date.now(), coverId: cast.colleague.extensionId, greetingId: null };
  expect(await whoCanUpdate(path, { away })).toEqual([]);
  expect(await whoCanUpdate(path, { ringingCallIds: ['call'] })).toEqual([]);
});

test('only their owner writes quiet hours, and only whole', async () => {
  const hours = { on: true, except: OFFICE_HOURS, timeZone: 'Europe/London' };
  const whoCanStore = (changes: object) =>
    whoCanUpdate(`users/${cast.owner.id}`, { 'preferences.quietHours': { ...hours, ...changes } });
  expect(await whoCanStore({})).toEqual(['owner']);
  for (const bad of [{ except: null }, { timeZone: 'x'.repeat(65) }, { extra: true }]) {
    expect(await whoCanStore(bad)).toEqual([]);
  }
});

test('nobody removes a preference or a part of a rule', async () => {
  const { id } = await storeRule(1);
  const blocked = { 'preferences.blockedNumbers': deleteField() };
  expect(await whoCanUpdate(`users/${cast.owner.id}`, blocked)).toEqual([]);
  expect(await whoCanUpdate(`${rules().path}/${id}`, { targetId: deleteField() })).toEqual([]);
});

test('two devices that opened the same rule each keep their own edit', async () => {
  const opened = await storeRule(1);
  await save([editsOf(opened, { ...opened, action: 'voicemail' })]);
  await save([{ id: opened.id, switchedOff: true }]);
  await save([{ id: opened.id, priority: 2 }, editsOf(opened, { ...opened, name: 'Lunch' })]);
  expect(await findRow(rules(), opened.id)).toEqual({
    ...opened,
    name: 'Lunch',
    action: 'voicemail',
    priority: 2,
    switchedOff: true,
  });
});

test('a late reordering undoes no edit and restores no rule, and a late edit says so', async () => {
  const [first, second] = [await storeRule(1), await storeRule(2)];
  await refTo(rules(), first.id).delete();
  await refTo(rules(), second.id).update({ name: 'Renamed' });

  await save(movesOf([first, second], reprioritised([first, second], 1, 0)));
  expect(await findRow(rules(), first.id)).toBeUndefined();
  expect(await findRow(rules(), second.id)).toMatchObject({ name: 'Renamed', priority: 1 });
  await expect(save([editsOf(first, { ...first, name: 'Late' })])).rejects.toThrow('deleted');
});
