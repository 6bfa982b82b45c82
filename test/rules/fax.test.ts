// ─── Rules test: faxes ───────────────────────────────────────────────────────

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

import { FAX_CALLS, faxesOf } from '../../domain/model/fax';
import { addFax } from '../support/fax/faxes';
import { assembleCast, type Cast } from '../support/rules';

let cast: Cast;
beforeAll(async () => {
  cast = await assembleCast();
});
afterAll(() => cast.close());

const faxes = (client: Firestore) => collection(client, faxesOf(cast.company.id).path);

test('only the holder of its extension reads a fax', async () => {
  const { id, extensionId } = await addFax(cast.owner);
  const ofOwner = where('extensionId', '==', extensionId);

  expect(await cast.whoCan((client) => getDoc(doc(faxes(client), id)))).toEqual(['owner']);
  expect(await cast.whoCan((client) => getDocs(query(faxes(client), ofOwner)))).toEqual(['owner']);
  expect(await cast.whoCan((client) => getDocs(faxes(client)))).toEqual([]);
  expect(await cast.whoCan((client) => getDocs(collection(client, FAX_CALLS.path)))).toEqual([]);
});

test('a member may wait for a fax that does not exist yet', async () => {
  const readers = await cast.whoCan((client) => getDoc(doc(faxes(client), 'still-uploading')));
  expect(readers).toEqual(['owner', 'colleague', 'admin']);
});

test('no client makes, changes or removes a fax', async () => {
  const fax = await addFax(cast.owner, { direction: 'out', status: 'failed' });
  const stored = (client: Firestore) => doc(faxes(client), fax.id);

  expect(await cast.whoCan((client) => setDoc(doc(faxes(client)), fax))).toEqual([]);
  expect(await cast.whoCan((client) => updateDoc(stored(client), { status: 'delivered' }))).toEqual(
    [],
  );
  expect(await cast.whoCan((client) => deleteDoc(stored(client)))).toEqual([]);
});
