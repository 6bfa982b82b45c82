// ─── Handlers: carrier calls and mid-call commands ───────────────────────────

import type { callControlOperations } from '../../../domain/api/callControl';
import type { Handlers } from '../core/handlers';

export const callControlHandlers: Handlers<typeof callControlOperations> = {};
