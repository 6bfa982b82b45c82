// ─── Meetings: the colleagues and guests whom news is for ────────────────────

import type { Meeting } from '#domain/model/meeting';

export interface Audience {
  userIds: string[];
  guestEmails?: string[];
}

export function everybodyInvited(meeting?: Meeting): Required<Audience> {
  const guestEmails = meeting?.invitedGuests?.map(({ email }) => email);
  return { userIds: meeting?.memberIds ?? [], guestEmails: guestEmails ?? [] };
}

/** Those of `audience` who are invited to `meeting`, or those who are not. */
export function narrowed(
  { userIds, guestEmails = [] }: Audience,
  to: 'invited' | 'notInvited',
  meeting?: Meeting,
): Audience {
  const invited = everybodyInvited(meeting);
  const wanted = to === 'invited';
  return {
    userIds: userIds.filter((id) => invited.userIds.includes(id) === wanted),
    guestEmails: guestEmails.filter((email) => invited.guestEmails.includes(email) === wanted),
  };
}

export function headCount({ userIds, guestEmails = [] }: Audience): number {
  return userIds.length + guestEmails.length;
}
