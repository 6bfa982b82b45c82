// ─── Routes: settings ────────────────────────────────────────────────────────

import type { Routes } from '../route';

export type SettingsParams = Record<never, undefined>;

export const settingsRoutes: Routes<SettingsParams> = {};
