// ─── Routes: calls ───────────────────────────────────────────────────────────

import type { Routes } from '../route';

export type CallsParams = Record<never, undefined>;

export const callsRoutes: Routes<CallsParams> = {};
