// ─── Handlers: meetings and conferences ──────────────────────────────────────

import type { meetingsOperations } from '../../../domain/api/meetings';
import type { Handlers } from '../core/handlers';

export const meetingsHandlers: Handlers<typeof meetingsOperations> = {};
