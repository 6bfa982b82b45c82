// ─── Handlers: conversations and tasks ───────────────────────────────────────

import type { chatOperations } from '../../../domain/api/chat';
import type { Handlers } from '../core/handlers';

export const chatHandlers: Handlers<typeof chatOperations> = {};
