// ─── Admin: inviting a person ────────────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import { ADDRESS_USED_ELSEWHERE } from '#domain/admin/importPlan';
import type { InvitationInput } from '#domain/api/admin/people';
import { unsentInvitationsOf } from '#domain/model/invitation';
import { USERS, type User } from '#domain/model/user';
import { newUser } from '#domain/people';
import { usersWithEmail } from '#domain/queries/account';
import { Refusal } from '#domain/refusal';
import { findRows, refTo } from '../core/database';
import { makeChange, type Actor, type Logged, type Scope } from './changeLog';
import { sendInvitation, trySendingInvitation } from './invitationMail';
import { companyOf, requireColleague } from './lookups';
import { giveExtension } from './people';

type Invitee = Pick<User, 'email' | 'displayName' | 'role'>;

export function invitedUser(companyId: string, { email, displayName, role }: Invitee): User {
  return newUser({ id: randomUUID(), companyId, email, displayName, role, invitedAt: Date.now() });
}

export function storeInvitedUser({ companyId, transaction }: Scope, user: User): void {
  transaction.create(refTo(USERS, user.id), user);
  transaction.create(refTo(unsentInvitationsOf(companyId), user.id), { id: user.id });
}

export async function addInvitedPerson(
  scope: Scope,
  input: InvitationInput,
): Promise<Logged & { user: User }> {
  const [namesake] = await findRows(usersWithEmail(input.email), 1, scope.transaction);
  if (namesake) {
    const message =
      namesake.companyId === scope.companyId
        ? `${namesake.displayName} already has that address.`
        : ADDRESS_USED_ELSEWHERE;
    throw new Refusal('already-exists', message, { field: 'email' });
  }

  const invited = invitedUser(scope.companyId, input);
  const extension = await giveExtension(scope, invited, undefined, input);
  const user = { ...invited, extensionId: extension?.id ?? null };
  storeInvitedUser(scope, user);

  const onExtension = extension ? `, on extension ${extension.number}` : '';
  return { user, summary: `Invited ${user.displayName} as an ${user.role}${onExtension}` };
}

export async function invitePerson(
  input: InvitationInput,
  inviter: Actor,
): Promise<{ mailed: boolean }> {
  const company = await companyOf(inviter);
  const { user } = await makeChange(inviter, 'person', (scope) => addInvitedPerson(scope, input));
  return { mailed: await trySendingInvitation({ user, company, inviter }) };
}

export async function resendInvitation(userId: string, inviter: User): Promise<void> {
  const user = await requireColleague(inviter, userId);
  if (user.invitedAt === null) {
    throw new Refusal('failed-precondition', `${user.displayName} has already signed in.`);
  }

  await sendInvitation({ user, inviter, company: await companyOf(inviter) });
  await makeChange(inviter, 'person', async (scope) => {
    const { invitedAt } = await requireColleague(scope, userId);
    if (invitedAt) scope.transaction.update(refTo(USERS, userId), { invitedAt: Date.now() });
    return { summary: `Sent ${user.displayName} a new invitation` };
  });
}
