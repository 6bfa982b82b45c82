// ─── Functions test: stored data is brought to the current format ────────────

import '../support/environment';

import { randomUUID } from 'node:crypto';

import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { FieldValue } from 'firebase-admin/firestore';

import { queuesOf } from '#domain/model/callHandling';
import { COMPANIES, type Company } from '#domain/model/company';
import { extensionsOf } from '#domain/model/extension';
import { lastContactsOf } from '#domain/model/history';
import { USERS } from '#domain/model/user';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { peopleByName } from '#domain/queries/admin';
import { extensionsByName } from '#domain/queries/directory';
import { CURRENT_FORMAT, FORMATS, sortedAsStored } from '#domain/storedFormat';
import { makeChange } from '#functions/src/admin/changeLog';
import {
  migrateCompany,
  migrateEveryCompany,
  MIGRATIONS,
  PROGRESS_ID,
} from '#functions/src/migrations/migrate';
import { updateEach } from '#functions/src/migrations/rows';
import { STEPS } from '#functions/src/migrations/steps';
import { queueRow } from '../support/callHandlingRows';
import { addCompany, addEmployee } from '../support/company';
import { putCallLogs } from '../support/history';
import { database, findRow, findRows, refTo } from '../support/server';
import { appAccountOf } from '../support/switchEvents';

const addOldCompany = () => addCompany({ formatVersion: FORMATS.firstRelease });

async function addOldEmployee(company: Company, number: string, displayName: string) {
  const employee = await addEmployee(company, number, { displayName });
  const withoutKey = { sortKey: FieldValue.delete() };
  await refTo(USERS, employee.id).update(withoutKey);
  await refTo(extensionsOf(company.id), employee.extensionId).update(withoutKey);
  return employee;
}

const log = ({ id: companyId }: Company, summary: string) =>
  makeChange({ id: null, companyId, displayName: 'Jo' }, 'company', async () => ({ summary }));

/** Both lists of people, read as the app reads them. */
async function namesListed({ id }: Company) {
  const company = (await findRow(COMPANIES, id))!;
  const people = await findRows(sortedAsStored(company, peopleByName(id), 'displayName'), 9);
  const directory = await findRows(sortedAsStored(company, extensionsByName(id), 'name'), 9);
  const names = directory.map(({ name }) => name);
  expect(people.map(({ displayName }) => displayName)).toEqual(names);
  return names;
}

afterEach(() => jest.restoreAllMocks());

test('each format has a number of its own', () => {
  expect(Object.values(FORMATS)).toEqual(Array.from({ length: CURRENT_FORMAT }, (_, i) => i + 1));
});

test('the schedule migrates at once, and again for what old functions stored meanwhile', async () => {
  const company = await addOldCompany();
  await addOldEmployee(company, '101', 'Zoe Adams');
  await addOldEmployee(company, '102', 'Émile Roux');
  expect(await namesListed(company)).toEqual(['Zoe Adams', 'Émile Roux']);

  await refTo(MIGRATIONS, PROGRESS_ID).delete();
  const deployment = Date.now();
  await migrateEveryCompany(deployment);
  expect(await namesListed(company)).toEqual(['Émile Roux', 'Zoe Adams']);
  expect(await findRow(COMPANIES, company.id)).toMatchObject({ formatVersion: CURRENT_FORMAT });

  await addOldEmployee(company, '103', 'de Vries');
  await migrateEveryCompany(deployment + millisecondsInHour);
  expect(await namesListed(company)).toEqual(['de Vries', 'Émile Roux', 'Zoe Adams']);
  expect(await findRow(MIGRATIONS, PROGRESS_ID)).toMatchObject({ finished: CURRENT_FORMAT });
});

test('a shared row that cannot be migrated holds up no company, and is tried again', async () => {
  const company = await addOldCompany();
  const unreadable = await database.collection('rateWindows').add({});
  await refTo(MIGRATIONS, PROGRESS_ID).delete();
  const deployment = Date.now();

  await migrateEveryCompany(deployment).finally(() => unreadable.delete());
  expect(await findRow(COMPANIES, company.id)).toMatchObject({ formatVersion: CURRENT_FORMAT });
  expect(await findRow(MIGRATIONS, PROGRESS_ID)).toMatchObject({ dueAt: deployment });
});

