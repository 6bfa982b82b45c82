// ─── Navigation: one entry of the route table ────────────────────────────────

import type { ParamListBase, StackNavigationState } from '@react-navigation/native';
import type { ComponentType } from 'react';

/** Parameters travel in a link, so they are ids and other short strings. */
type LinkParams = Record<string, string | undefined> | undefined;

export interface Route<Params = LinkParams> {
  path: string;
  /** A function, so that the screen's file runs only when the screen is first opened. */
  screen: () => ComponentType;
  /** Never set: it only carries the type. */
  params: Params;
}

export function route<Params extends LinkParams = undefined>(
  path: string,
  screen: () => ComponentType,
): Route<Params> {
  return { path, screen } as Route<Params>;
}

/** Each route's parameters by name. routeTable.ts declares them, so screens need not import it. */
export type StackParams = {
  [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name];
};

export type StackState = StackNavigationState<ParamListBase>;

/** The admin screens that open without being told which item to show. */
export type AdminDoor = {
  [Name in keyof StackParams]: undefined extends StackParams[Name] ? Name : never;
}[keyof StackParams & `Admin${string}`];
