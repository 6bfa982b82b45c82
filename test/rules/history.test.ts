// ─── Rules test: notes, last contacts and a timeline’s queries ───────────────

import { randomUUID } from 'node:crypto';

import { collection, getDocs, query, serverTimestamp, where } from 'firebase/firestore';

import type { Query } from '#domain/collection';
import { searchedVoicemails } from '#domain/history/searchedLists';
import { historyQueries } from '#domain/history/sources';
import { queuesOf } from '#domain/model/callHandling';
import { lastContactsOf, MAX_NOTE_LENGTH, notesOf } from '#domain/model/history';
import { textLinesOf } from '#domain/model/text';
import { voicemailBoxesOf } from '#domain/model/voicemail';
import { lastContactsWith, recordsWith } from '#domain/queries/history';
import { recordContact } from '#functions/src/history/lastContacts';
import { putRows } from '../support/bulkRows';
import { castForFile, isAllowed } from '../support/rules';
import { database, findRow } from '../support/server';

const { cast, whoCanGet, whoCanList, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();

const COMPANY = ['owner', 'colleague', 'admin'];
const NUMBER = '+447700900123';

const manyOf = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, place) => `${prefix}${place}`);

const filtersOf = (asked: Query<never>) => (asked.where ?? []).map((filter) => where(...filter));

const whoCanRun = (asked: Query<never>) => whoCanList(asked.from.path, ...filtersOf(asked));

const canRun = (client: 'owner' | 'colleague', asked: Query<never>) =>
  isAllowed(getDocs(query(collection(cast.clients[client], asked.from.path), ...filtersOf(asked))));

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

  expect(await whoCanRun(lastContactsWith(company.id, manyOf(NUMBER, 2)))).toEqual(COMPANY);
  expect(await whoCanList(contacts.path)).toEqual([]);
  expect(await whoCanList(contacts.path, where('number', '>', '+100000'))).toEqual([]);
  expect(await whoCanUpdate(`${contacts.path}/${NUMBER}`, { at: 30 })).toEqual([]);
});

describe('somebody on nine queues, boxes and text lines', () => {
  const lineIds = manyOf('line', 9);

  beforeAll(async () => {
    const lines = lineIds.map((id) => ({ id, memberExtensionIds: [cast.owner.extensionId] }));
    for (const linesOf of [queuesOf, voicemailBoxesOf, textLinesOf]) {
      await putRows(linesOf(cast.company.id), lines);
    }
  });

  function queriesFor(numberCount: number) {
    const lines = {
      queueIds: lineIds,
      boxIds: lineIds,
      sharedBoxIds: lineIds,
      textLineIds: lineIds,
    };
    return historyQueries({ ...cast.owner, isAdmin: false, ...lines }, manyOf(NUMBER, numberCount));
  }

  test('can open a timeline, of which a colleague on none of them gets only the notes', async () => {
    const { note, ...others } = queriesFor(1);
    expect(await whoCanRun(note[0])).toEqual(COMPANY);
    for (const asked of Object.values(others).flat()) {
      expect([await canRun('owner', asked), await canRun('colleague', asked)]).toEqual([
        true,
        false,
      ]);
    }
    expect(await whoCanRun(recordsWith(cast.company.id, [NUMBER]))).toEqual(['admin']);
  });

  test('can run the largest queries of a timeline and of a search', async () => {
    const search = searchedVoicemails(cast.company.id, lineIds);
    const largest = [
      queriesFor(10).record,
      search.withNumbers(manyOf(NUMBER, 30)),
      search.withKey('0123'),
    ];
    for (const [asked] of largest) expect(await canRun('owner', asked)).toBe(true);
  });
});
