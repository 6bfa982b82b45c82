// ─── Meeting room: what each tile shows ──────────────────────────────────────

import { activeSpeaker } from '../../../../domain/meetings/room';
import type { Attendee } from '../../../../domain/model/meeting';
import { isHeard } from '../../../services/meetings/feed';
import type { Visit } from '../../../stores/meetingStore';

export interface Face {
  id: string;
  name: string;
  isOwn: boolean;
  track: MediaStreamTrack | undefined;
  mirrored: boolean;
  muted: boolean;
  speaking: boolean;
}

function isSpeaking({ attendees, presences }: Visit, userId: string): boolean {
  return attendees.length > 1 && activeSpeaker(presences ?? []) === userId;
}

export function ownFace(visit: Visit, name: string): Face {
  return {
    id: visit.userId,
    name,
    isOwn: true,
    track: visit.camera?.getVideoTracks()[0],
    mirrored: visit.facing === 'user',
    muted: !isHeard(visit),
    speaking: isSpeaking(visit, visit.userId),
  };
}

function faceOf(visit: Visit, { id, name, legId }: Attendee): Face {
  const presence = visit.presences?.find((each) => each.id === id);
  const track = visit.pictures[visit.route === 'direct' ? id : (legId ?? '')];
  return {
    id,
    name,
    isOwn: false,
    track: presence?.cameraTurn ? track : undefined,
    mirrored: false,
    muted: presence?.micOn === false,
    speaking: isSpeaking(visit, id),
  };
}

/** By name, so that nobody moves when they reconnect or speak. */
export function otherFaces(visit: Visit): Face[] {
  return visit.attendees
    .filter(({ id }) => id !== visit.userId)
    .sort((a, b) => a.name.localeCompare(b.name))
    .map((attendee) => faceOf(visit, attendee));
}
