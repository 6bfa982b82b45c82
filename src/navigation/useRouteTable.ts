// ─── Navigation: the route table, which a phone has from the start ───────────

import * as routeTable from './routeTable';

export type RouteTable = typeof routeTable;

export function useRouteTable(_options: { waitForIt: boolean }): RouteTable | undefined {
  return routeTable;
}

export async function loadRouteTable(): Promise<RouteTable> {
  return routeTable;
}
