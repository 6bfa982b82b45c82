// ─── Meetings: finding one that the caller may use ───────────────────────────

import { closureOnArrival, CLOSURES, type Closure } from '#domain/meetings/admission';
import { meetingWithCode, wrongCodeLimit } from '#domain/meetings/codes';
import { readMeetingReference } from '#domain/meetings/joining';
import { COMPANIES } from '#domain/model/company';
import type { Guest } from '#domain/model/guest';
import { meetingsOf, type Meeting } from '#domain/model/meeting';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { findRow, requireRow } from '../core/database';
import { isGuest } from '../core/guestCaller';
import { hasAttemptLeft, takeAttempt } from '../core/rateLimit';

export async function hasConferencing(companyId: string): Promise<boolean> {
  return (await findRow(COMPANIES, companyId))?.conferencing ?? false;
}

export async function requireConferencing({ companyId }: User | Guest): Promise<void> {
  if (!(await hasConferencing(companyId)))
    throw new Refusal('permission-denied', CLOSURES.notOnPlan);
}

export async function requireMeeting(meetingId: string, caller: User | Guest): Promise<Meeting> {
  if (isGuest(caller) && caller.meetingId !== meetingId)
    throw new Refusal('permission-denied', 'You aren’t a guest of that meeting.');
  await requireConferencing(caller);
  return requireRow('meeting', meetingsOf(caller.companyId), meetingId);
}

export function closedBecause(closure: Closure): Refusal {
  return new Refusal('failed-precondition', CLOSURES[closure], { closure });
}

/** One that this colleague could join now. */
export async function requireOpenMeeting(meetingId: string, caller: User): Promise<Meeting> {
  const meeting = await requireMeeting(meetingId, caller);
  const closure = closureOnArrival(meeting, caller.id);
  if (closure) throw closedBecause(closure);
  return meeting;
}

export function requireHost(meeting: Meeting, caller: User | Guest): void {
  if (meeting.hostId !== caller.id)
    throw new Refusal('permission-denied', 'Only the host can do that.');
}

export async function requireHostedMeeting(meetingId: string, caller: User): Promise<Meeting> {
  const meeting = await requireMeeting(meetingId, caller);
  requireHost(meeting, caller);
  return meeting;
}

async function tryCode(
  companyId: string,
  guesser: string,
  code: string,
): Promise<Meeting | 'wrong' | 'lockedOut'> {
  const limit = wrongCodeLimit(companyId, guesser);
  if (!(await hasAttemptLeft(limit))) return 'lockedOut';

  const meeting = await meetingWithCode(findRow, companyId, code);
  if (meeting) return meeting;

  await takeAttempt(limit);
  return 'wrong';
}

export async function findMeeting(typed: string, caller: User): Promise<Meeting> {
  await requireConferencing(caller);
  const reference = readMeetingReference(typed) ?? { code: '' };
  const found =
    'code' in reference
      ? await tryCode(caller.companyId, caller.id, reference.code)
      : await findRow(meetingsOf(caller.companyId), reference.meetingId);

  const details = { field: 'reference' };
  if (found === 'lockedOut') {
    throw new Refusal(
      'resource-exhausted',
      'Too many wrong IDs. Try again in 15 minutes.',
      details,
    );
  }
  if (!found || found === 'wrong') {
    throw new Refusal('not-found', 'No meeting in your company has that ID.', details);
  }
  return found;
}
