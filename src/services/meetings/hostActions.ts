// ─── Meetings: the host's actions that ask first ─────────────────────────────

import { ENCRYPTED_CAMERAS, ROOM_SEATS } from '#domain/meetings/limits';
import { isStillToCome } from '#domain/meetings/sittings';
import type { Attendee, Meeting } from '#domain/model/meeting';
import { askUser, type Question } from '../../stores/questionStore';
import { dateText } from '../../utils/timeText';
import { perform } from '../server';
import { reportMailed } from './reportMailed';

const REPLACING_LINK: Question = {
  title: 'Replace the guest link?',
  detail:
    'The old link stops working, also for those who are waiting. Guests who were admitted stay.',
  confirmLabel: 'Replace',
  destructive: true,
};

const ENCRYPTING: Question = {
  title: 'Encrypt end-to-end?',
  detail:
    'Dial-in callers are dropped, and the audio conference closes. ' +
    `Up to ${ROOM_SEATS} people in the app stay, with ${ENCRYPTED_CAMERAS} cameras on at a time.`,
  confirmLabel: 'Encrypt',
};

const MUTING: Question = {
  title: 'Mute everybody else?',
  detail:
    'People in the app can unmute themselves. Dial-in callers stay muted until you unmute them.',
  confirmLabel: 'Mute them',
};

/** What ending it for all, now, leaves of a meeting. */
export function afterEndingText(meeting: Meeting): string {
  if (!isStillToCome(meeting, Date.now())) return 'Nobody can join it again.';
  return meeting.repeat ? 'The next one goes ahead as planned.' : 'It still goes ahead as planned.';
}

export async function endMeeting(meeting: Meeting): Promise<void> {
  const isConfirmed = await askUser({
    title: 'End this meeting?',
    detail: `Everybody in it is disconnected. ${afterEndingText(meeting)}`,
    confirmLabel: 'End it',
    destructive: true,
  });
  if (isConfirmed) await perform('endMeeting', { meetingId: meeting.id });
}

export async function cancelMeeting({ id, repeat }: Meeting): Promise<void> {
  const isConfirmed = await askUser({
    title: repeat ? 'Cancel this meeting and all its repeats?' : 'Cancel this meeting?',
    detail: 'Its links and access code stop working, and Dialfinch e-mails everybody invited.',
    confirmLabel: 'Cancel it',
    cancelLabel: 'Keep it',
    destructive: true,
  });
  if (!isConfirmed) return;
  reportMailed('Meeting cancelled', await perform('cancelMeeting', { meetingId: id }));
}

export async function skipOccurrence({ id, listedAt }: Meeting): Promise<void> {
  const isConfirmed = await askUser({
    title: `Skip the meeting on ${dateText(listedAt)}?`,
    detail: 'The later ones go ahead, and Dialfinch e-mails everybody invited.',
    confirmLabel: 'Skip it',
    cancelLabel: 'Keep it',
    destructive: true,
  });
  if (!isConfirmed) return;
  const outcome = await perform('skipOccurrence', { meetingId: id, startsAt: listedAt });
  reportMailed('Meeting skipped', outcome);
}

export async function encryptMeeting({ id, repeat }: Meeting): Promise<void> {
  const extent = repeat ? 'this meeting or any of its repeats' : 'this meeting';
  const detail = `${ENCRYPTING.detail} It can’t be turned off for ${extent}.`;
  if (!(await askUser({ ...ENCRYPTING, detail }))) return;
  const outcome = await perform('setMeetingE2ee', { meetingId: id, on: true });
  if (outcome.unsentMails > 0) reportMailed('Encryption is on', outcome);
}

export async function muteEverybody(meetingId: string): Promise<void> {
  if (await askUser(MUTING)) await perform('muteEverybody', { meetingId });
}

/** Gives the new link, unless the host thinks better of it. */
export async function replaceGuestLink({ id }: Meeting): Promise<string | undefined> {
  if (!(await askUser(REPLACING_LINK))) return undefined;
  const outcome = await perform('replaceGuestLink', { meetingId: id });
  reportMailed('Guest link replaced', outcome);
  return outcome.link;
}

function consequenceOfRemoving({ isGuest, userId }: Attendee): string {
  if (isGuest) return 'They are disconnected, and that browser can’t ask to join again.';
  if (userId) return 'They can’t join this meeting again, from the app or from their own numbers.';
  return 'Their call is ended, and their number can’t dial in again.';
}

export async function removeAttendee(attendee: Attendee): Promise<void> {
  const { id, meetingId, name } = attendee;
  const isConfirmed = await askUser({
    title: `Remove ${name}?`,
    detail: `${consequenceOfRemoving(attendee)} From now on, dial-in callers wait to be admitted.`,
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (isConfirmed) await perform('removeAttendee', { meetingId, attendeeId: id });
}
