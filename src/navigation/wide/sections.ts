// ─── Wide layout: the current section, and its lists ─────────────────────────

import { getFocusedRouteNameFromRoute } from '@react-navigation/native';

import { WIDE } from '../../theme/metrics';
import type { StackParams, StackState } from '../route';
import type { TabName } from '../tabs';

export type Section = TabName | 'Admin';

/** Admin goes a level deeper than a tab: its menu, then a list, then one of the list's items. */
export const ADMIN_LISTS: { list: keyof StackParams; item: keyof StackParams }[] = [
  { list: 'AdminCallLog', item: 'AdminCall' },
  { list: 'AdminPeople', item: 'AdminPerson' },
  { list: 'AdminExtensions', item: 'AdminExtension' },
  { list: 'AdminNumbers', item: 'AdminNumber' },
  { list: 'AdminReceptionists', item: 'AdminReceptionist' },
  { list: 'AdminQueues', item: 'AdminQueue' },
  { list: 'AdminRotas', item: 'AdminRota' },
  { list: 'AdminBoxes', item: 'AdminBox' },
  { list: 'AdminGreetings', item: 'AdminGreeting' },
  { list: 'AdminHoldMusic', item: 'AdminTrack' },
];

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

  const next = admin + 1;
  const isList = ADMIN_LISTS.some(({ list }) => list === state.routes[next]?.name);
  if (!isList || next === state.index) return [admin];
  return width >= TWO_LISTS_FROM ? [admin, next] : [next];
}
