// ─── Meetings: whose camera is on, who is speaking, and how sharp ────────────

import type { Attendee, Presence } from '../model/meeting';
import { ENCRYPTED_CAMERAS } from './limits';

export interface PictureLimit {
  /** Pixels on the shorter side. */
  lines: number;
  bitsPerSecond: number;
}

const SMALLEST: PictureLimit = { lines: 180, bitsPerSecond: 150_000 };

/** An encrypted room steps down sooner, since a phone then encodes once for each viewer. */
const LADDER: (PictureLimit & { mostPeople: number; mostEncrypted: number })[] = [
  { lines: 720, bitsPerSecond: 1_500_000, mostPeople: 3, mostEncrypted: 2 },
  { lines: 540, bitsPerSecond: 800_000, mostPeople: 5, mostEncrypted: 3 },
  { lines: 360, bitsPerSecond: 400_000, mostPeople: 9, mostEncrypted: 4 },
];

export function pictureLimit(
  people: number,
  isEncrypted: boolean,
  isLinkPoor: boolean,
): PictureLimit {
  if (isLinkPoor) return SMALLEST;
  return (
    LADDER.find((rung) => people <= (isEncrypted ? rung.mostEncrypted : rung.mostPeople)) ??
    SMALLEST
  );
}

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

export function switchMayMute({ way, asksToUnmute = false }: Attendee): boolean {
  return way === 'phone' || asksToUnmute;
}
