// ─── Handlers: faxes ─────────────────────────────────────────────────────────

import type { faxOperations } from '../../../domain/api/fax';
import type { Handlers } from '../core/handlers';

export const faxHandlers: Handlers<typeof faxOperations> = {};
