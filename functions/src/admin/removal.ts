// ─── Admin: removing a person, or withdrawing their invitation ───────────────

import type { RemovalInput } from '#domain/api/admin/people';
import { unsentInvitationsOf } from '#domain/model/invitation';
import { USERS, type User } from '#domain/model/user';
import { vacatedListing } from '#domain/people';
import { greetingsOwnedBy } from '#domain/queries/voicemail';
import { voidPasswordCodes } from '../account/passwordCodes';
import { forgetSignInsOf } from '../account/signIns';
import { forgetMobileCodes } from '../callControl/mobileNumber';
import { disconnectUser } from '../calls/disconnectUser';
import { removeFromConversations } from '../chat/people';
import { allOf } from '../core/allOf';
import { refTo } from '../core/database';
import { logFailure } from '../core/log';
import { addJob } from '../jobs/addJob';
import { eraseAll } from '../media/purge';
import { RELEASE_MEETINGS } from '../meetings/leavers';
import { forgetDevicesOf } from '../push/registrations';
import { makeChange } from './changeLog';
import { reviseExtension, vacateExtension } from './extensionWrites';
import { handOver, planHandOver } from './handOver';
import { requireColleague } from './lookups';
import { extensionHeldBy, requireAnotherAdmin } from './people';
import { closeSignInAccount } from './signInAccounts';

/** Safe to repeat. One service being down does not hold up the others. */
export function cutOff(user: User): Promise<void> {
  return allOf([
    closeSignInAccount(user.id),
    disconnectUser(user),
    voidPasswordCodes(user.id),
    forgetSignInsOf(user.id),
    forgetDevicesOf(user.id),
    forgetMobileCodes(user.id),
    removeFromConversations(user),
    eraseAll(greetingsOwnedBy(user.companyId, user.id), ({ mediaKey }) => [mediaKey]),
  ]);
}

/** Their extension stays behind as a spare, with its voicemail and call history. */
export async function removePerson(
  { userId, successorId }: RemovalInput,
  admin: User,
): Promise<void> {
  const { removed } = await makeChange(admin, 'person', async (scope) => {
    const user = await requireColleague(scope, userId);
    await requireAnotherAdmin(scope, user);
    const extension = await extensionHeldBy(scope, user);
    const plan =
      extension && successorId ? await planHandOver(scope, extension, successorId) : null;

    if (extension) {
      await vacateExtension(scope, extension);
      reviseExtension(scope, extension, vacatedListing(extension.name));
    }
    if (plan) handOver(scope, plan);
    scope.transaction.delete(refTo(USERS, userId));
    scope.transaction.delete(refTo(unsentInvitationsOf(scope.companyId), userId));
    const releaseMeetings = addJob(scope.transaction, RELEASE_MEETINGS, {
      companyId: scope.companyId,
      userId,
      email: user.email,
      successorUserId: plan?.successor.userId ?? null,
    });

    const deed = user.invitedAt ? 'Withdrew the invitation to' : 'Removed';
    const takenOver = plan ? `; ${plan.successor.name} takes over` : '';
    return {
      removed: user,
      summary: `${deed} ${user.displayName} (${user.email})${takenOver}`,
      firstTries: [releaseMeetings],
    };
  });

  // The `finishRemoval` trigger tries again until whatever fails here has been done.
  await cutOff(removed).catch((error) => logFailure('A removal is unfinished', error, { userId }));
}
