// ─── Functions test: what release 0.1.1 stored is kept, and still works ──────

import '../support/environment';

import { isDeepStrictEqual } from 'node:util';

import { doc, setDoc } from 'firebase/firestore';

import { settingsOfQueue } from '#domain/model/callHandling';
import { latestChanges } from '#domain/queries/admin';
import { performAs } from '../support/api';
import { stepsOf } from '../support/callRecords';
import { downloadAs } from '../support/media';
import { checkPin } from '../support/pins';
import { castForFile, isAllowed } from '../support/rules';
import { database, findRows } from '../support/server';
import {
  AL,
  DOCUMENTS,
  FILES,
  JO,
  stored,
  storedPath,
  upgradeStoredRelease,
} from '../support/storedRelease';

/** Finished work, which is dropped. */
const SPENT = /^(faxCalls|pushDeliveries)\//;

const plain = (value: unknown) => JSON.parse(JSON.stringify({ value }));

const { cast } = castForFile();

beforeAll(upgradeStoredRelease);

test('the upgrade changes no stored value but those that are worked out from others', async () => {
  const changed = new Set<string>();
  const paths = Object.keys(DOCUMENTS).filter((path) => !SPENT.test(path));
  const documents = await database.getAll(...paths.map((path) => database.doc(path)));
  for (const document of documents) {
    for (const [name, value] of Object.entries(DOCUMENTS[document.ref.path])) {
      if (!isDeepStrictEqual(plain(document.get(name)), plain(value)))
        changed.add(`${document.ref.parent.id}.${name}`);
    }
  }
  expect([...changed].sort()).toEqual([
    'extensions.keypadKeys',
    // A leaver's, which now says so.
    'extensions.name',
    'extensions.searchKeys',
    // These now come from the conversation.
    ...['activeAt', 'countedAt', 'joinedAt', 'kind', 'preview', 'title', 'unreadCount'].map(
      (name) => `inbox.${name}`,
    ),
    'users.searchKeys',
  ]);
});

test('every file that a document names is fetched as it was stored', async () => {
  const named = FILES.filter(({ key }) => JSON.stringify(DOCUMENTS).includes(key));
  expect(named).toHaveLength(10);
  for (const { key, bytes } of named) {
    const fetched = await downloadAs(JO, key).catch(() => downloadAs(AL, key));
    expect(fetched.equals(bytes)).toBe(true);
  }
});

test.each([
  ['2040-06-04', '10:00', '1', /Sales queue.*voicemail/],
  ['2040-06-04', '10:00', '2', /Repairs queue.*forwarded/],
  ['2040-06-04', '10:00', '3', /Jo Müller \(101\) → rule “Office hours” → rang the app/],
  ['2040-06-04', '10:00', '102', /Álvaro Núñez \(102\) → Do Not Disturb/],
  ['2040-06-04', '17:00', '1', /outside opening hours.*Enquiries/],
  ['2040-12-25', '10:00', '1', /holiday.*Enquiries/],
])('a caller on %s at %s who keys %s is sent the same way', async (date, time, key, path) => {
  const trial = { to: stored('receptionists').numberId, from: null, date, time, keys: [key] };
  expect(stepsOf(await performAs(JO, 'tryCall', trial)).join(' → ')).toMatch(path);
});

test('the PIN, the SIP account, the meeting’s ID and company sign-in still work', async () => {
  const box = stored('voicemailBoxes', { name: JO.displayName });
  expect(await checkPin(JO.companyId, box.id, '482913')).toBe('correct');

  const { id, password, deviceId } = stored('sipAccounts', { userId: JO.id });
  expect(await performAs(JO, 'openLine', { deviceId })).toMatchObject({ account: id, password });

  const meeting = stored('meetings');
  expect(await performAs(JO, 'findMeeting', { reference: meeting.audioBridgeCode })).toEqual({
    meetingId: meeting.id,
  });
  expect(await performAs(null, 'findSsoProvider', { email: JO.email })).toMatchObject({
    providerId: `oidc.company-${JO.companyId}`,
  });
});

test('an admin can save the set-up again as it is, which changes nothing', async () => {
  const latestChange = () => findRows(latestChanges(JO.companyId), 1);
  const current = async (collection: string, values?: object) =>
    (await database.doc(storedPath(collection, values)).get()).data();
  const before = await latestChange();

  const company = await current('companies');
  await performAs(JO, 'saveCompanyDetails', company);
  await performAs(JO, 'saveDestinationPolicy', company.destinationPolicy);
  await performAs(JO, 'saveNumber', await current('phoneNumbers'));
  await performAs(JO, 'saveReceptionist', await current('receptionists'));
  for (const name of ['Sales', 'Repairs']) {
    await performAs(JO, 'saveQueue', settingsOfQueue(await current('queues', { name })));
  }
  expect(await latestChange()).toEqual(before);
});

test.each([
  ['users', { id: JO.id }],
  ['pushRegistrations', { userId: JO.id }],
  ['answeringRules', { extensionId: JO.extensionId }],
])('the rules let the owner write a row of %s back', async (collection, values) => {
  // Less what the server has since rewritten.
  const { searchKeys, ...row } = stored(collection, values);
  const path = storedPath(collection, values);
  expect(await isAllowed(setDoc(doc(cast.clientOf(JO.id), path), row, { merge: true }))).toBe(true);
});
