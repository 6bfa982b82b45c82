// ─── Routes: meetings ────────────────────────────────────────────────────────

import type { Routes } from '../route';

export type MeetingsParams = Record<never, undefined>;

export const meetingsRoutes: Routes<MeetingsParams> = {};
