// ─── Domain: which switch serves a company, and which has a meeting’s room ───

import type { Collection, Query } from './collection';
import type { Company } from './model/company';
import { FIRST_SWITCH, SWITCHES, type SwitchState } from './model/switch';
import { connectedAttendees } from './queries/switches';

interface Reader {
  find<Row>(collection: Collection<Row>, id: string): Promise<Row | undefined>;
  list<Row>(query: Query<Row>, limit: number): Promise<Row[]>;
}

type Placed = Pick<Company, 'switchIds'>;

export type ServingFirst<Item> = [serving: Item, ...others: Item[]];

export function switchIdsOf(company: Placed | undefined): string[] {
  return company?.switchIds ?? [FIRST_SWITCH];
}

export function hasStandby(company: Placed | undefined): boolean {
  return switchIdsOf(company).length > 1;
}

export function isInService({ isDraining, downSince }: SwitchState): boolean {
  return !isDraining && !downSince;
}

/** One that is down may have lost only its control port, and still have its phones and rooms. */
export function isRunning({ downSince, lastHeardAt }: SwitchState): boolean {
  return !downSince || (lastHeardAt ?? 0) > downSince;
}

function unfitness({ isDraining, downSince }: SwitchState): number {
  if (downSince) return 2;
  return isDraining ? 1 : 0;
}

/** Home comes before standby, unless it is less fit. A draining switch is better than a dead one. */
export function inServingOrder(
  company: Placed | undefined,
  states: (SwitchState | undefined)[],
): ServingFirst<SwitchState> {
  const own = switchIdsOf(company).map((id) => states.find((state) => state?.id === id) ?? { id });
  return own.sort((a, b) => unfitness(a) - unfitness(b)) as ServingFirst<SwitchState>;
}

/** With no standby there is no choice, so no state is read. */
export async function switchesInOrder(
  reader: Pick<Reader, 'find'>,
  company: Placed | undefined,
): Promise<ServingFirst<SwitchState>> {
  const ids = hasStandby(company) ? switchIdsOf(company) : [];
  return inServingOrder(company, await Promise.all(ids.map((id) => reader.find(SWITCHES, id))));
}

/** For a leg that Asterisk named, as it does all but those that the server originates. */
export function switchIdOfLeg(legId: string): string {
  return /^(\w+)-\d+\.\d+$/.exec(legId)?.[1] ?? FIRST_SWITCH;
}

/** A room stays where its people are. An empty one opens on the switch that serves the company. */
export async function switchIdOfRoom(
  reader: Reader,
  company: Placed & Pick<Company, 'id'>,
  meetingId: string,
): Promise<string> {
  const [serving, other] = await switchesInOrder(reader, company);
  if (!other || !isRunning(other)) return serving.id;

  const [somebody] = await reader.list(connectedAttendees(company.id, meetingId), 1);
  const isOnOther = somebody?.legId && switchIdOfLeg(somebody.legId) === other.id;
  return isOnOther ? other.id : serving.id;
}
