// ─── Tests: the rules for a meeting’s guests ─────────────────────────────────

import { serverTimestamp, where } from 'firebase/firestore';

import { COMPANIES } from '#domain/model/company';
import { guestLinksOf } from '#domain/model/guest';
import { attendeesOf, meetingsOf, placeOfMeeting, type Meeting } from '#domain/model/meeting';
import { guestLinkOf } from '../support/guests';
import { addMeeting } from '../support/meetings';
import { addCastGuests, castForFile } from '../support/rules';
import { refTo } from '../support/server';

const { cast, whoCanGet, whoCanList, whoCanSet, whoCanUpdate, whoCanDelete } = castForFile();
const MEMBERS = ['owner', 'colleague', 'admin'];
const STATES = ['waiting', 'admitted', 'removed'];

let meeting: Meeting;
let path: string;

beforeEach(async () => {
  await refTo(COMPANIES, cast.company.id).update({ conferencing: true });
  meeting = await addMeeting(cast.owner);
  path = `${meetingsOf(meeting.companyId).path}/${meeting.id}`;
  await addCastGuests(placeOfMeeting(meeting));
});

test('an admitted guest reads who is there, but not the meeting, its link or who waits', async () => {
  await guestLinkOf(cast.owner, meeting);
  expect(await whoCanList(`${path}/attendees`)).toEqual([...MEMBERS, 'admittedGuest']);
  expect(await whoCanList(`${path}/presences`)).toEqual([...MEMBERS, 'admittedGuest']);
  expect(await whoCanGet(path)).toEqual(MEMBERS);
  expect(await whoCanList(`${path}/guests`)).toEqual(MEMBERS);
  expect(await whoCanList(`${path}/mutedCallers`)).toEqual([]);
  expect(await whoCanGet(`${guestLinksOf(meeting.companyId).path}/${meeting.id}`)).toEqual([]);
});

test.each(STATES)('a %s guest reads their admission, which no client writes', async (state) => {
  const own = `${path}/guests/guest-${state}`;
  expect(await whoCanGet(own)).toEqual([...MEMBERS, `${state}Guest`]);
  expect(await whoCanUpdate(own, { state: 'admitted' })).toEqual([]);
  expect(await whoCanDelete(own)).toEqual([]);
});

test.each(STATES)('a %s guest writes in the room only if admitted and seated', async (state) => {
  const id = `guest-${state}`;
  const allowed = state === 'admitted' ? ['admittedGuest'] : [];
  const presence = {
    id,
    micOn: true,
    cameraTurn: null,
    speakingTurn: 0,
    seenAt: serverTimestamp(),
  };
  const address = { id: `${id}_peer`, fromId: id, toId: 'peer', toVisitId: 'visit' };
  const signal = { ...address, attemptId: 'attempt', sdp: 'v=0', candidates: [] };
  expect(await whoCanSet(`${path}/presences/${id}`, presence)).toEqual([]);

  await refTo<object>(attendeesOf(placeOfMeeting(meeting)), id).set({ way: 'video' });
  expect(await whoCanSet(`${path}/presences/${id}`, presence)).toEqual(allowed);
  expect(await whoCanSet(`${path}/signals/${signal.id}`, signal)).toEqual(allowed);
  expect(await whoCanList(`${path}/signals`, where('toId', '==', id))).toEqual(allowed);
});

test('an admission ends with its sitting, before it has been cleared away', async () => {
  await refTo(meetingsOf(meeting.companyId), meeting.id).update({ sittingEndedAt: Date.now() });
  expect(await whoCanList(`${path}/attendees`)).toEqual(MEMBERS);
});

test('an admission ends with the plan flag', async () => {
  await refTo(COMPANIES, cast.company.id).update({ conferencing: false });
  expect(await whoCanList(`${path}/attendees`)).toEqual([]);
});
