// ─── Hook: what the user wrote to a collection that they can no longer read ──

import type { Collection } from '#domain/collection';
import type { Unsent } from '../../services/data/unsent';
import { useUnsentStore } from '../../stores/unsentStore';

/** The fields of each unsent change, oldest first, for when there are no rows to show them on. */
export function useUnsentFields<Row>({
  path,
}: Collection<Row>): (Partial<Row> & { unsent: Unsent })[] {
  const changes = useUnsentStore((state) => state.changes[path]) ?? [];
  return changes.flatMap(({ fields, unsent }) =>
    unsent ? [{ ...(fields as Partial<Row>), unsent }] : [],
  );
}
