// ─── Push: who is spared an alert, by a mute, quiet hours or Away ────────────

import { inGroupsOf } from '#domain/admin/groups';
import { MOST_VALUES_IN_A_FILTER, type Query } from '#domain/collection';
import type { AlertKind, Audience } from '#domain/push';
import { extensionsAwayAt, usersWhoMuted, usersWithQuietHours } from '#domain/queries/push';
import { isQuietAt } from '#domain/quietHours';
import { awayAt } from '#domain/status';
import { findRows } from '../core/database';

async function findAmong<Row>(
  userIds: string[],
  query: (group: string[]) => Query<Row>,
): Promise<Row[]> {
  const groups = inGroupsOf(MOST_VALUES_IN_A_FILTER, userIds);
  return (await Promise.all(groups.map((group) => findRows(query(group), group.length)))).flat();
}

/** Asks for those who may not want it, so that nobody else's document is read. */
async function wanting(kind: AlertKind, userIds: string[], now: number): Promise<string[]> {
  const [muters, withQuietHours, away] = await Promise.all([
    findAmong(userIds, (group) => usersWhoMuted(kind, group)),
    findAmong(userIds, usersWithQuietHours),
    findAmong(userIds, (group) => extensionsAwayAt(now, group)),
  ]);
  const quiet = withQuietHours.filter(({ preferences }) => isQuietAt(preferences.quietHours, now));
  const sparedIds = new Set([
    ...[...muters, ...quiet].map(({ id }) => id),
    ...away.filter((extension) => awayAt(extension, now)).map(({ userId }) => userId),
  ]);
  return userIds.filter((id) => !sparedIds.has(id));
}

/** Leaves each user only in the first audience whose kind they accept now. */
export async function willing(audiences: Audience[], now: number): Promise<Audience[]> {
  const placedIds = new Set<string>();
  const narrowed: Audience[] = [];
  for (const audience of audiences) {
    const unplaced = [...new Set(audience.userIds)].filter((id) => !placedIds.has(id));
    const userIds = audience.kind ? await wanting(audience.kind, unplaced, now) : unplaced;
    for (const id of userIds) placedIds.add(id);
    narrowed.push({ ...audience, userIds });
  }
  return narrowed;
}
