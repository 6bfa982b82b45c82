// ─── Hooks: what the server finds by looking through the set-up ──────────────

import { useState } from 'react';

import type { DeadEnd } from '#domain/admin/deadEnds';
import type { Reference } from '#domain/admin/references';
import { latestChanges } from '#domain/queries/admin';
import { useAccount } from '../../context/AccountContext';
import { useIsScreenShown } from '../../context/PaneContext';
import { perform } from '../../services/server';
import { useLiveList, type LiveRows } from '../data/useLiveList';
import { useAskedList } from './useAskedList';

/** Asks again after any admin's change, once the screen is in view. */
function useCheck<Row>(name: string, ask: () => Promise<Row[]>): LiveRows<Row> {
  const [lastChange] = useLiveList(latestChanges(useAccount().company.id), 1).rows;
  const isShown = useIsScreenShown();
  const [checkedId, setCheckedId] = useState(lastChange?.id);
  if (isShown && checkedId !== lastChange?.id) setCheckedId(lastChange?.id);

  return useAskedList([name, checkedId], ask, { isSteady: true });
}

export function useDeadEnds(): LiveRows<DeadEnd> {
  return useCheck('deadEnds', () => perform('listDeadEnds', {}));
}

export function useDependents(userId: string): LiveRows<Reference> {
  return useCheck(`dependents/${userId}`, () => perform('listDependents', { userId }));
}
