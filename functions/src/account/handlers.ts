// ─── Account: handlers ───────────────────────────────────────────────────────

import type { accountOperations } from '#domain/api/account';
import { USERS } from '#domain/model/user';
import { refTo } from '../core/database';
import type { Handlers } from '../core/handlers';
import { choosePassword } from './choosePassword';
import { requireValidCode, voidPasswordCodes } from './passwordCodes';
import { sendPasswordReset } from './passwordReset';
import { describeDevice } from './signIns';
import { signOutDevice } from './signOut';

export const accountHandlers: Handlers<typeof accountOperations> = {
  requestPasswordReset: ({ email }) => sendPasswordReset(email),
  checkPasswordCode: async ({ code }) => ({ email: (await requireValidCode(code)).user.email }),
  choosePassword: ({ code, password }) => choosePassword(code, password),
  describeDevice,
  signOutDevice: ({ signInId }, caller) => signOutDevice(caller.id, signInId),

  async acceptInvitation(_input, caller) {
    await refTo(USERS, caller.id).update({ invitedAt: null });
    // Someone who came in through company sign-in has not used their link.
    await voidPasswordCodes(caller.id, ['invitation']);
  },
};
