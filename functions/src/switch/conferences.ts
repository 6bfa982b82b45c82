// ─── Switch: conference rooms ────────────────────────────────────────────────

import { ami } from './ami';
import { liveLegs } from './legs';

interface Bridge {
  name: string;
  people: number;
}

/** A room and its halls. In the room only the halls' links are marked; in a hall, only people. */
async function bridgesOf(controlUrl: string, room: string): Promise<Bridge[]> {
  const { rows } = await ami(controlUrl, 'ConfbridgeListRooms');
  return rows.flatMap(({ Conference: name = '', Parties, Marked = '0' }) => {
    if (name === room) return { name, people: Number(Parties) - Number(Marked) };
    return name.startsWith(`${room}+`) ? { name, people: Number(Marked) } : [];
  });
}

export async function conferenceSize(controlUrl: string, room: string): Promise<number> {
  return (await bridgesOf(controlUrl, room)).reduce((sum, { people }) => sum + people, 0);
}

export async function muteInConference(
  controlUrl: string,
  room: string,
  legId: string,
  muted: boolean,
): Promise<void> {
  const leg = (await liveLegs(controlUrl)).find(({ id }) => id === legId);
  if (!leg) return;

  const action = muted ? 'ConfbridgeMute' : 'ConfbridgeUnmute';
  for (const { name } of await bridgesOf(controlUrl, room)) {
    if ((await ami(controlUrl, action, { Conference: name, Channel: leg.name })).succeeded) return;
  }
}
