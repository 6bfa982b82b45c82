// ─── Meetings: whose camera is on, and who is heard ──────────────────────────

import type { Attendee, Presence } from '../model/meeting';
import { ENCRYPTED_CAMERAS, SWITCH_CAMERAS } from './limits';

export function nextTurn(presences: Presence[], field: 'cameraTurn' | 'speakingTurn'): number {
  return Math.max(0, ...presences.map((presence) => presence[field] ?? 0)) + 1;
}

function inTurnOrder(presences: Presence[], field: 'cameraTurn' | 'speakingTurn'): string[] {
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

export function isCameraLineFree(room: Attendee[]): boolean {
  return room.filter(({ lacksCameraLine }) => !lacksCameraLine).length < SWITCH_CAMERAS;
}
