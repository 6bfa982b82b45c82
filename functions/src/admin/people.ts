// ─── Admin: a person's name, role and extension ──────────────────────────────

import type { PersonInput } from '#domain/api/admin/people';
import { extensionsOf, type Extension } from '#domain/model/extension';
import { USERS, type User } from '#domain/model/user';
import { userKeys } from '#domain/people';
import { signedUpAdmins } from '#domain/queries/admin';
import { Refusal } from '#domain/refusal';
import { findRow, findRows, refTo } from '../core/database';
import { makeChange, type Scope } from './changeLog';
import { editText } from './changeText';
import { addExtension, extensionNumbered, numberTaken, reviseExtension } from './extensionWrites';
import { requireColleague } from './lookups';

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
  const isHandedOver = takeOverSpare && !held && existing?.userId === null;
  if (existing && existing.id !== held?.id && !isHandedOver) {
    throw numberTaken(existing, 'extensionNumber');
  }

  const identity = { number, name: user.displayName, userId: user.id };
  const before = held ?? existing;
  return before ? reviseExtension(scope, before, identity) : addExtension(scope, identity);
}

export async function savePerson(input: PersonInput, admin: User): Promise<void> {
  const { userId, displayName, role } = input;
  await makeChange(admin, 'person', async (scope) => {
    const before = await requireColleague(scope, userId);
    if (role !== 'admin') await requireAnotherAdmin(scope, before);

    const after = { ...before, displayName, role };
    const held = await extensionHeldBy(scope, before);
    const extension = await giveExtension(scope, after, held, input);
    scope.transaction.update(refTo(USERS, userId), {
      displayName,
      role,
      extensionId: extension?.id ?? null,
      ...userKeys(after),
    });

    const summary = editText(
      displayName,
      { ...before, number: held?.number },
      { ...after, number: extension?.number },
      {
        displayName: `was named ${before.displayName}`,
        role: `now an ${role}`,
        number: `now on extension ${extension?.number}`,
      },
    );
    return { summary };
  });
}
