// ─── Handlers: meetings and conferences ──────────────────────────────────────

import type { meetingsOperations } from '#domain/api/meetings';
import { placeOfMeeting } from '#domain/model/meeting';
import type { Handlers } from '../core/handlers';
import { findMeeting, requireHost, requireHostedMeeting, requireMeeting } from './access';
import { endSitting } from './ending';
import { encryptMeeting } from './hosting';
import { leaveMeeting } from './leaving';
import { muteAttendee, muteEverybody } from './muting';
import { saveMeeting } from './planning';
import { removeAttendee } from './removing';
import { countParticipants, joinConference } from './seats';
import { skipOccurrence } from './skipping';
import { vacateUnreachable } from './unreachable';

export const meetingsHandlers: Handlers<typeof meetingsOperations> = {
  saveMeeting,
  joinConference,

  async findMeeting({ reference }, caller) {
    return { meetingId: (await findMeeting(reference, caller)).id };
  },
  async leaveMeeting({ meetingId, visitId }, caller) {
    await leaveMeeting(placeOfMeeting(await requireMeeting(meetingId, caller)), caller.id, visitId);
  },
  async countParticipants({ meetingId }, caller) {
    return { count: await countParticipants(await requireMeeting(meetingId, caller)) };
  },
  async endMeeting({ meetingId }, caller) {
    await endSitting(await requireHostedMeeting(meetingId, caller), 'ended');
  },
  async cancelMeeting({ meetingId }, caller) {
    const meeting = await requireHostedMeeting(meetingId, caller);
    return { unsentMails: await endSitting(meeting, 'cancelled') };
  },
  async skipOccurrence({ meetingId, startsAt }, caller) {
    const meeting = await requireHostedMeeting(meetingId, caller);
    return { unsentMails: await skipOccurrence(meeting, startsAt) };
  },
  async setMeetingE2ee({ meetingId }, caller) {
    return encryptMeeting(await requireHostedMeeting(meetingId, caller));
  },
  async muteAttendee({ meetingId, attendeeId, muted }, caller) {
    const meeting = await requireMeeting(meetingId, caller);
    if (muted || attendeeId !== caller.id) requireHost(meeting, caller);
    await muteAttendee(meeting, attendeeId, muted);
  },
  async muteEverybody({ meetingId }, caller) {
    await muteEverybody(await requireHostedMeeting(meetingId, caller));
  },
  async reportUnreachable({ meetingId, attendeeIds }, caller) {
    await vacateUnreachable(await requireMeeting(meetingId, caller), attendeeIds);
  },
  async removeAttendee({ meetingId, attendeeId }, caller) {
    await removeAttendee(await requireHostedMeeting(meetingId, caller), attendeeId);
  },
};
