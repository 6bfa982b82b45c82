// ─── Meetings: the host's actions that ask first ─────────────────────────────

import { isStillToCome } from '#domain/meetings/admission';
import { ENCRYPTED_CAMERAS, ROOM_SEATS } from '#domain/meetings/limits';
import type { Attendee, Meeting } from '#domain/model/meeting';
import { askUser, type Question } from '../../stores/questionStore';
import { perform } from '../server';

const CANCELLING: Question = {
  title: 'Cancel this meeting?',
  detail: 'Everybody invited is told, and its link and access code stop working.',
  confirmLabel: 'Cancel it',
  cancelLabel: 'Keep it',
  destructive: true,
};

const ENDING: Question = {
  title: 'End this meeting?',
  detail: 'Everybody in it is disconnected, and its link and access code stop working.',
  confirmLabel: 'End it',
  destructive: true,
};

const ENCRYPTING: Question = {
  title: 'Encrypt end-to-end?',
  detail:
    'Dial-in callers are dropped, and the audio conference closes. ' +
    `Up to ${ROOM_SEATS} people in the app stay, with ${ENCRYPTED_CAMERAS} cameras on at a time. ` +
    'It can’t be turned off for this meeting.',
  confirmLabel: 'Encrypt',
};

const MUTING: Question = {
  title: 'Mute everybody else?',
  detail:
    'People in the app can unmute themselves. Dial-in callers stay muted until you unmute them.',
  confirmLabel: 'Mute them',
};

export async function closeMeeting(meeting: Meeting): Promise<void> {
  const isToCome = isStillToCome(meeting, Date.now());
  if (!(await askUser(isToCome ? CANCELLING : ENDING))) return;
  await perform(isToCome ? 'cancelMeeting' : 'endMeeting', { meetingId: meeting.id });
}

export async function encryptMeeting({ id }: Meeting): Promise<void> {
  if (await askUser(ENCRYPTING)) await perform('setMeetingE2ee', { meetingId: id, on: true });
}

export async function muteEverybody(meetingId: string): Promise<void> {
  if (await askUser(MUTING)) await perform('muteEverybody', { meetingId });
}

export async function removeAttendee({ id, meetingId, name, userId }: Attendee): Promise<void> {
  const isConfirmed = await askUser({
    title: `Remove ${name}?`,
    detail:
      (userId
        ? 'They can’t join this meeting again, from the app or from their own numbers. '
        : 'Their call is ended, and their number can’t dial in again. ') +
      'Callers who withhold their number are refused from now on.',
    confirmLabel: 'Remove',
    destructive: true,
  });
  if (isConfirmed) await perform('removeAttendee', { meetingId, attendeeId: id });
}
