// ─── Tests: the rules for meetings ───────────────────────────────────────────

import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore';

import { COMPANIES } from '#domain/model/company';
import { MEETING_CODES, meetingsOf, type Meeting } from '#domain/model/meeting';
import { performAs } from '../support/api';
import { addMeeting, takeSeat } from '../support/meetings';
import { castForFile } from '../support/rules';
import { refTo } from '../support/server';

const { cast } = castForFile();
let meeting: Meeting;

const setPlan = (conferencing: boolean) =>
  refTo(COMPANIES, cast.company.id).update({ conferencing });

beforeEach(async () => {
  await setPlan(true);
  meeting = await addMeeting(cast.owner);
  await takeSeat(cast.owner, meeting);
  await takeSeat(cast.colleague, meeting);
});

const MEMBERS = ['owner', 'colleague', 'admin'];

const meetings = (client: Firestore) => collection(client, meetingsOf(cast.company.id).path);
const stored = (client: Firestore) => doc(meetings(client), meeting.id);
const part = (client: Firestore, name: string) => collection(stored(client), name);
const whoCanPut = (name: string, row: { id: string }) =>
  cast.whoCan((client) => setDoc(doc(part(client, name), row.id), row));

const presenceOf = (id: string, changes = {}) => ({
  id,
  micOn: true,
  cameraTurn: null,
  speakingTurn: 0,
  seenAt: serverTimestamp(),
  ...changes,
});

const signalFrom = (fromId: string, toId: string, changes = {}) => ({
  id: `${fromId}_${toId}`,
  fromId,
  toId,
  toVisitId: 'visit',
  attemptId: 'attempt',
  sdp: 'v=0',
  candidates: [],
  ...changes,
});

test('a colleague opens a meeting by its link, but lists only their own', async () => {
  const ofOwner = where('memberIds', 'array-contains', cast.owner.id);
  expect(await cast.whoCan((client) => getDoc(stored(client)))).toEqual(MEMBERS);
  expect(await cast.whoCan((client) => getDocs(part(client, 'attendees')))).toEqual(MEMBERS);
  expect(await cast.whoCan((client) => getDocs(query(meetings(client), ofOwner)))).toEqual([
    'owner',
  ]);
  expect(await cast.whoCan((client) => getDocs(meetings(client)))).toEqual([]);
  expect(
    await cast.whoCan((client) => getDoc(doc(client, MEETING_CODES.path, meeting.audioBridgeCode))),
  ).toEqual([]);
});

test('no client writes a meeting or a seat', async () => {
  for (const change of [{ e2eeOn: true }, { audioBridgeCode: '11111111' }, { title: 'Mine' }]) {
    expect(await cast.whoCan((client) => updateDoc(stored(client), change))).toEqual([]);
  }
  expect(await cast.whoCan((client) => setDoc(doc(meetings(client)), meeting))).toEqual([]);
  expect(await cast.whoCan((client) => deleteDoc(stored(client)))).toEqual([]);
  expect(await whoCanPut('attendees', { id: cast.admin.id })).toEqual([]);
});

test('only its owner writes a presence, and only from a seat in the room', async () => {
  expect(await whoCanPut('presences', presenceOf(cast.colleague.id))).toEqual(['colleague']);
  expect(await whoCanPut('presences', presenceOf(cast.admin.id))).toEqual([]);
  expect(await whoCanPut('presences', presenceOf(cast.owner.id, { seenAt: 1 }))).toEqual([]);

  const withTurns = (turn: unknown) =>
    presenceOf(cast.owner.id, { screenTurn: turn, handTurn: turn });
  expect(await whoCanPut('presences', withTurns(1))).toEqual(['owner']);
  expect(await whoCanPut('presences', withTurns('first'))).toEqual([]);

  const reporting = (hasPoorLink: unknown) => presenceOf(cast.owner.id, { hasPoorLink });
  expect(await whoCanPut('presences', reporting(true))).toEqual(['owner']);
  expect(await whoCanPut('presences', reporting('very'))).toEqual([]);
});

test('a signal is written by its sender and read by its addressee', async () => {
  const [from, to] = [cast.owner.id, cast.colleague.id];
  const addressed = (client: Firestore) =>
    getDocs(query(part(client, 'signals'), where('toId', '==', to)));

  expect(await whoCanPut('signals', signalFrom(from, to))).toEqual(['owner']);
  expect(await whoCanPut('signals', signalFrom(to, from, { id: `${from}_${to}` }))).toEqual([]);
  expect(await whoCanPut('signals', signalFrom(cast.admin.id, to))).toEqual([]);
  expect(await cast.whoCan(addressed)).toEqual(['colleague']);

  await performAs(cast.owner, 'removeAttendee', { meetingId: meeting.id, attendeeId: to });
  expect(await cast.whoCan(addressed)).toEqual([]);
  expect(await whoCanPut('signals', signalFrom(to, from))).toEqual([]);
});

test('with the plan flag off, nothing is read or written', async () => {
  await setPlan(false);
  expect(await cast.whoCan((client) => getDoc(stored(client)))).toEqual([]);
  expect(await cast.whoCan((client) => getDocs(part(client, 'presences')))).toEqual([]);
  expect(await whoCanPut('signals', signalFrom(cast.owner.id, cast.colleague.id))).toEqual([]);
});
