// ─── Rules test: User ────────────────────────────────────────────────────────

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
} from 'firebase/firestore';

import { ssoProviderId } from '../../domain/model/company';
import { addEmployee } from '../support/company';
import { assembleCast, isAllowed, type Cast } from '../support/rules';
import { database } from '../support/server';

let cast: Cast;
beforeAll(async () => {
  cast = await assembleCast();
});
afterAll(() => cast.close());

const whoCanUpdate = (fields: object) =>
  cast.whoCan((client) => updateDoc(doc(client, 'users', cast.owner.id), fields));

test('the owner and their admin read it, and a colleague does not', async () => {
  const readers = await cast.whoCan((client) => getDoc(doc(client, 'users', cast.owner.id)));
  expect(readers).toEqual(['owner', 'admin']);
});

test('only an admin lists the company', async () => {
  const ofCompany = where('companyId', '==', cast.company.id);
  const readers = await cast.whoCan((client) =>
    getDocs(query(collection(client, 'users'), ofCompany)),
  );
  expect(readers).toEqual(['admin']);
});

test.each([{ displayName: 'New Name' }, { 'preferences.callMode': 'carrier' }])(
  'only the owner writes %j',
  async (fields) => expect(await whoCanUpdate(fields)).toEqual(['owner']),
);

test.each([
  { role: 'admin' },
  { companyId: 'another' },
  { extensionId: 'another' },
  { mobileNumber: '+447700900001' },
  { email: 'other@alder.example' },
  { displayName: '' },
  { 'preferences.callMode': 'pigeon' },
  { 'preferences.isAdmin': true },
])('nobody writes %j', async (fields) => expect(await whoCanUpdate(fields)).toEqual([]));

test('nobody deletes a user, and a stranger cannot create their own', async () => {
  expect(await cast.whoCan((client) => deleteDoc(doc(client, 'users', cast.owner.id)))).toEqual([]);
  const own = doc(cast.clientOf('stranger'), 'users/stranger');
  expect((await getDoc(own)).exists()).toBe(false);
  expect(await isAllowed(setDoc(own, { companyId: cast.company.id, role: 'admin' }))).toBe(false);
});

test("only the company's own SSO provider counts", async () => {
  const readAs = (provider: string) =>
    isAllowed(getDoc(doc(cast.clientOf(cast.owner.id, provider), 'companies', cast.company.id)));
  expect(await readAs(ssoProviderId(cast.company.id))).toBe(true);
  expect(await readAs(ssoProviderId(cast.outsider.companyId))).toBe(false);
  expect(await readAs('google.com')).toBe(false);
});

test('a removal holds at once', async () => {
  const leaver = await addEmployee(cast.company, '104');
  const read = () => isAllowed(getDoc(doc(cast.clientOf(leaver.id), 'companies', cast.company.id)));
  expect(await read()).toBe(true);
  await database.doc(`users/${leaver.id}`).delete();
  expect(await read()).toBe(false);
});
