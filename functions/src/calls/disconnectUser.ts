// ─── Calls: cutting off someone who leaves or loses their extension ──────────

import type { User } from '../../../domain/model/user';
import { unlinkDeskPhone } from './deskPhones';
import { findAccounts, revokeAccounts } from './sipAccounts';

/** Takes the user as they were before the change. Repeating it does no harm. */
export async function disconnectUser(user: User): Promise<void> {
  await unlinkDeskPhone(user);
  await revokeAccounts(await findAccounts(user.id));
}
