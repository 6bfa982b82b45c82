// ─── Routes: fax ─────────────────────────────────────────────────────────────

import type { Routes } from '../route';

export type FaxParams = Record<never, undefined>;

export const faxRoutes: Routes<FaxParams> = {};
