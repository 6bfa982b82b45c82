// ─── Rules test: notes, last contacts and a timeline’s queries ───────────────

import { randomUUID } from 'node:crypto';

import { serverTimestamp, where } from 'firebase/firestore';

import type { Query } from '#domain/collection';
import { searchedCalls, searchedVoicemails } from '#domain/history/searchedLists';
import { historyQueries } from '#domain/history/sources';
import { queuesOf } from '#domain/model/callHandling';
import { lastContactsOf, MAX_NOTE_LENGTH, notesOf } from '#domain/model/history';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { lastContactsWith, recordsWith } from '#domain/queries/history';
import { recordContact } from '#functions/src/history/lastContacts';
import { putRows } from '../support/bulkRows';
import { castForFile } from '../support/rules';
import { database, findRow } from '../support/server';

const { cast, whoCanGet, whoCanList, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();

const COMPANY = ['owner', 'colleague', 'admin'];
const NUMBER = '+447700900123';

const manyOf = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, place) => `${prefix}${place}`);

const whoCanRun = ({ from, where: filters = [] }: Query<never>) =>
  whoCanList(from.path, ...filters.map((filter) => where(...filter)));

function someNote(changes: object = {}) {
  const id = randomUUID();
  const path = `${notesOf(cast.company.id).path}/${id}`;
  const fields = {
    id,
    number: NUMBER,
    authorId: cast.owner.id,
    authorName: cast.owner.displayName,
    text: 'Send the quote.\nBy Friday.',
    writtenAt: new Date(Date.now() - 60_000),
    edited: false,
    ...changes,
  };
  const stored = database.doc(path);
  return { path, fields, store: () => stored.set(fields), remove: () => stored.delete() };
}

test.each([
  ['written offline', {}, ['owner']],
  ['dated by the server', { writtenAt: serverTimestamp() }, ['owner']],
  ['dated ahead', { writtenAt: new Date(Date.now() + 3_600_000) }, []],
  ['under another name', { authorName: 'The boss' }, []],
  ['about no number', { number: '101' }, []],
  ['with no text', { text: '' }, []],
  ['that is too long', { text: 'x'.repeat(MAX_NOTE_LENGTH + 1) }, []],
  ['with a field of its own', { pinned: true }, []],
])('who can add a note %s', async (_, changes, expected) => {
  const { path, fields, remove } = someNote(changes);
  expect(await whoCanSet(path, fields, remove)).toEqual(expected);
});

test('the company reads a note, and only its author rewords or deletes it', async () => {
  const { path, store } = someNote();
  const edit = { text: 'By Monday.', edited: true };
  await store();

  expect(await whoCanGet(path)).toEqual(COMPANY);
  expect(await whoCanUpdate(path, { text: 'Unmarked' })).toEqual([]);
  expect(await whoCanUpdate(path, edit)).toEqual(['owner']);
  expect(await whoCanUpdate(path, { ...edit, authorId: cast.colleague.id })).toEqual([]);
  expect(await whoCanUpdate(path, { ...edit, number: '+447700900124' })).toEqual([]);
  expect(await whoCanDelete(path, store)).toEqual(['owner']);
});

test('a last contact is the latest, is read only by its number, and no client writes it', async () => {
  const { company } = cast;
  const contacts = lastContactsOf(company.id);
  const latest = { number: NUMBER, by: { id: 'a', name: 'Robin' }, at: 20 };
  await recordContact(company.id, latest);
  await recordContact(company.id, { number: NUMBER, by: { id: 'b', name: 'Sam' }, at: 10 });
  expect(await findRow(contacts, NUMBER)).toMatchObject(latest);

  expect(await whoCanRun(lastContactsWith(company.id, manyOf(NUMBER, 10)))).toEqual(COMPANY);
  expect(await whoCanList(contacts.path)).toEqual([]);
  expect(await whoCanList(contacts.path, where('number', '>', '+100000'))).toEqual([]);
  expect(await whoCanUpdate(`${contacts.path}/${NUMBER}`, { at: 30 })).toEqual([]);
});

describe('somebody on ten queues and boxes', () => {
  const lineIds = manyOf('line', 10);

  beforeAll(async () => {
    const lines = lineIds.map((id) => ({ id, memberExtensionIds: [cast.owner.extensionId] }));
    await putRows(queuesOf(cast.company.id), lines);
    await putRows(voicemailBoxesOf(cast.company.id), lines);
  });

  test.each([1, 3, 10])(
    'can open the timeline of %i numbers, and others only their part',
    async (count) => {
      const { companyId, extensionId } = cast.owner;
      const numbers = manyOf(NUMBER, count);
      const lines = { queueIds: lineIds, boxIds: lineIds, sharedBoxIds: lineIds };
      const queries = historyQueries({ companyId, extensionId, isAdmin: false, ...lines }, numbers);

      expect(await whoCanRun(queries.note[0])).toEqual(COMPANY);
      for (const query of [queries.call[0], queries.fax[0], queries.voicemail[0]]) {
        expect(await whoCanRun(query)).toEqual(['owner']);
      }
      for (const query of queries.record)
        expect(await whoCanRun(query)).toEqual(['owner', 'admin']);
      expect(await whoCanRun(recordsWith(companyId, numbers))).toEqual(['admin']);
    },
  );

  test('can search for thirty numbers at once', async () => {
    for (const list of [searchedCalls(cast.owner), searchedVoicemails(cast.company.id, lineIds)]) {
      expect(await whoCanRun(list.withNumbers(manyOf(NUMBER, 30))[0])).toEqual(['owner']);
      expect(await whoCanRun(list.withKey('0123')[0])).toEqual(['owner']);
    }
  });
});
