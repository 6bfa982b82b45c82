// ─── Rules test: call records ────────────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { where } from 'firebase/firestore';

import type { Filter } from '#domain/collection';
import { queuesOf } from '#domain/model/callHandling';
import { callRecordsOf, type CallRecord } from '#domain/model/callRecord';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { castForFile } from '../support/rules';
import { database } from '../support/server';

const { cast, whoCanGet, whoCanList, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();

const whoCanRun = (...filters: Filter<CallRecord>[]) =>
  whoCanList(callRecordsOf(cast.company.id).path, ...filters.map((filter) => where(...filter)));

async function addRecord(fields: Partial<CallRecord>) {
  const path = `${callRecordsOf(cast.company.id).path}/${randomUUID()}`;
  await database.doc(path).set({ participantIds: [], queueId: null, boxId: null, ...fields });
  return path;
}

test('admins read every record, and others those of calls that they had a part in', async () => {
  const { owner } = cast;
  const own = await addRecord({ participantIds: [owner.extensionId] });

  expect(await whoCanGet(own)).toEqual(['owner', 'admin']);
  expect(await whoCanGet(await addRecord({}))).toEqual(['admin']);
  expect(await whoCanRun(['participantIds', 'array-contains', owner.extensionId])).toEqual([
    'owner',
    'admin',
  ]);
  expect(await whoCanRun()).toEqual(['admin']);
});

test.each([
  ['queueId', queuesOf],
  ['boxId', voicemailBoxesOf],
])('members read the records with their %s, until they leave', async (field, linesOf) => {
  const { company, colleague } = cast;
  const line = database.doc(`${linesOf(company.id).path}/sales`);
  const record = await addRecord({ [field]: line.id });

  await line.set({ memberExtensionIds: [colleague.extensionId] });
  expect(await whoCanGet(record)).toEqual(['colleague', 'admin']);
  expect(await whoCanRun([field, '==', line.id])).toEqual(['colleague', 'admin']);

  await line.set({ memberExtensionIds: [] });
  expect(await whoCanGet(record)).toEqual(['admin']);
});

test('no client makes, changes or removes a record', async () => {
  const fields = { participantIds: [cast.owner.extensionId] };
  const record = await addRecord(fields);

  expect(await whoCanSet(`${record}-new`, fields)).toEqual([]);
  expect(await whoCanUpdate(record, { outcome: 'answered' })).toEqual([]);
  expect(await whoCanDelete(record)).toEqual([]);
});
