// ─── Navigation: the route table, which a browser fetches after the dialpad ───

import { use, useEffect } from 'react';
import { create } from 'zustand';

import { useIsOnline } from '../stores/networkStore';

export type RouteTable = typeof import('./routeTable');

const RETRY_AFTER_MS = 1000;

const useLoadedTable = create<{ table?: RouteTable }>(() => ({}));
let loading: Promise<RouteTable> | undefined;

export function loadRouteTable(): Promise<RouteTable> {
  loading ??= import('./routeTable').then(
    (table) => {
      useLoadedTable.setState({ table });
      return table;
    },
    (error) => {
      // React renders once more to see the failure, and must meet this same promise.
      setTimeout(() => (loading = undefined), RETRY_AFTER_MS);
      throw error;
    },
  );
  return loading;
}

/** Undefined until it has arrived, unless the component is to suspend until then. */
export function useRouteTable({ waitForIt }: { waitForIt: boolean }): RouteTable | undefined {
  const { table } = useLoadedTable();
  const online = useIsOnline();

  useEffect(() => {
    // Whoever needs a screen asks again, and reports the failure.
    if (online) loadRouteTable().catch(() => undefined);
  }, [online]);

  return table ?? (waitForIt ? use(loadRouteTable()) : undefined);
}
