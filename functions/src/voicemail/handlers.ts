// ─── Handlers: voicemail ─────────────────────────────────────────────────────

import type { voicemailOperations } from '../../../domain/api/voicemail';
import type { Handlers } from '../core/handlers';

export const voicemailHandlers: Handlers<typeof voicemailOperations> = {};
