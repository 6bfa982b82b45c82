// ─── Navigation: how a route is declared ─────────────────────────────────────

import type { ComponentType } from 'react';

/** Parameters travel in a link, so they are ids and other short strings. */
type Params = Record<string, string | undefined> | undefined;

export type Routes<List extends Record<string, Params>> = {
  [Name in keyof List]: { path: string; screen: ComponentType };
};
