// ─── Meetings: whose camera, screen, hand or voice has its turn ──────────────

import type { Attendee, Presence } from '../model/meeting';
import { ENCRYPTED_CAMERAS, SWITCH_CAMERAS } from './limits';

type Turn = 'cameraTurn' | 'speakingTurn' | 'screenTurn' | 'handTurn';

export function nextTurn(presences: Presence[], field: Turn): number {
  return Math.max(0, ...presences.map((presence) => presence[field] ?? 0)) + 1;
}

function inTurnOrder(presences: Presence[], field: Turn): string[] {
  return presences
    .filter((presence) => presence[field])
    .sort((a, b) => Number(a[field]) - Number(b[field]) || (a.id < b.id ? -1 : 1))
    .map(({ id }) => id);
}

/** Who must turn their camera off in an encrypted room. Every device works out the same people. */
export function surplusCameras(presences: Presence[]): string[] {
  return inTurnOrder(presences, 'cameraTurn').slice(ENCRYPTED_CAMERAS);
}

export function activeSpeaker(presences: Presence[]): string | undefined {
  const latestId = inTurnOrder(presences, 'speakingTurn').at(-1);
  return presences.find(({ id, micOn }) => id === latestId && micOn)?.id;
}

/** Whose screen the room sees. Of two who start together, every device picks the same one. */
export function presenterIn(presences: Presence[]): string | undefined {
  return inTurnOrder(presences, 'screenTurn')[0];
}

/** In the order that they went up. */
export function raisedHands(presences: Presence[]): string[] {
  return inTurnOrder(presences, 'handTurn');
}

export function isCameraLineFree(room: Attendee[]): boolean {
  return room.filter(({ lacksCameraLine }) => !lacksCameraLine).length < SWITCH_CAMERAS;
}

/**
 * Who gives up their video line when a full room's presenter has none: somebody whose camera is
 * off if possible, and otherwise the latest to join.
 */
export function lineLender(room: Attendee[], presences: Presence[]): string | undefined {
  const presenter = room.find(({ id }) => id === presenterIn(presences));
  if (!presenter?.lacksCameraLine || isCameraLineFree(room)) return undefined;

  const onCamera = inTurnOrder(presences, 'cameraTurn');
  const holders = room
    .filter(({ lacksCameraLine }) => !lacksCameraLine)
    .sort((a, b) => b.joinedAt - a.joinedAt);
  return (holders.find(({ id }) => !onCamera.includes(id)) ?? holders[0])?.id;
}
