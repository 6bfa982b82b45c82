// ─── Handlers: signed media URLs ─────────────────────────────────────────────

import type { mediaOperations } from '../../../domain/api/media';
import type { Handlers } from '../core/handlers';

export const mediaHandlers: Handlers<typeof mediaOperations> = {};
