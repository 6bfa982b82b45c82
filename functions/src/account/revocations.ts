// ─── Account: following a reset that was made in Firebase itself ─────────────

import { millisecondsInHour, millisecondsInSecond } from 'date-fns/constants';
import type { ListUsersResult, UserRecord } from 'firebase-admin/auth';

import { USERS } from '#domain/model/user';
import { logChange } from '../admin/changeLog';
import { resume } from '../core/bookmarks';
import { auth, findRow } from '../core/database';
import { endEverySignIn } from './signOut';

const ACCOUNTS_PER_PAGE = 1000;
/** Several runs see each revocation, so one that fails loses nothing. */
const LOOK_BACK_MS = millisecondsInHour;

/** To the second. Firebase sets it when an account is made, and at each new password. */
function revokedAtOf({ tokensValidAfterTime }: UserRecord): number {
  return new Date(tokensValidAfterTime ?? 0).getTime();
}

/** Firebase only stops renewing tokens, which would leave a lost phone its line and its pushes. */
export async function followRevocation(account: UserRecord): Promise<void> {
  const revokedAt = revokedAtOf(account);
  if (revokedAt <= Date.parse(account.metadata.creationTime)) return;

  const user = await findRow(USERS, account.uid);
  if (!user || revokedAt <= (user.endedSignIns?.everywhere?.at ?? 0)) return;

  const endOfThatSecond = Math.min(revokedAt + millisecondsInSecond, Date.now());
  if (await endEverySignIn(user.id, 'password', endOfThatSecond)) {
    await logChange(user, 'person', `The password of ${user.displayName} was reset in Firebase`);
  }
}

async function* accountsFrom(firstToken: string | undefined): AsyncGenerator<ListUsersResult> {
  let pageToken = firstToken;
  do {
    const page = await auth.listUsers(ACCOUNTS_PER_PAGE, pageToken);
    yield page;
    ({ pageToken } = page);
  } while (pageToken);
}

/** Firebase has no trigger for a reset, and nobody need sign in after one. */
export async function followRecentRevocations(): Promise<void> {
  for await (const { users } of resume('revocations', accountsFrom, (page) => page.pageToken)) {
    const recent = users.filter((account) => revokedAtOf(account) > Date.now() - LOOK_BACK_MS);
    await Promise.all(recent.map(followRevocation));
  }
}
