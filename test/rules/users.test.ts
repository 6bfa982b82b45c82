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
  { 'endedSignIns.except': [1000] },
  { loggedName: 'Somebody Else' },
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

test('only the owner lists their sign-ins, and no client hides one', async () => {
  const path = `${ownerPath()}/signIns`;
  await database.doc(`${path}/1`).set({ signedInAt: 1 });
  expect(await whoCanList(path)).toEqual(['owner']);
  expect(await whoCanUpdate(`${path}/1`, { signedInAt: 2 })).toEqual([]);
  expect(await whoCanDelete(`${path}/1`)).toEqual([]);
});

test.each([
  [{ signedInAt: 1999 }, true],
  [{ signedInAt: 2000 }, false],
  [{ signedInAt: 3000 }, true],
  [{ signedInAt: 4000, auth_time: 9 }, false],
  [{ signedInAt: 4001 }, true],
  [{ auth_time: 2 }, false],
  [{ auth_time: 3 }, true],
])('with 2000 to 4000 ended but for 3000, a token with %j reads: %s', async (claims, reads) => {
  const { id } = cast.colleague;
  await database
    .doc(`users/${id}`)
    .update({ endedSignIns: { from: 2000, until: 4000, except: [3000] } });
  const company = doc(cast.clientOf(id, 'password', claims), 'companies', cast.company.id);
  expect(await isAllowed(getDoc(company))).toBe(reads);
});
