// ─── Admin: carries a person's new name to wherever it is copied ─────────────

import { USERS } from '#domain/model/user';
import { userKeys } from '#domain/people';
import { nameField } from '#domain/schemas/fields';
import { renameInConversations } from '../chat/people';
import { database, findRow, refTo } from '../core/database';
import { writeChange } from './changeLog';
import { reviseExtension } from './extensionWrites';
import { extensionHeldBy } from './people';

/** Reads the name afresh, since triggers repeat and arrive out of order. */
export async function spreadName(userId: string, formerName: string): Promise<void> {
  const renamed = await database.runTransaction(async (transaction) => {
    const stored = await findRow(USERS, userId, transaction);
    const name = nameField.safeParse(stored?.displayName).data;
    if (!stored || !name) return undefined;

    const user = { ...stored, displayName: name };
    const scope = { companyId: user.companyId, transaction };
    const extension = await extensionHeldBy(scope, user);
    if (extension) reviseExtension(scope, extension, { name });
    transaction.update(refTo(USERS, userId), { ...userKeys(user), loggedName: name });

    // An admin's rename is logged as it is made, so any other is the person's own.
    const { loggedName = formerName } = stored;
    if (loggedName !== name) {
      writeChange(transaction, user, 'person', `${loggedName} changed their name to ${name}`);
    }
    return user;
  });
  if (renamed) await renameInConversations(renamed);
}
