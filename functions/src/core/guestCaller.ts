// ─── Core: a caller who is an admitted guest of one meeting ──────────────────

import type { Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';

import { closedToGuest, isOfThisSitting } from '#domain/meetings/guests';
import { guestsOf, type Guest } from '#domain/model/guest';
import { meetingsOf, type MeetingPlace } from '#domain/model/meeting';
import { findRow } from './database';

/** The claim only says where to look. The guest's document decides, so a removal holds at once. */
export interface GuestClaims {
  guestOf: MeetingPlace;
}

export function isGuest(caller: object): caller is Guest {
  return 'askedAt' in caller;
}

export async function requireAdmitted(
  place: MeetingPlace,
  guestId: string,
  transaction?: Transaction,
): Promise<Guest> {
  const [guest, meeting] = await Promise.all([
    findRow(guestsOf(place), guestId, transaction),
    findRow(meetingsOf(place.companyId), place.meetingId, transaction),
  ]);
  if (!guest || !meeting || !isOfThisSitting(meeting, guest.askedAt)) throw closedToGuest('ended');
  if (guest.state === 'removed') throw closedToGuest('removed');
  if (guest.state !== 'admitted') throw closedToGuest('denied');
  return guest;
}

/** Undefined for any sign-in but a guest's. */
export async function identifyGuest(session: CallableRequest['auth']): Promise<Guest | undefined> {
  const { guestOf } = (session?.token ?? {}) as Partial<GuestClaims>;
  return session && guestOf && requireAdmitted(guestOf, session.uid);
}
