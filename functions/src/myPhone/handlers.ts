// ─── Handlers: personal call handling and greetings ──────────────────────────

import type { myPhoneOperations } from '../../../domain/api/myPhone';
import type { Handlers } from '../core/handlers';

export const myPhoneHandlers: Handlers<typeof myPhoneOperations> = {};
