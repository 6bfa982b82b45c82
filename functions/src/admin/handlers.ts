// ─── Handlers: company administration ────────────────────────────────────────

import type { adminOperations } from '../../../domain/api/admin';
import type { Handlers } from '../core/handlers';

export const adminHandlers: Handlers<typeof adminOperations> = {};
