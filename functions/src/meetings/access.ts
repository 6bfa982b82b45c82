// ─── Meetings: finding one that the caller may use ───────────────────────────

import { millisecondsInMinute } from 'date-fns/constants';

import { CLOSURES } from '#domain/meetings/admission';
import { readMeetingReference } from '#domain/meetings/joining';
import { COMPANIES } from '#domain/model/company';
import { MEETING_CODES, meetingsOf, type Meeting } from '#domain/model/meeting';
import type { RateLimit } from '#domain/model/rateWindow';
import type { User } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { findRow, requireRow } from '../core/database';
import { hasAttemptLeft, takeAttempt } from '../core/rateLimit';

const WRONG_CODES = { attempts: 10, windowMs: 15 * millisecondsInMinute };

export async function hasConferencing(companyId: string): Promise<boolean> {
  return (await findRow(COMPANIES, companyId))?.conferencing ?? false;
}

export async function requireConferencing({ companyId }: User): Promise<void> {
  if (!(await hasConferencing(companyId)))
    throw new Refusal('permission-denied', CLOSURES.notOnPlan);
}

export async function requireMeeting(meetingId: string, caller: User): Promise<Meeting> {
  await requireConferencing(caller);
  return requireRow('meeting', meetingsOf(caller.companyId), meetingId);
}

export function requireHost(meeting: Meeting, caller: User): void {
  if (meeting.hostId !== caller.id)
    throw new Refusal('permission-denied', 'Only the host can do that.');
}

export async function requireHostedMeeting(meetingId: string, caller: User): Promise<Meeting> {
  const meeting = await requireMeeting(meetingId, caller);
  requireHost(meeting, caller);
  return meeting;
}

/** Only wrong codes are counted. Once they are used up, a right one is not looked at either. */
export async function tryCode(
  companyId: string,
  guesser: string,
  code: string,
): Promise<Meeting | 'wrong' | 'lockedOut'> {
  const limit: RateLimit = { ...WRONG_CODES, key: `meetingCode:${companyId}:${guesser}` };
  if (!(await hasAttemptLeft(limit))) return 'lockedOut';

  const claim = /^\d+$/.test(code) ? await findRow(MEETING_CODES, code) : undefined;
  const isOurs = claim?.companyId === companyId;
  const meeting = isOurs && (await findRow(meetingsOf(companyId), claim.meetingId));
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
