// ─── Navigation: one of the route table's fixed screens ──────────────────────

import { createElement, type ComponentType, type ReactNode } from 'react';

import { useRouteTable, type RouteTable } from './useRouteTable';

type FixedScreens = RouteTable['FIXED_SCREENS'];

export function fixedScreen<Name extends keyof FixedScreens>(
  name: Name,
): ReturnType<FixedScreens[Name]> {
  function FixedScreen(props: object): ReactNode {
    const table = useRouteTable({ waitForIt: true });
    return table && createElement(table.FIXED_SCREENS[name]() as ComponentType, props);
  }
  return FixedScreen as ReturnType<FixedScreens[Name]>;
}
