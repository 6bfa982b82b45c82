// ─── Routes: chat ────────────────────────────────────────────────────────────

import type { Routes } from '../route';

export type ChatParams = Record<never, undefined>;

export const chatRoutes: Routes<ChatParams> = {};
