// ─── Meeting room: what each tile shows ──────────────────────────────────────

import { activeSpeaker } from '#domain/meetings/room';
import type { Attendee } from '#domain/model/meeting';
import { isHeard } from '../../../services/meetings/soundFeed';
import type { Visit } from '../../../stores/meetingStore';

export interface Face {
  id: string;
  name: string;
  isOwn: boolean;
  picture: MediaStream | undefined;
  mirrored: boolean;
  state: 'connecting' | 'muted' | 'speaking' | null;
}

export function isMuted({ presences }: Visit, attendee: Attendee): boolean {
  if (attendee.mutedByHostAt !== null) return true;
  return presences?.find(({ id }) => id === attendee.id)?.micOn === false;
}

function voiceOf({ attendees, presences }: Visit, userId: string, muted: boolean): Face['state'] {
  if (muted) return 'muted';
  return attendees.length > 1 && activeSpeaker(presences ?? []) === userId ? 'speaking' : null;
}

export function ownFace(visit: Visit, name: string): Face {
  return {
    id: visit.userId,
    name,
    isOwn: true,
    picture: visit.camera ?? undefined,
    mirrored: visit.facing === 'user',
    state: voiceOf(visit, visit.userId, !isHeard(visit)),
  };
}

function faceOf(visit: Visit, attendee: Attendee): Face {
  const { id, name, legId } = attendee;
  const presence = visit.presences?.find((each) => each.id === id);
  const picture = visit.switchPictures[legId ?? ''] ?? visit.directPictures[id];
  const isOutOfReach = visit.route === 'direct' && !picture;
  return {
    id,
    name,
    isOwn: false,
    picture: presence?.cameraTurn ? picture : undefined,
    mirrored: false,
    state: isOutOfReach ? 'connecting' : voiceOf(visit, id, isMuted(visit, attendee)),
  };
}

/** By name, so that nobody moves when they reconnect or speak. */
export function otherFaces(visit: Visit): Face[] {
  return visit.attendees
    .filter(({ id }) => id !== visit.userId)
    .sort((a, b) => a.name.localeCompare(b.name))
    .map((attendee) => faceOf(visit, attendee));
}
