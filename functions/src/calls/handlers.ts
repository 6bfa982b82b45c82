// ─── Handlers: SIP accounts and call routing ─────────────────────────────────

import type { callsOperations } from '../../../domain/api/calls';
import type { Handlers } from '../core/handlers';

export const callsHandlers: Handlers<typeof callsOperations> = {};
