// ─── Seed: meetings to come, and one that is over ────────────────────────────

import { randomUUID } from 'node:crypto';

import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { instantOf, localTimeOf } from '#domain/localTime';
import { MEETING_CODES, meetingsOf, placeOfMeeting, type Meeting } from '#domain/model/meeting';
import { refTo } from '#functions/src/core/database';
import { settings } from '#functions/src/core/settings';
import type { CastName } from '../cast';
import type { Sample } from '../company';

interface Entry {
  title: string;
  code: string;
  inDays: number;
  time: string;
  isWeekly?: boolean;
  /** The first is the host. */
  people: [CastName, ...CastName[]];
}

const MINUTES = 45;

const DIARY: Entry[] = [
  {
    title: 'Showroom refit: final quotes',
    code: '40718265',
    inDays: -1,
    time: '15:00',
    people: ['amara', 'tom', 'idris'],
  },
  {
    title: 'Sales catch-up',
    code: '52840173',
    inDays: 1,
    time: '09:30',
    isWeekly: true,
    people: ['tom', 'amara', 'priya', 'zoe'],
  },
  {
    title: 'Spring range review',
    code: '73196408',
    inDays: 2,
    time: '14:00',
    people: ['amara', 'tom', 'mei', 'hannah'],
  },
  {
    title: 'All hands',
    code: '86025931',
    inDays: 6,
    time: '11:00',
    people: ['amara', 'tom', 'priya', 'zoe', 'callum', 'mei', 'idris', 'hannah'],
  },
];

function meetingOf(entry: Entry, { company, people }: Sample): Meeting {
  const id = randomUUID();
  const host = people[entry.people[0]].user;
  const members = entry.people.map((name) => people[name].user);
  const { date } = localTimeOf(Date.now() + entry.inDays * millisecondsInDay, company.timeZone);
  const startsAt = instantOf({ date, time: entry.time }, company.timeZone);
  return {
    id,
    companyId: company.id,
    hostId: host.id,
    hostName: host.displayName,
    title: entry.title,
    startsAt,
    listedAt: startsAt,
    endsAt: startsAt + MINUTES * millisecondsInMinute,
    repeat: entry.isWeekly ? { every: 'week', timeZone: company.timeZone } : null,
    roomName: randomUUID(),
    e2eeOn: false,
    audioBridgeCode: entry.code,
    link: new URL(`/meeting/${id}`, settings().APP_URL).href,
    state: entry.inDays < 0 ? 'ended' : 'scheduled',
    cancelled: false,
    invitees: members.slice(1).map((user) => ({ id: user.id, name: user.displayName })),
    memberIds: members.map((user) => user.id),
    removedIds: [],
    revision: 0,
  };
}

export async function seed(sample: Sample): Promise<void> {
  for (const meeting of DIARY.map((entry) => meetingOf(entry, sample))) {
    const code = meeting.audioBridgeCode;
    await refTo(meetingsOf(meeting.companyId), meeting.id).set(meeting);
    if (meeting.state !== 'ended')
      await refTo(MEETING_CODES, code).set({ id: code, ...placeOfMeeting(meeting) });
  }
}
