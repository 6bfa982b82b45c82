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

test.each([{ displayName: 'Zoë 😀 O’Neill' }, { 'preferences.callMode': 'carrier' }])(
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
  { displayName: 'Robin\0' },
  { displayName: 'Robin\nHale' },
  { displayName: 'Robin\u2028Hale' },
  { 'preferences.callMode': 'pigeon' },
  { 'preferences.isAdmin': true },
])('nobody writes %j', async (fields) =>
  expect(await whoCanUpdate(ownerPath(), fields)).toEqual([]),
);

test('the lists hold 500 blocked numbers, and nothing bulky', async () => {
  const whoCanStore = (list: string, items: unknown[]) =>
    whoCanUpdate(ownerPath(), { [`preferences.${list}`]: items });
  const bulk = '1'.repeat(50_000);
  expect(await whoCanStore('blockedNumbers', Array(500).fill('+123456789012345'))).toEqual([
    'owner',
  ]);
  expect(await whoCanStore('blockedNumbers', [bulk])).toEqual([]);
  expect(await whoCanStore('blockedNumbers', [{ bulk }])).toEqual([]);
  expect(await whoCanStore('mutedNotifications', Array(1000).fill('fax'))).toEqual([]);
});

test('a name that was stored with a line break does not lock its owner’s preferences', async () => {
  await database.doc(ownerPath()).update({ displayName: 'Robin\nHale' });
  expect(await whoCanUpdate(ownerPath(), { 'preferences.callMode': 'voip' })).toEqual(['owner']);
});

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
  for (const platform of ['ios', 'android']) {
    expect(await readAs(`oidc.${platform}-${cast.company.id}`)).toBe(true);
    expect(await readAs(`oidc.${platform}-${cast.outsider.companyId}`)).toBe(false);
  }
  expect(await readAs('google.com')).toBe(false);
});

test('a removal holds at once', async () => {
  const leaver = await addEmployee(cast.company, '104');
  const read = () => isAllowed(getDoc(doc(cast.clientOf(leaver.id), 'companies', cast.company.id)));
  expect(await read()).toBe(true);
  await database.doc(`users/${leaver.id}`).delete();
  expect(await read()).toBe(false);
});
