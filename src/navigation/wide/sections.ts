// ─── Wide layout: the current section, and its lists ─────────────────────────

import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

import { WIDE } from '../../theme/metrics';
import type { StackState } from '../route';
import type { TabName } from '../tabs';

export type Section = TabName | 'Admin';

const TWO_LISTS_FROM = WIDE.rail + 2 * WIDE.list + WIDE.leastDetail;

function adminIndexIn({ routes }: StackState): number {
  return routes.findLastIndex(({ name }) => name === 'Admin');
}

export function sectionOf(state: StackState): Section {
  if (adminIndexIn(state) >= 0) return 'Admin';
  const [tabs] = state.routes;
  return ((tabs && getFocusedRouteNameFromRoute(tabs)) ?? 'Calls') as TabName;
}

/** The places in the stack of the screens that show as lists, from left to right. */
export function listsOf(state: StackState, width: number, hasTabs: boolean): number[] {
  const admin = adminIndexIn(state);
  if (admin < 0) return hasTabs ? [0] : [];

  // Admin goes a level deeper than a tab: its menu, then a list such as People, then one person.
  const list = admin + 1;
  if (state.index <= list) return [admin];
  return width >= TWO_LISTS_FROM ? [admin, list] : [list];
}
