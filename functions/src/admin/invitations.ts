// ─── Admin: inviting a person ────────────────────────────────────────────────

import { randomUUID } from 'node:crypto';

import type { InvitationInput } from '#domain/api/admin/people';
import { USERS, type User } from '#domain/model/user';
import { newUser } from '#domain/people';
import { Refusal } from '#domain/refusal';
import { refTo } from '../core/database';
import { logChange, makeChange, type Actor, type Logged, type Scope } from './changeLog';
import { claimInvitation, sendInvitation, trySendingInvitation } from './invitationMail';
import { companyOf, requireColleague, requireFreeAddress } from './lookups';
import { giveExtension } from './people';

type Invitee = Pick<User, 'email' | 'displayName' | 'role'>;

export function invitedUser(companyId: string, { email, displayName, role }: Invitee): User {
  return newUser({ id: randomUUID(), companyId, email, displayName, role, invitedAt: Date.now() });
}

export function storeInvitedUser(scope: Scope, user: User): void {
  scope.transaction.create(refTo(USERS, user.id), user);
  claimInvitation(scope, user.id);
}

export async function addInvitedPerson(
  scope: Scope,
  input: InvitationInput,
): Promise<Logged & { user: User }> {
  await requireFreeAddress(scope, input.email);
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
  await logChange(inviter, 'person', `Sent ${user.displayName} a new invitation`);
}
