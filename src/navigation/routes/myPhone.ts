// ─── Routes: myPhone ─────────────────────────────────────────────────────────

import type { Routes } from '../route';

export type MyPhoneParams = Record<never, undefined>;

export const myPhoneRoutes: Routes<MyPhoneParams> = {};
