// ─── Routes: admin ───────────────────────────────────────────────────────────

import type { Routes } from '../route';

export type AdminParams = Record<never, undefined>;

export const adminRoutes: Routes<AdminParams> = {};
