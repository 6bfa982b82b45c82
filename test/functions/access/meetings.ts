// ─── Access table: meetings ──────────────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { forMembers, forOneself, type AccessRows, type Scene } from '../../support/access';
import { addMeeting, planOf, takeSeat } from '../../support/meetings';

const inOneCompany = { ...forMembers, outsider: 'not-found' } as const;

const forGuestsToo = { ...inOneCompany, admittedGuest: 'allowed' } as const;

const oneMeeting = async ({ employee }: Scene) => ({ meetingId: (await addMeeting(employee)).id });

const oneVisit = async (scene: Scene) => ({ ...(await oneMeeting(scene)), visitId: randomUUID() });

async function oneAttendee({ employee, admin }: Scene) {
  const meeting = await addMeeting(employee);
  await takeSeat(admin, meeting);
  return { meetingId: meeting.id, attendeeId: admin.id };
}

export const rows: AccessRows = {
  saveMeeting: {
    ...forOneself,
    input: async (scene) => planOf({ ...(await oneMeeting(scene)), title: 'Renamed' }),
  },
  endMeeting: { ...inOneCompany, input: oneMeeting },
  cancelMeeting: { ...inOneCompany, input: oneMeeting },
  skipOccurrence: {
    ...inOneCompany,
    async input({ employee }) {
      const startsAt = Date.UTC(2099, 5, 1);
      const { id } = await addMeeting(employee, { startsAt, repeatsEvery: 'week' });
      return { meetingId: id, startsAt };
    },
  },
  findMeeting: {
    ...inOneCompany,
    input: async ({ employee }) => ({ reference: (await addMeeting(employee)).audioBridgeCode }),
  },
  joinConference: {
    ...forGuestsToo,
    input: async (scene) => ({ ...(await oneVisit(scene)), way: 'video' }),
  },
  leaveMeeting: { ...forGuestsToo, input: oneVisit },
  countParticipants: { ...forGuestsToo, input: oneMeeting },
  setMeetingE2ee: {
    ...inOneCompany,
    input: async (scene) => ({ ...(await oneMeeting(scene)), on: true }),
  },
  muteAttendee: {
    ...inOneCompany,
    input: async (scene) => ({ ...(await oneAttendee(scene)), muted: true }),
  },
  muteEverybody: { ...inOneCompany, input: oneAttendee },
  reportUnreachable: {
    ...forGuestsToo,
    input: async (scene) => ({ ...(await oneMeeting(scene)), attendeeIds: [scene.admin.id] }),
  },
  removeAttendee: { ...inOneCompany, input: oneAttendee },
};
