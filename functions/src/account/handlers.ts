// ─── Account: handlers ───────────────────────────────────────────────────────

import type { accountOperations } from '#domain/api/account';
import { USERS } from '#domain/model/user';
import { refTo } from '../core/database';
import type { Handlers } from '../core/handlers';
import { sendPasswordReset } from './passwordReset';

export const accountHandlers: Handlers<typeof accountOperations> = {
  requestPasswordReset: ({ email }) => sendPasswordReset(email),

  async acceptInvitation(_input, caller) {
    await refTo(USERS, caller.id).update({ invitedAt: null });
  },
};
