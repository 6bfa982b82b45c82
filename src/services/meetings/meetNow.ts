// ─── Meetings: starting one on the spot ──────────────────────────────────────

import { randomUUID } from 'expo-crypto';

import { USUAL_MINUTES } from '#domain/meetings/limits';
import { meetingsOf, type MeetingOutline } from '#domain/model/meeting';
import { MAX_NAME_LENGTH } from '#domain/model/user';
import { changeVisit, followVisit } from '../../stores/meetingStore';
import { currentAccount } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import { failureMessage } from '../../utils/failure';
import { fetchDocument } from '../data/documents';
import { perform } from '../server';
import { beginVisit } from './preview';
import { watchMeeting } from './roomWatch';

interface Invitation {
  inviteeIds?: string[];
  topic?: string;
  sendLink?(link: string): Promise<void>;
}

function newOutline(topic?: string): MeetingOutline {
  const { user } = currentAccount();
  const title = topic ?? `${user.displayName}’s meeting`;
  return {
    id: randomUUID(),
    companyId: user.companyId,
    hostId: user.id,
    hostName: user.displayName,
    title: title.length > MAX_NAME_LENGTH ? 'Meeting' : title,
    state: 'scheduled',
    e2eeOn: false,
    removedIds: [],
  };
}

function save({ id, title }: MeetingOutline, inviteeIds: string[]): Promise<unknown> {
  const plan = { meetingId: id, title, startsAt: null, minutes: USUAL_MINUTES, inviteeIds };
  return perform('saveMeeting', { ...plan, invitedGuests: [], repeatsEvery: null, lastDate: null });
}

async function invite(meeting: MeetingOutline, invitation: Invitation): Promise<void> {
  const { inviteeIds = [], sendLink } = invitation;
  try {
    if (inviteeIds.length > 0) await save(meeting, inviteeIds);
    const stored = sendLink && (await fetchDocument(meetingsOf(meeting.companyId), meeting.id));
    if (stored) await sendLink(stored.link);
  } catch (error) {
    showToast({
      icon: 'alert',
      title: 'Couldn’t send the invitation',
      detail: failureMessage(error),
      action: { label: 'Try again', run: () => void invite(meeting, invitation) },
      stays: true,
    });
  }
}

/** Opens the preview. Nothing is stored until the host joins, and nobody is asked until they are in. */
export async function meetNow(invitation: Invitation = {}): Promise<void> {
  const meeting = newOutline(invitation.topic);
  const { id } = beginVisit(meeting, 'video');

  let making: Promise<unknown> | undefined;
  changeVisit(id, { makeMeeting: () => (making = save(meeting, [])) });

  const stop = followVisit(id, {
    changed(visit) {
      if (visit.joinedAt === null) return;
      stop();
      watchMeeting(visit);
      void invite(meeting, invitation);
    },
    // The host gave up on joining. If this never arrives, the server ends the meeting in time.
    over() {
      making?.then(() => perform('endMeeting', { meetingId: meeting.id })).catch(() => undefined);
    },
  });
}
