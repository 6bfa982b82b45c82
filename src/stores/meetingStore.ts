// ─── Store: the meeting that this device is in, or about to join ─────────────

import { create } from 'zustand';

import type { Attendee, Meeting, MeetingOutline, Presence } from '#domain/model/meeting';
import type { LinkQuality } from '../services/calling/machine/call';

export type DeviceTrouble = 'denied' | 'missing';
export type Route = 'switch' | 'direct';

/** One stay in a meeting, from its preview to leaving, through any number of reconnections. */
export interface Visit {
  id: string;
  /** Who this device is in the meeting. The room never asks the session, since a guest has none. */
  userId: string;
  name: string;
  isGuest: boolean;
  meeting: Meeting | MeetingOutline;
  /** For a meeting started on the spot, which is made only when its host joins. Safe to repeat. */
  makeMeeting?(): Promise<unknown>;
  way: 'video' | 'audio';
  /** Null during the preview. */
  joinedAt: number | null;
  /** When the server last gave this visit a seat, by its own clock. */
  seatedAt?: number;
  minimised: boolean;
  microphone: MediaStream | null;
  micOn: boolean;
  /** A phone call has the microphone and the speaker, and the camera rests. */
  paused: boolean;
  camera: MediaStream | null;
  /** While it is shared, it is sent in the camera's place. */
  screen: MediaStream | null;
  handRaised: boolean;
  facing: 'user' | 'environment';
  /** A camera that was chosen by name, which overrides `facing`. */
  cameraId?: string;
  microphoneTrouble: DeviceTrouble | null;
  cameraTrouble: DeviceTrouble | null;
  /** Those in the video room. */
  attendees: Attendee[];
  /** The first few of those who only have the sound. */
  callers: Attendee[];
  /** Null until the server has answered. */
  presences: Presence[] | null;
  /** Other people's video, by their leg's id. */
  switchPictures: Record<string, MediaStream>;
  /** By user id, for everybody to whom a direct connection is up. */
  directPictures: Record<string, MediaStream>;
  /** Where this device's media goes now. */
  route: Route | null;
  link: LinkQuality | null;
  securityCode: string | null;
}

export const useMeetingStore = create<{ visit: Visit | null }>(() => ({ visit: null }));

/** Undefined once that visit is over. */
export function visitNow(id: string): Visit | undefined {
  const { visit } = useMeetingStore.getState();
  return visit?.id === id ? visit : undefined;
}

/** Undefined for a guest, who has only its outline. */
export function wholeMeeting({ meeting }: Visit): Meeting | undefined {
  return 'audioBridgeCode' in meeting ? meeting : undefined;
}

export function ownSeat({ id, attendees }: Visit): Attendee | undefined {
  return attendees.find(({ visitId }) => visitId === id);
}

export function changeVisit(id: string, changes: Partial<Visit>): void {
  const visit = visitNow(id);
  const differs = Object.entries(changes).some(
    ([field, value]) => visit?.[field as keyof Visit] !== value,
  );
  if (visit && differs) useMeetingStore.setState({ visit: { ...visit, ...changes } });
}

interface VisitFollower {
  /** Called at once, and after every change. */
  changed?(visit: Visit): void;
  over?(): void;
}

/** Returns the function that stops following before the visit is over. */
export function followVisit(id: string, follower: VisitFollower): () => void {
  const stop = useMeetingStore.subscribe(look);

  function look(): void {
    const visit = visitNow(id);
    if (visit) return follower.changed?.(visit);
    stop();
    follower.over?.();
  }

  look();
  return stop;
}
