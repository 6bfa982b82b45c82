// ─── Handlers: personal call handling ────────────────────────────────────────

import type { myPhoneOperations } from '#domain/api/myPhone';
import { extensionsOf } from '#domain/model/extension';
import { extensionIdOf } from '../core/caller';
import { refTo } from '../core/database';
import type { Handlers } from '../core/handlers';
import { changeAnsweringRules } from './changeAnsweringRules';

export const myPhoneHandlers: Handlers<typeof myPhoneOperations> = {
  async setCallHandling(switches, caller) {
    const id = extensionIdOf(caller);
    await refTo(extensionsOf(caller.companyId), id).update({ id, ...switches });
  },
  changeAnsweringRules,
};
