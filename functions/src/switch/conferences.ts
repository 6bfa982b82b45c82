// ─── Switch: conference rooms ────────────────────────────────────────────────

import { ami } from './ami';
import { liveLegs } from './legs';

export async function conferenceSize(room: string): Promise<number> {
  const { rows } = await ami('ConfbridgeListRooms');
  return Number(rows.find(({ Conference }) => Conference === room)?.Parties ?? 0);
}

export async function muteInConference(room: string, legId: string, muted: boolean): Promise<void> {
  const leg = (await liveLegs()).find(({ id }) => id === legId);
  if (!leg) return;
  await ami(muted ? 'ConfbridgeMute' : 'ConfbridgeUnmute', { Conference: room, Channel: leg.name });
}
