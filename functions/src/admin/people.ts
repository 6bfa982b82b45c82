// ─── Admin: a person's name, role and extension ──────────────────────────────

import type { Edited } from '#domain/admin/edit';
import type { PersonInput } from '#domain/api/admin/people';
import { extensionsOf, type Extension } from '#domain/model/extension';
import { USERS, type User } from '#domain/model/user';
import { userKeys } from '#domain/people';
import { signedUpAdmins } from '#domain/queries/admin';
import { Refusal } from '#domain/refusal';
import { findRow, findRows, refTo } from '../core/database';
import { makeChange, type Logged, type Scope } from './changeLog';
import { editText } from './changeText';
import { PERSON_EDIT } from './editRules';
import { addExtension, extensionNumbered, numberTaken, reviseExtension } from './extensionWrites';
import { claimInvitation, trySendingInvitation } from './invitationMail';
import { companyOf, requireColleague, requireFreeAddress } from './lookups';
import { mergeEdit } from './mergeEdit';
import { closeSignInAccount } from './signInAccounts';

type ExtensionWish = Pick<PersonInput, 'extensionNumber' | 'takeOverSpare'>;

/** An admin who has never signed in does not count: their address may be mistyped. */
export async function requireAnotherAdmin(
  { companyId, transaction }: Scope,
  leaving: User,
): Promise<void> {
  if (leaving.role !== 'admin') return;
  const admins = await findRows(signedUpAdmins(companyId), 2, transaction);
  if (admins.some(({ id }) => id !== leaving.id)) return;

  throw new Refusal(
    'failed-precondition',
    'A company needs an admin. First make someone else an admin, and have them sign in.',
    { field: 'role' },
  );
}

export async function extensionHeldBy(
  { companyId, transaction }: Scope,
  { extensionId }: User,
): Promise<Extension | undefined> {
  return extensionId ? findRow(extensionsOf(companyId), extensionId, transaction) : undefined;
}

/** It writes, so it comes after the transaction's other reads. */
export async function giveExtension(
  scope: Scope,
  user: User,
  held: Extension | undefined,
  { extensionNumber, takeOverSpare }: ExtensionWish,
): Promise<Extension | undefined> {
  const number = extensionNumber ?? held?.number;
  if (!number) return undefined;

  const existing = await extensionNumbered(scope, number, 'extensionNumber');
  if (existing && existing.id !== held?.id) {
    // `spareName` lets the app offer a hand-over, which nobody who has an extension can take.
    const spareName = held || existing.userId ? null : existing.name;
    if (!spareName || !takeOverSpare)
      throw numberTaken(existing, { field: 'extensionNumber', spareName });
  }

  const identity = { number, name: user.displayName, userId: user.id };
  const before = held ?? existing;
  return before ? reviseExtension(scope, before, identity) : addExtension(scope, identity);
}

async function requireCorrectable(scope: Scope, user: User, email: string): Promise<void> {
  if (user.invitedAt === null) {
    const message = `Someone has already signed in as ${user.email}, so the address can’t be changed.`;
    throw new Refusal('failed-precondition', message);
  }
  await requireFreeAddress(scope, email);
}

async function writePerson(
  scope: Scope,
  edited: Edited<PersonInput>,
): Promise<Logged & { toInvite: User | null }> {
  const before = await requireColleague(scope, edited.userId);
  const held = await extensionHeldBy(scope, before);
  const input = mergeEdit(
    edited,
    { ...before, extensionNumber: held?.number ?? null },
    PERSON_EDIT,
  );
  const { displayName, role, email = before.email } = input;
  const isReaddressed = email !== before.email;
  if (role !== 'admin') await requireAnotherAdmin(scope, before);
  if (isReaddressed) await requireCorrectable(scope, before, email);

  const after = { ...before, displayName, role, email };
  const extension = await giveExtension(scope, after, held, input);
  scope.transaction.update(refTo(USERS, before.id), {
    displayName,
    ...(displayName !== before.displayName && { loggedName: displayName }),
    role,
    email,
    extensionId: extension?.id ?? null,
    ...userKeys(after),
  });
  if (isReaddressed) {
    claimInvitation(scope, before.id);
    // Before the commit, so that a link sent to the wrong address can never outlive it.
    await closeSignInAccount(before.id);
  }

  const summary = editText(
    displayName,
    { ...before, number: held?.number },
    { ...after, number: extension?.number },
    {
      displayName: `was named ${before.displayName}`,
      email: `invited at ${email} instead of ${before.email}`,
      role: `now an ${role}`,
      number: `now on extension ${extension?.number}`,
    },
  );
  return { summary, toInvite: isReaddressed ? after : null };
}

export async function savePerson(
  input: Edited<PersonInput>,
  admin: User,
): Promise<{ mailed: boolean | null }> {
  const { toInvite } = await makeChange(admin, 'person', (scope) => writePerson(scope, input));
  if (!toInvite) return { mailed: null };
  const invitation = { user: toInvite, company: await companyOf(admin), inviter: admin };
  return { mailed: await trySendingInvitation(invitation) };
}
