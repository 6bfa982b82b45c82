// ─── Meetings: opening one's preview ─────────────────────────────────────────

import { randomUUID } from 'expo-crypto';

import type { Meeting, MeetingOutline } from '#domain/model/meeting';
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
import { beforeSignOut } from '../session/session';
import { openCamera, openMicrophone } from './devices';
import { leave } from './leaving';
import { watchMeeting } from './roomWatch';

function requireFreeDevice(): void {
  if (isOnCall()) throw new Refusal('failed-precondition', 'Finish your call first.');
  if (useMeetingStore.getState().visit)
    throw new Refusal('failed-precondition', 'Leave your current meeting first.');
}

type Visitor = Pick<Visit, 'userId' | 'name' | 'isGuest'>;

function signedInVisitor(): Visitor {
  const { id, displayName } = currentAccount().user;
  return { userId: id, name: displayName, isGuest: false };
}

function newVisit(meeting: MeetingOutline, way: Visit['way'], visitor: Visitor): Visit {
  return {
    id: randomUUID(),
    ...visitor,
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

export function beginVisit(
  meeting: MeetingOutline,
  way: Visit['way'],
  visitor: Visitor = signedInVisitor(),
): Visit {
  requireFreeDevice();
  const visit = newVisit(meeting, way, visitor);
  useMeetingStore.setState({ visit });
  followVisit(visit.id, { over: beforeSignOut(() => leave(visit.id)) });
  void openDevices(visit);
  return visit;
}

/** For the meeting that this device is in already, it brings the room back. */
export function openPreview(meeting: Meeting, way: Visit['way']): void {
  const current = useMeetingStore.getState().visit;
  if (current?.meeting.id === meeting.id) changeVisit(current.id, { minimised: false });
  else watchMeeting(beginVisit(meeting, way));
}
