// ─── Meetings: opening one's preview, or starting one now ────────────────────

import { randomUUID } from 'expo-crypto';

import { USUAL_MINUTES } from '#domain/meetings/limits';
import { meetingsOf, type Meeting } from '#domain/model/meeting';
import { MAX_NAME_LENGTH } from '#domain/model/user';
import { Refusal } from '#domain/refusal';
import { isOnCall } from '../../stores/callStore';
import {
  changeVisit,
  followVisit,
  useMeetingStore,
  visitNow,
  type Visit,
} from '../../stores/meetingStore';
import { currentAccount } from '../../stores/sessionStore';
import { fetchDocument } from '../data/documents';
import { perform } from '../server';
import { beforeSignOut } from '../session/session';
import { openCamera, openMicrophone } from './devices';
import { leave } from './leaving';
import { watchMeeting } from './roomWatch';

function requireFreeDevice(): void {
  if (isOnCall()) throw new Refusal('failed-precondition', 'Finish your call first.');
  if (useMeetingStore.getState().visit)
    throw new Refusal('failed-precondition', 'Leave your current meeting first.');
}

function newVisit(meeting: Meeting, way: Visit['way']): Visit {
  const { user } = currentAccount();
  return {
    id: randomUUID(),
    userId: user.id,
    name: user.displayName,
    isGuest: false,
    meeting,
    way,
    joinedAt: null,
    minimised: false,
    microphone: null,
    micOn: true,
    paused: false,
    camera: null,
    screen: null,
    handRaised: false,
    facing: 'user',
    microphoneTrouble: null,
    cameraTrouble: null,
    attendees: [],
    callers: [],
    presences: null,
    switchPictures: {},
    directPictures: {},
    route: null,
    link: null,
    securityCode: null,
  };
}

async function openDevices(visit: Visit): Promise<void> {
  await openMicrophone(visit.id);
  if (visitNow(visit.id)?.way === 'video') await openCamera(visit);
}

/** For the meeting that this device is in already, it brings the room back. */
export function openPreview(meeting: Meeting, way: Visit['way']): void {
  const current = useMeetingStore.getState().visit;
  if (current?.meeting.id === meeting.id) return changeVisit(current.id, { minimised: false });
  requireFreeDevice();

  const visit = newVisit(meeting, way);
  useMeetingStore.setState({ visit });
  followVisit(visit.id, { over: beforeSignOut(() => leave(visit.id)) });
  watchMeeting(visit);
  void openDevices(visit);
}

export async function meetNow(inviteeIds: string[], topic?: string): Promise<Meeting | null> {
  requireFreeDevice();
  const { user, company } = currentAccount();
  const meetingId = randomUUID();
  const named = topic ?? `${user.displayName}’s meeting`;
  const title = named.length > MAX_NAME_LENGTH ? 'Meeting' : named;

  await perform('saveMeeting', {
    meetingId,
    title,
    startsAt: null,
    minutes: USUAL_MINUTES,
    inviteeIds,
  });
  const meeting = await fetchDocument(meetingsOf(company.id), meetingId);
  if (meeting) openPreview(meeting, 'video');
  return meeting;
}
