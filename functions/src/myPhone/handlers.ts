// ─── Handlers: personal call handling ────────────────────────────────────────

import type { myPhoneOperations } from '#domain/api/myPhone';
import type { Handlers } from '../core/handlers';
import { changeAnsweringRules } from './changeAnsweringRules';
import { setCallHandling } from './setCallHandling';

export const myPhoneHandlers: Handlers<typeof myPhoneOperations> = {
  setCallHandling,
  changeAnsweringRules,
};
