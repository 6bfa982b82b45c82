// ─── Guests: opening the link, and asking to join ────────────────────────────

import { hash } from 'node:crypto';

import { millisecondsInMinute } from 'date-fns/constants';
import type { Transaction } from 'firebase-admin/firestore';

import type { GuestInvitation, GuestPass } from '#domain/api/guests';
import {
  closedToGuest,
  guestClosureFor,
  isOfThisSitting,
  MAX_WAITING,
  outlineOf,
} from '#domain/meetings/guests';
import { COMPANIES, type Company } from '#domain/model/company';
import { guestsOf, type Guest } from '#domain/model/guest';
import { meetingsOf, placeOfMeeting, type Meeting } from '#domain/model/meeting';
import { guestLinksWithSecret, waitingGuests } from '#domain/queries/guests';
import { Refusal } from '#domain/refusal';
import { auth, database, findRow, findRows, refTo } from '../../core/database';
import type { GuestClaims } from '../../core/guestCaller';
import { takeAttempt } from '../../core/rateLimit';
import { sendAlert } from '../../push/send';
import { peopleInRoom } from '../seats';
import { dismissGuest } from './dismissing';

const REQUEST_LIMIT = { attempts: 100, windowMs: 10 * millisecondsInMinute };
/** The host hears of waiting guests from this long before the start, and at most this often. */
const ALERT_GAP_MS = 15 * millisecondsInMinute;

interface Arrival {
  guestId: string;
  company: Company;
  meeting: Meeting;
  /** Undefined until they have asked, in this sitting. */
  guest: Guest | undefined;
}

/** Refuses, with the reason, unless the holder of this pass may ask to join or has been let in. */
async function checkPass(
  { secret, browserKey }: GuestPass,
  transaction?: Transaction,
): Promise<Arrival> {
  const [link] = await findRows(guestLinksWithSecret(secret), 1, transaction);
  if (!link) throw closedToGuest('unknownLink');

  const { companyId, meetingId } = link;
  const guestId = `guest-${hash('sha256', `${companyId} ${meetingId} ${browserKey}`).slice(0, 32)}`;
  const [company, meeting, stored] = await Promise.all([
    findRow(COMPANIES, companyId),
    findRow(meetingsOf(companyId), meetingId, transaction),
    findRow(guestsOf(link), guestId, transaction),
  ]);
  if (!meeting || !company?.conferencing) throw closedToGuest('notOnPlan');

  const guest = stored && isOfThisSitting(meeting, stored.askedAt) ? stored : undefined;
  const closure = guestClosureFor(meeting, guest, link.secrets[0] !== secret);
  if (closure) throw closedToGuest(closure);
  if (meeting.removedIds.includes(guestId)) throw closedToGuest('removed');
  return { guestId, company, meeting, guest };
}

export async function openGuestLink(pass: GuestPass): Promise<GuestInvitation> {
  const { guestId, company, meeting, guest } = await checkPass(pass);
  return {
    guestId,
    companyName: company.name,
    startsAt: meeting.startsAt && meeting.listedAt,
    meeting: outlineOf(meeting),
    earlier: guest ? { name: guest.name, state: guest.state } : null,
  };
}

function isOnList(guest: Guest | undefined): boolean {
  return guest?.state === 'waiting' || guest?.state === 'admitted';
}

async function addToList(pass: GuestPass, name: string): Promise<void> {
  const crowded = new Refusal(
    'resource-exhausted',
    'Too many people are asking to join. Try again in a few minutes.',
  );
  // By link, so that replacing one that is being abused lets the others in at once.
  if (!(await takeAttempt({ ...REQUEST_LIMIT, key: `guestLink:${pass.secret}` }))) throw crowded;

  await database.runTransaction(async (transaction) => {
    const { guestId, meeting, guest } = await checkPass(pass, transaction);
    if (isOnList(guest)) return;
    const list = waitingGuests(meeting.companyId, meeting.id);
    if ((await findRows(list, MAX_WAITING, transaction)).length >= MAX_WAITING) throw crowded;

    const now = Date.now();
    transaction.set(refTo(list.from, guestId), {
      ...placeOfMeeting(meeting),
      id: guestId,
      name,
      via: 'link',
      state: 'waiting',
      askedAt: now,
      seenAt: now,
      denials: guest?.denials ?? 0,
      meeting: outlineOf(meeting),
    });
  });
}

/** Colleagues in the room see the waiting list. Guests and dial-in callers do not. */
async function alertAbsentHost(meeting: Meeting, name: string): Promise<void> {
  const { id, hostId, title, listedAt, roomName } = meeting;
  if (listedAt > Date.now() + ALERT_GAP_MS) return;
  if ((await peopleInRoom(meeting)).some(({ isGuest }) => !isGuest)) return;
  await sendAlert(
    [hostId],
    'meeting',
    {
      title: 'A guest is waiting',
      body: `${name} wants to join ${title}`,
      target: { opens: 'meeting', meetingId: id },
    },
    `guestWaiting:${roomName}:${Math.floor(Date.now() / ALERT_GAP_MS)}`,
  );
}

export async function askToJoin(pass: GuestPass, name: string): Promise<string> {
  const { guestId, meeting, guest } = await checkPass(pass);
  const claims: GuestClaims = { guestOf: placeOfMeeting(meeting) };
  // First, so that nobody is put on the list who could not then be signed in.
  const token = await auth.createCustomToken(guestId, claims);
  if (!isOnList(guest)) {
    await addToList(pass, name);
    await alertAbsentHost(meeting, name);
  }
  return token;
}

export async function keepWaiting(pass: GuestPass): Promise<void> {
  const { guest } = await checkPass(pass);
  if (guest?.state !== 'waiting') return;
  await refTo(guestsOf(guest), guest.id).update({ seenAt: Date.now() });
}

export async function stopWaiting(pass: GuestPass): Promise<void> {
  const { guest } = await checkPass(pass);
  if (guest?.state === 'waiting') await dismissGuest(guest);
}
