// ─── Test support: a meeting’s guests, who have no browser ───────────────────

import { randomUUID } from 'node:crypto';

import type { GuestPass } from '#domain/api/guests';
import { secretIn } from '#domain/meetings/guestLink';
import type { Meeting } from '#domain/model/meeting';
import { waitingGuests } from '#domain/queries/guests';
import { idTokenOf, performAs } from './api';
import type { Person } from './company';
import { findRows } from './server';

export const guestLinkOf = async (host: Person, { id }: Meeting) =>
  (await performAs(host, 'getGuestLink', { meetingId: id })).link;

/** The meeting's present link, in a new browser. */
export const newPass = async (host: Person, meeting: Meeting): Promise<GuestPass> => ({
  secret: secretIn(new URL(await guestLinkOf(host, meeting)).hash)!,
  browserKey: randomUUID(),
});

export const waitingIn = ({ companyId, id }: Meeting) =>
  findRows(waitingGuests(companyId, id), 100);

export const answerGuest = (
  colleague: Person,
  meeting: Meeting,
  { id }: { id: string },
  answer: 'admitted' | 'denied' = 'admitted',
) => performAs(colleague, 'answerGuests', { meetingId: meeting.id, guestIds: [id], answer });

/** Signed in, and so able to `performAs`. */
export async function addGuest(
  host: Person,
  meeting: Meeting,
  state: 'waiting' | 'admitted' | 'removed',
  name = 'Dana Okoro',
) {
  const pass = await newPass(host, meeting);
  const { guestId: id } = await performAs(null, 'openGuestLink', pass);
  const guest = { id, pass, ...(await performAs(null, 'askToJoin', { ...pass, name })) };
  await idTokenOf(guest);

  if (state !== 'waiting') await answerGuest(host, meeting, guest);
  if (state === 'removed')
    await performAs(host, 'removeAttendee', { meetingId: meeting.id, attendeeId: id });
  return guest;
}
