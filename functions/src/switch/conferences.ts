// ─── Switch: conference rooms ────────────────────────────────────────────────

import { inBatches } from '../core/inBatches';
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
  legIds: string[],
  muted: boolean,
): Promise<string[]> {
  const legs = (await liveLegs(controlUrl)).filter(({ id }) => legIds.includes(id));
  const bridges = await bridgesOf(controlUrl, room);
  const action = muted ? 'ConfbridgeMute' : 'ConfbridgeUnmute';

  const failed = await inBatches('Muting a leg', legs, async (leg) => {
    for (const { name } of bridges) {
      if ((await ami(controlUrl, action, { Conference: name, Channel: leg.name })).succeeded)
        return;
    }
  });
  return failed.map(({ id }) => id);
}