test('a last pass that is cut short goes on after its last long step', async () => {
  const company = await addCompany();
  const run = { at: Date.now(), pass: 'last' } as const;
  const longStep = jest.spyOn(STEPS, 'sortKeys').mockImplementation(async () => {
    const later = performance.now() + 8 * millisecondsInMinute;
    jest.spyOn(performance, 'now').mockReturnValue(later);
  });
  const cutStep = jest.spyOn(STEPS, 'partyKeys').mockRejectedValueOnce(new Error('Timed out'));

  await expect(migrateCompany(company, FORMATS.firstRelease, run)).rejects.toThrow('Timed out');
  await migrateCompany(company, FORMATS.firstRelease, run);
  expect([longStep.mock.calls.length, cutStep.mock.calls.length]).toEqual([1, 2]);
  expect(await findRow(COMPANIES, company.id)).toMatchObject({ migratedAt: run.at });
});

test('a step reaches every page of a long collection', async () => {
  const from = { path: `companies/${randomUUID()}/rows` } as {
    path: string;
    row?: { done: boolean };
  };
  const batch = database.batch();
  for (let id = 0; id < 201; id++) batch.set(refTo(from, String(id)), { done: false });
  await batch.commit();

  await updateEach({ from }, () => ({ done: true }));
  expect(await findRows({ from, where: [['done', '==', true]] }, 300)).toHaveLength(201);
});

test.each([
  ['that was made with its queue catches up with it', null, true, ['new']],
  [
    'whose listeners were chosen keeps them',
    'Changed the voicemail box “Sales”: who listens',
    true,
    ['old'],
  ],
  ['that an admin made is left alone', 'Added the voicemail box “Sales”', false, ['old']],
])('a box %s', async (_, logged, isLinked, listeners) => {
  const company = await addOldCompany();
  const companyId = company.id;
  const queue = queueRow(companyId, { overflowBoxId: 'box', memberExtensionIds: ['new'] });
  await refTo(queuesOf(companyId), queue.id).set(queue);
  await refTo(voicemailBoxesOf(companyId), 'box').set({
    id: 'box',
    companyId,
    name: 'Sales',
    kind: 'shared',
    memberExtensionIds: ['old'],
    greetingId: null,
  });
  if (logged) await log(company, logged);

  await migrateCompany(company);
  const box = (await findRow(voicemailBoxesOf(companyId), 'box'))!;
  expect([box.queueId === queue.id, box.memberExtensionIds]).toEqual([isLinked, listeners]);
});

test('a leaver leaves the directory, once, and a named spare stays', async () => {
  const company = await addOldCompany();
  for (const [number, name] of [
    ['101', 'Tom (Sales)'],
    ['102', 'Warehouse'],
  ]) {
    const { extensionId } = await addOldEmployee(company, number, name);
    await refTo(extensionsOf(company.id), extensionId).update({ userId: null });
  }
  await log(company, 'Removed Tom (Sales) (tom@alder.example)');

  await migrateCompany(company);
  await migrateCompany(company);
  expect(await findRows(extensionsByName(company.id), 9)).toMatchObject([
    { name: 'Spare (was Tom (Sales))', unlisted: true, keypadKeys: [] },
    { name: 'Warehouse', keypadKeys: expect.arrayContaining(['927']) },
  ]);
});

test('presence is worked out from the apps that people already have', async () => {
  const company = await addOldCompany();
  const people = [await addEmployee(company, '101'), await addEmployee(company, '102')];
  await appAccountOf(people[0]);
  const extensions = extensionsOf(company.id);
  const ids = people.map(({ extensionId }) => extensionId);
  for (const id of ids) await refTo(extensions, id).update({ hasApp: FieldValue.delete() });

  await migrateCompany(company);
  const migrated = await Promise.all(ids.map((id) => findRow(extensions, id)));
  expect(migrated).toMatchObject([{ hasApp: true }, { hasApp: false }]);
});

test('the last contact with a number is its latest stored call in which somebody talked', async () => {
  const company = await addOldCompany();
  const zoe = await addOldEmployee(company, '101', 'Zoe Adams');
  const emile = await addOldEmployee(company, '102', 'Émile Roux');
  const remoteE164 = '+447700900123';
  await putCallLogs(zoe, [
    { remoteE164, startedAt: 10 },
    { remoteE164, startedAt: 30 },
    { remoteE164: '102', startedAt: 50 },
  ]);
  await putCallLogs(emile, [
    { remoteE164, startedAt: 20 },
    { remoteE164, startedAt: 40, durationSec: 0 },
  ]);

  await migrateCompany(company);
  expect(await findRows({ from: lastContactsOf(company.id) }, 9)).toMatchObject([
    { number: remoteE164, by: { name: 'Zoe Adams' }, at: 30 },
  ]);
});
