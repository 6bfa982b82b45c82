// ─── Access table: guests, the waiting list and the lock ─────────────────────

import { forAnyone, forMembers, type AccessRows, type Scene } from '../../support/access';
import { newPass } from '../../support/guests';
import { addMeeting } from '../../support/meetings';

const inOneCompany = { ...forMembers, outsider: 'not-found' } as const;

const oneMeeting = async ({ employee }: Scene) => ({ meetingId: (await addMeeting(employee)).id });

const onePass = async ({ employee }: Scene) => newPass(employee, await addMeeting(employee));

export const rows: AccessRows = {
  getGuestLink: { ...inOneCompany, input: oneMeeting },
  replaceGuestLink: { ...inOneCompany, input: oneMeeting },
  answerGuests: {
    ...inOneCompany,
    input: async (scene) => ({ ...(await oneMeeting(scene)), guestIds: ['a'], answer: 'admitted' }),
  },
  lockMeeting: {
    ...inOneCompany,
    input: async (scene) => ({ ...(await oneMeeting(scene)), locked: true }),
  },
  openGuestLink: { ...forAnyone, input: onePass },
  askToJoin: { ...forAnyone, input: async (scene) => ({ ...(await onePass(scene)), name: 'Al' }) },
  keepWaiting: { ...forAnyone, input: onePass },
  stopWaiting: { ...forAnyone, input: onePass },
};
