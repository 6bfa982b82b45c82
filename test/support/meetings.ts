// ─── Test support: meetings, and callers that no switch has ──────────────────

import { randomUUID } from 'node:crypto';

import type { MeetingPlan } from '#domain/api/meetings';
import {
  attendeesOf,
  meetingsOf,
  placeOfMeeting,
  presencesOf,
  type Meeting,
  type Presence,
} from '#domain/model/meeting';
import { attendeesIn, roomMessagesSince } from '#domain/queries/meetings';
import { TRUNK } from '#domain/switchContract/events';
import { performAs, type Login } from './api';
import { addCompany, addEmployee, addNumber, type Person } from './company';
import { database, findRow, findRows, refTo } from './server';
import { startLeg } from './switchEvents';
import { waitUntil } from './telephony/listener';
import type { CallOptions, Phone } from './telephony/phone';

export const planOf = (changes: Partial<MeetingPlan> = {}): MeetingPlan => ({
  meetingId: randomUUID(),
  title: 'Spring range review',
  startsAt: null,
  minutes: 30,
  inviteeIds: [],
  invitedGuests: [],
  repeatsEvery: null,
  lastDate: null,
  ...changes,
});

export const latest = async ({ id, companyId }: Pick<Meeting, 'id' | 'companyId'>) =>
  (await findRow(meetingsOf(companyId), id))!;

export async function addMeeting(host: Person, changes: Partial<MeetingPlan> = {}) {
  const plan = planOf(changes);
  await performAs(host, 'saveMeeting', plan);
  return latest({ id: plan.meetingId, companyId: host.companyId });
}

export async function addMeetingCompany() {
  const company = await addCompany({ conferencing: true });
  const [host, guest, { e164: dialIn }] = await Promise.all([
    addEmployee(company, '101', { displayName: 'Amara Whitlock' }),
    addEmployee(company, '102', { displayName: 'Tom Ferreira' }),
    addNumber({ companyId: company.id, route: 'conference' }),
  ]);
  return { company, host, guest, dialIn };
}

export const takeSeat = (
  person: Login,
  meeting: Meeting,
  way: 'video' | 'audio' = 'video',
  visitId = randomUUID(),
) => performAs(person, 'joinConference', { meetingId: meeting.id, way, visitId });

export const attendees = ({ companyId, id }: Meeting) => findRows(attendeesIn(companyId, id), 2000);

export const storedMessages = ({ companyId, id }: Meeting) =>
  findRows(roomMessagesSince(companyId, id, 0), 100);

/** People in the video room who have no app. `fill` makes them just this many. */
export function pretendSeats(meeting: Meeting) {
  const place = placeOfMeeting(meeting);
  const seat = { ...place, way: 'video', legId: null, mutedByHostAt: null } as const;
  const quiet = { micOn: true, cameraTurn: null, speakingTurn: 0 };
  let seated = 0;

  async function fill(count: number, presence: Partial<Presence> = {}) {
    const batch = database.batch();
    for (let index = 0; index < Math.max(count, seated); index += 1) {
      const id = `Guest-${index}`;
      const seatRef = refTo(attendeesOf(place), id);
      const presenceRef = refTo(presencesOf(place), id);
      if (index < count) {
        batch.set(seatRef, {
          ...seat,
          id,
          userId: id,
          name: id,
          visitId: id,
          joinedAt: Date.now(),
        });
        batch.set(presenceRef, { ...quiet, ...presence, id, seenAt: Date.now() });
      } else {
        batch.delete(seatRef).delete(presenceRef);
      }
    }
    await batch.commit();
    seated = count;
  }
  return { fill };
}

export async function pretendDialIn(to: string, from: string) {
  const leg = await startLeg({ account: TRUNK, to, from });
  let seq = 1;
  const key = (digits: string) =>
    leg.send({ type: 'finished', outcome: 'done', seq: ++seq, digits });
  return { ...leg, key };
}

export async function dialInto(
  meeting: Meeting,
  phone: Phone,
  dialIn: string,
  options?: CallOptions,
) {
  const call = await phone.call(dialIn, options);
  // As a person does, it waits for the prompt to begin. A key pressed sooner may go unheard.
  await waitUntil('the prompt begins', () => call.samplesSince(0, 1).length > 0);
  await call.answered();
  await call.press(meeting.audioBridgeCode);
  return call;
}
