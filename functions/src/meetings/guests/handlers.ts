// ─── Handlers: guests, the waiting list and the lock ─────────────────────────

import type { guestsOperations } from '#domain/api/guests';
import type { Handlers } from '../../core/handlers';
import { requireHost, requireHostedMeeting, requireOpenMeeting } from '../access';
import { lockMeeting } from '../locking';
import { answerGuests } from './answering';
import { askToJoin, keepWaiting, openGuestLink, stopWaiting } from './asking';
import { guestLinkOf } from './links';
import { replaceGuestLink } from './replaceLink';

export const guestsHandlers: Handlers<typeof guestsOperations> = {
  openGuestLink,
  keepWaiting,
  stopWaiting,

  async askToJoin({ name, ...pass }) {
    return { token: await askToJoin(pass, name) };
  },
  async getGuestLink({ meetingId }, caller) {
    return { link: await guestLinkOf(await requireOpenMeeting(meetingId, caller)) };
  },
  async replaceGuestLink({ meetingId }, caller) {
    const meeting = await requireOpenMeeting(meetingId, caller);
    requireHost(meeting, caller);
    return replaceGuestLink(meeting);
  },
  async answerGuests({ meetingId, guestIds, answer }, caller) {
    await answerGuests(await requireOpenMeeting(meetingId, caller), guestIds, answer);
  },
  async lockMeeting({ meetingId, locked }, caller) {
    await lockMeeting(await requireHostedMeeting(meetingId, caller), locked);
  },
};
