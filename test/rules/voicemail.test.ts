// ─── Rules test: voicemail, box settings and push registrations ──────────────

import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore';

import { assembleCast, type Cast } from '../support/rules';
import { database } from '../support/server';
import { addSharedBox, boxOf, leaveMessage } from '../support/voicemail';

let cast: Cast;
let root: string;
beforeAll(async () => {
  cast = await assembleCast();
  root = `companies/${cast.company.id}`;
});
afterAll(() => cast.close());

const listing = (boxIds: string[]) => (client: Firestore) =>
  getDocs(query(collection(client, `${root}/voicemails`), where('boxId', 'in', boxIds)));

test.each([
  ['ROOT/voicemails/one', ['owner']],
  ['ROOT/voicemailSettings/BOX', ['owner']],
  ['ROOT/voicemailPins/BOX', []],
  ['ROOT/attachments/one', []],
  ['pushDeliveries/BOX', []],
])('%s is read by %j and written by no client', async (pattern, readers) => {
  const { owner, whoCan } = cast;
  const boxId = boxOf(owner).id;
  const path = pattern.replace('ROOT', root).replace('BOX', boxId);
  const fields = { boxId, userId: owner.id, ownerId: owner.id };

  expect(await whoCan((client) => setDoc(doc(client, path), fields))).toEqual([]);
  await database.doc(path).set(fields);
  expect(await whoCan((client) => getDoc(doc(client, path)))).toEqual(readers);
  expect(await whoCan((client) => updateDoc(doc(client, path), { read: true }))).toEqual([]);
  expect(await whoCan((client) => deleteDoc(doc(client, path)))).toEqual([]);
});

test('a list may span only boxes that its reader belongs to', async () => {
  const { owner, colleague, whoCan } = cast;
  const shared = await addSharedBox('Sales', [owner, colleague]);
  await leaveMessage(shared);

  expect(await whoCan(listing([shared.id]))).toEqual(['owner', 'colleague']);
  expect(await whoCan(listing([shared.id, boxOf(owner).id]))).toEqual(['owner']);
  expect(await whoCan((client) => getDocs(collection(client, `${root}/voicemails`)))).toEqual([]);
});

test('nine boxes fit in one query', async () => {
  const boxes = await Promise.all([...'123456789'].map((name) => addSharedBox(name, [cast.owner])));
  expect(await cast.whoCan(listing(boxes.map(({ id }) => id)))).toEqual(['owner']);
});

test('only its user writes, reads or removes a push registration', async () => {
  const { owner, colleague, whoCan } = cast;
  const path = `users/${owner.id}/pushRegistrations/phone`;
  const registration = {
    id: 'phone',
    userId: owner.id,
    platform: 'ios',
    token: 'abc',
    voipToken: null,
    refreshedAt: 1,
  };
  const whoCanWrite = (changes: object) =>
    whoCan((client) => setDoc(doc(client, path), { ...registration, ...changes }));

  expect(await whoCanWrite({})).toEqual(['owner']);
  for (const changes of [{ userId: colleague.id }, { id: 'other' }, { token: '' }, { extra: 1 }]) {
    expect(await whoCanWrite(changes)).toEqual([]);
  }
  expect(await whoCan((client) => getDoc(doc(client, path)))).toEqual(['owner']);
  expect(await whoCan((client) => deleteDoc(doc(client, path)))).toEqual(['owner']);
});
