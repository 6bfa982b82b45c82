// ─── Functions test: what was stored before 0.2.0 still opens ────────────────

import { messagesSharing } from '#domain/queries/chatContent';
import '../support/environment';

import { doc, setDoc } from 'firebase/firestore';

import { CONTENT } from '#dev/release-0.1.0/content';
import { SET_UP } from '#dev/release-0.1.0/setUp';
import { wellFormedMessage } from '#domain/chat/wellFormed';
import type { Identified, Query } from '#domain/collection';
import { faxPagesKey } from '#domain/fax/keys';
import { latestChanges, peopleWithSearchKey } from '#domain/queries/admin';
import { accountsOfExtension, missedCalls } from '#domain/queries/calls';
import {
  conversationsByActivity,
  membershipsOfUser,
  newestMessages,
  tasksOpenFirst,
} from '#domain/queries/chat';
import { extensionsWithSearchKey } from '#domain/queries/directory';
import { unreadFaxes } from '#domain/queries/fax';
import { callLogsWithKey, faxesWithKey, voicemailsWithKey } from '#domain/queries/history';
import { comingMeetings } from '#domain/queries/meetings';
import { registrationsOfUser } from '#domain/queries/push';
import { unreadInBoxes } from '#domain/queries/voicemail';
import { searchKeyOf } from '#domain/search';
import { migrateCompany } from '#functions/src/migrations/migrate';
import { performAs } from '../support/api';
import { stepsOf } from '../support/callRecords';
import { inboxEntry } from '../support/chat';
import { checkPin } from '../support/pins';
import { castForFile, isAllowed } from '../support/rules';
import { auth, database, findRows } from '../support/server';

const JO = { email: 'jo@old.test', password: 'chosen in 0.1.0' };
const TEAM = { companyId: 'old', conversationId: 'it' };
const CALL = CONTENT['companies/old/callLogs/call'];
const VOICEMAIL = CONTENT['companies/old/voicemails/enquiry'];
const FAX = CONTENT['companies/old/faxes/order'];
const MESSAGE = CONTENT['companies/old/conversations/it/messages/plan'];

const endOf = (number: string) => number.slice(-4);

const { cast } = castForFile();

beforeAll(async () => {
  const batch = database.batch();
  for (const [path, fields] of Object.entries({ ...SET_UP, ...CONTENT })) {
    batch.set(database.doc(path), fields);
  }
  await Promise.all([batch.commit(), auth.createUser({ ...JO, uid: 'jo' })]);
  await migrateCompany(SET_UP['companies/old']);
});
afterAll(() => auth.deleteUser('jo'));

// Firestore leaves out a document that lacks a field which a query filters or sorts by.
test.each<[string, Query<Identified>]>([
  ['call', missedCalls('old', 'desk')],
  ['enquiry', unreadInBoxes('old', ['box'])],
  ['order', unreadFaxes('old', 'desk')],
  ['call', callLogsWithKey('old', 'desk', endOf(CALL.remoteE164))],
  ['enquiry', voicemailsWithKey('old', ['box'], endOf(VOICEMAIL.fromE164))],
  ['order', faxesWithKey('old', 'desk', endOf(FAX.remoteE164))],
  ['it', conversationsByActivity('old', 'jo')],
  ['it.jo', membershipsOfUser('old', 'jo')],
  ['cables', tasksOpenFirst(TEAM)],
  ['plan', messagesSharing(TEAM, 'pictures')],
  ['review', comingMeetings('old', 'jo')],
  ['phone', registrationsOfUser('jo')],
  ['a0ld0ld0ld', accountsOfExtension('old', 'desk')],
  ['desk', extensionsWithSearchKey('old', searchKeyOf('Jo')!)],
  ['jo', peopleWithSearchKey('old', searchKeyOf('Jo')!)],
])('its list finds “%s”', async (id, query) => {
  expect(await findRows(query, 2)).toMatchObject([{ id }]);
});

test('a message keeps its mention and its file', async () => {
  const [stored] = await findRows(newestMessages(TEAM), 1);
  expect(wellFormedMessage(stored)).toMatchObject({ ...MESSAGE, sentAt: MESSAGE.sentAt.getTime() });
});

test('a conversation has its preview and its unread count', async () => {
  expect(await inboxEntry({ id: 'jo', companyId: 'old' }, { id: 'it' })).toMatchObject({
    preview: 'Al: @Jo here is the plan',
    unreadCount: 1,
  });
});

test('a search finds the message, and My tasks finds the task', async () => {
  const search = { words: 'plan', conversationIds: ['it'], before: null };
  expect((await performAs(JO, 'searchMessages', search)).found).toMatchObject([{ id: 'plan' }]);
  const team = await database.doc('companies/old/conversations/it').get();
  expect(team.get('assigneeIds')).toEqual(['jo']);
});

test('stored files can still be fetched', async () => {
  expect(faxPagesKey(FAX, 'pdf')).toBe(FAX.mediaKey);
  for (const key of [VOICEMAIL.mediaKey, FAX.mediaKey, ...MESSAGE.attachmentKeys]) {
    expect((await performAs(JO, 'signDownload', { key })).url).toContain(`/${key}?`);
  }
});

test.each([
  ['2', 'Sales queue, waited 60 s → voicemail'],
  ['101', 'Jo (101) → rule “Office” → rang the app → no answer → voicemail'],
])('a caller who keys %s is put through', async (key, ending) => {
  const trial = { to: '+442079460700', from: null, date: '2027-01-11', time: '10:00', keys: [key] };
  expect(stepsOf(await performAs(JO, 'tryCall', trial)).join(' → ')).toContain(ending);
});

test('the PIN, the SIP account, the meeting’s ID and company sign-in still work', async () => {
  expect(await checkPin('old', 'box', '482913')).toBe('correct');
  expect(await performAs(JO, 'openLine', { deviceId: 'phone' })).toMatchObject({
    account: 'a0ld0ld0ld',
    password: 'old-password',
  });
  expect(await performAs(JO, 'findMeeting', { reference: '0100 0100' })).toEqual({
    meetingId: 'review',
  });
  expect(await performAs(null, 'findSsoProvider', { email: JO.email })).toMatchObject({
    providerId: 'oidc.company-old',
  });
});

test('an admin can save the set-up again as it is, which changes nothing', async () => {
  const company = SET_UP['companies/old'];
  await performAs(JO, 'saveCompanyDetails', company);
  await performAs(JO, 'saveDestinationPolicy', company.destinationPolicy);
  await performAs(JO, 'saveNumber', SET_UP['phoneNumbers/+442079460700']);
  await performAs(JO, 'saveReceptionist', SET_UP['companies/old/receptionists/menu']);
  await performAs(JO, 'saveQueue', SET_UP['companies/old/queues/sales']);
  expect(await findRows(latestChanges('old'), 1)).toEqual([]);
});

test.each([
  'users/jo',
  'users/jo/pushRegistrations/phone',
  'companies/old/answeringRules/office',
] as const)('the rules let its owner write %s back', async (path) => {
  // Less what the server has since rewritten.
  const { searchKeys, ...stored } = { searchKeys: [], ...SET_UP[path] };
  const writing = setDoc(doc(cast.clientOf('jo'), path), stored, { merge: true });
  expect(await isAllowed(writing)).toBe(true);
});
