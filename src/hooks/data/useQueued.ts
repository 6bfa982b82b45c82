// ─── Hook: the send queue's items of one kind ────────────────────────────────

import { useShallow } from 'zustand/react/shallow';

import type { InputOf, OperationName } from '#domain/api/catalogue';
import type { QueuedItem, QueuedKind } from '../../services/sendQueue/queuedItem';
import { useSendQueueStore } from '../../stores/sendQueueStore';

function ofKind<Kind extends QueuedKind>(items: QueuedItem[], kind: Kind): QueuedItem<Kind>[] {
  return items.filter((item) => item.kind === kind) as QueuedItem<Kind>[];
}

export function useQueued<Kind extends QueuedKind>(kind: Kind): QueuedItem<Kind>[] {
  return useSendQueueStore(useShallow(({ items }) => ofKind(items, kind)));
}

/** The waiting inputs of one operation, oldest first, so that a list can show their effect early. */
export function useQueuedInputs<Name extends OperationName>(name: Name): InputOf<Name>[] {
  return useSendQueueStore(
    useShallow(({ items }) =>
      ofKind(items, 'operation')
        .filter(({ payload }) => payload.name === name)
        .map(({ payload }) => payload.input as InputOf<Name>),
    ),
  );
}
