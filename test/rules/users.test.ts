// ─── Rules test: User ────────────────────────────────────────────────────────

import { doc, getDoc, setDoc, where } from 'firebase/firestore';

import { ssoProviderId } from '#domain/model/company';
import { addEmployee } from '../support/company';
import { castForFile, isAllowed } from '../support/rules';
import { database } from '../support/server';

const { cast, whoCanGet, whoCanList, whoCanUpdate, whoCanDelete } = castForFile();

const ownerPath = () => `users/${cast.owner.id}`;

test('the owner and their admin read it, and a colleague does not', async () => {
  expect(await whoCanGet(ownerPath())).toEqual(['owner', 'admin']);
});

test('only an admin lists the company', async () => {
  const ofCompany = where('companyId', '==', cast.company.id);
  expect(await whoCanList('users', ofCompany)).toEqual(['admin']);
});

test.each([{ displayName: 'New Name' }, { 'preferences.callMode': 'carrier' }])(
  'only the owner writes %j',
  async (fields) => expect(await whoCanUpdate(ownerPath(), fields)).toEqual(['owner']),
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
])('nobody writes %j', async (fields) =>
  expect(await whoCanUpdate(ownerPath(), fields)).toEqual([]),
);

test('nobody deletes a user, and a stranger cannot create their own', async () => {
  expect(await whoCanDelete(ownerPath())).toEqual([]);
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
