// ─── Handlers: the support desk ──────────────────────────────────────────────

import type { supportOperations } from '../../../domain/api/support';
import type { Handlers } from '../core/handlers';

export const supportHandlers: Handlers<typeof supportOperations> = {};
