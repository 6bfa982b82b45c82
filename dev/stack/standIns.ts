// ─── Dev stack: the stand-in servers, one folder each ────────────────────────

import { readdirSync } from 'node:fs';

import { fromRoot } from '#scripts/paths';
import type { StartPart } from './context';

/** Each folder of dev/servers exports `start` from its start.ts. */
export function standIns({ except = [] }: { except?: readonly string[] } = {}): StartPart[] {
  return readdirSync(fromRoot('dev/servers'))
    .filter((name) => !except.includes(name))
    .map((name) => async (context) => {
      const server: { start: StartPart } = await import(fromRoot('dev/servers', name, 'start.ts'));
      return server.start(context);
    });
}
