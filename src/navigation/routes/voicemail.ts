// ─── Routes: voicemail ───────────────────────────────────────────────────────

import type { Routes } from '../route';

export type VoicemailParams = Record<never, undefined>;

export const voicemailRoutes: Routes<VoicemailParams> = {};
