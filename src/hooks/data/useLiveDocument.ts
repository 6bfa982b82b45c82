// ─── Hook: one live document that is kept on the device ──────────────────────

import { useMemo } from 'react';

import type { Collection, Identified } from '#domain/collection';
import { watchDocument, type Observer } from '../../services/data/documents';
import type { Listener } from '../../services/data/liveSources';
import { useLiveSource, type LiveStatus } from './useLiveSource';
import { useUnsentChanges } from './useUnsentChanges';

export interface LiveRow<Row> extends LiveStatus {
  /** Null while loading, and when there is no such document. */
  row: Row | null;
}

function connect<Row>(
  { collection, id }: { collection: Collection<Row>; id: string },
  observer: Observer<Row | null>,
): Listener {
  return { stop: watchDocument(collection, id, observer) };
}

export function useLiveDocument<Row extends Identified>(
  collection: Collection<Row> | null,
  id: string | null | undefined,
): LiveRow<Row> {
  const request = collection && id ? { collection, id } : null;
  const { value, loading, failure, retry } = useLiveSource(request, connect<Row>);
  const stored = useMemo(() => (value ? [value] : []), [value]);
  const [row = null] = useUnsentChanges<Row>(
    request && { from: request.collection, where: [['id', '==', request.id]] },
    stored,
  );
  return { row, loading, failure, retry };
}
