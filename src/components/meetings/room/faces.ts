// ─── Meeting room: what each tile shows ─────────────────────────────────────

import { CALLER_TILES } from '#domain/meetings/limits';
import { activeSpeaker } from '#domain/meetings/room';
import type { Attendee } from '#domain/model/meeting';
import { isHeard } from '../../../services/meetings/soundFeed';
import type { Visit } from '../../../stores/meetingStore';
import type { IconName } from '../../../theme/iconName';

export interface Face {
  id: string;
  name: string;
  /** For a narrow tile, if not the first name. */
  shortName?: string;
  /** Shown in place of initials. */
  icon?: IconName;
  isOwn?: boolean;
  isGuest?: boolean;
  handRaised?: boolean;
  picture?: MediaStream;
  mirrored?: boolean;
  state: 'connecting' | 'muted' | 'speaking' | null;
}

/** A guest typed their own name, so it never shows unmarked. */
export function markedName({ name, isGuest }: Pick<Attendee, 'name' | 'isGuest'>): string {
  return isGuest ? `${name} (guest)` : name;
}

export function isMuted({ presences }: Visit, attendee: Attendee): boolean {
  if (attendee.mutedByHostAt !== null) return true;
  return presences?.find(({ id }) => id === attendee.id)?.micOn === false;
}

/** What comes on somebody's video line: their camera, or their screen while they share it. */
export function videoOf(visit: Visit, { id, legId }: Attendee): MediaStream | undefined {
  return visit.switchPictures[legId ?? ''] ?? visit.directPictures[id];
}

function voiceOf({ attendees, presences }: Visit, userId: string, muted: boolean): Face['state'] {
  if (muted) return 'muted';
  return attendees.length > 1 && activeSpeaker(presences ?? []) === userId ? 'speaking' : null;
}

export function ownFace(visit: Visit): Face {
  return {
    id: visit.userId,
    name: visit.name,
    isOwn: true,
    handRaised: visit.handRaised,
    picture: visit.camera ?? undefined,
    mirrored: visit.facing === 'user',
    state: voiceOf(visit, visit.userId, !isHeard(visit)),
  };
}

function faceOf(visit: Visit, attendee: Attendee): Face {
  const { id, name, isGuest, way, userId } = attendee;
  const presence = visit.presences?.find((each) => each.id === id);
  const picture = videoOf(visit, attendee);
  const isOutOfReach = visit.route === 'direct' && !picture;
  return {
    id,
    name,
    // An outside caller's name ends with the digits that tell them apart.
    shortName: userId ? undefined : name.split(' ').at(-1),
    icon: way === 'phone' ? 'call' : undefined,
    isGuest,
    handRaised: Boolean(presence?.handTurn),
    picture: presence?.cameraTurn ? picture : undefined,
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

/** When there are more callers than tiles for them, the last tile counts the rest. */
export function callerFaces(visit: Visit, people: number): Face[] {
  // Somebody who changes from audio to video is in both lists for a moment.
  const inRoom = [visit.userId, ...visit.attendees.map(({ id }) => id)];
  const faces = visit.callers
    .filter(({ id }) => !inRoom.includes(id))
    .map((caller) => faceOf(visit, caller));
  const callers = people - visit.attendees.length;
  if (faces.length < CALLER_TILES || callers <= CALLER_TILES) return faces;

  const shown = faces.slice(0, CALLER_TILES - 1);
  const rest = callers - shown.length;
  return [
    ...shown,
    { id: 'rest', name: `${rest} more`, shortName: `+${rest}`, icon: 'people', state: null },
  ];
}
