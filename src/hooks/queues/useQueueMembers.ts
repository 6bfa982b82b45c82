// ─── Hook: a queue’s members, with those who are free first ──────────────────

import { MOST_VALUES_IN_A_FILTER } from '#domain/collection';
import { presenceOf } from '#domain/contacts/presence';
import type { Queue } from '#domain/model/callHandling';
import type { Extension } from '#domain/model/extension';
import { isListed } from '#domain/people';
import { turningPointsOf } from '#domain/status';
import { statusOfAll, type LiveStatus } from '../data/useLiveSource';
import { useNowAcross } from '../data/useNowAcross';
import { useExtensionsAmong } from '../directory/useExtensionsAmong';

interface QueueMembers extends LiveStatus {
  free: Extension[];
  others: Extension[];
}

export function useQueueMembers({ memberExtensionIds: ids }: Queue): QueueMembers {
  // Two filters hold the largest queue.
  const parts = [
    useExtensionsAmong(ids.slice(0, MOST_VALUES_IN_A_FILTER)),
    useExtensionsAmong(ids.slice(MOST_VALUES_IN_A_FILTER)),
  ];
  const members = parts
    .flatMap(({ rows }) => rows.filter(isListed))
    .sort((one, other) => one.name.localeCompare(other.name));
  const now = useNowAcross(...members.flatMap(turningPointsOf));
  const free = members.filter((each) => each.takesQueueCalls && presenceOf(each, now) === 'free');
  return { ...statusOfAll(parts), free, others: members.filter((each) => !free.includes(each)) };
}
