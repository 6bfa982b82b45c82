// ─── Admin: finding what a request names, inside the admin's own company ─────

import { DESTINATION_KINDS } from '#domain/admin/destinationKinds';
import { ADDRESS_USED_ELSEWHERE } from '#domain/admin/importPlan';
import type { Query } from '#domain/collection';
import { greetingsOf } from '#domain/model/audio';
import type { Named } from '#domain/model/callEvent';
import { MAX_CALL_HANDLERS, type Place } from '#domain/model/callHandling';
import { COMPANIES, type Company } from '#domain/model/company';
import { USERS, type User } from '#domain/model/user';
import { usersWithEmail } from '#domain/queries/account';
import { signedUpAdmins } from '#domain/queries/admin';
import { Refusal } from '#domain/refusal';
import { findRow, findRows, requireRow } from '../core/database';
import type { Scope } from './changeLog';

const ADMINS_ALERTED = 50;

/** Outside any transaction, so that admins at work together do not wait for each other. */
export function companyOf({ companyId }: { companyId: string }): Promise<Company> {
  return requireRow('company', COMPANIES, companyId);
}

export async function requireColleague(
  { companyId, transaction }: Pick<Scope, 'companyId'> & Partial<Scope>,
  userId: string,
): Promise<User> {
  const user = await findRow(USERS, userId, transaction);
  if (user?.companyId !== companyId) {
    throw new Refusal('not-found', 'That person is no longer in your company.');
  }
  return user;
}

/** Those who have signed in, and so can be alerted. */
export async function adminIdsOf(companyId: string): Promise<string[]> {
  return (await findRows(signedUpAdmins(companyId), ADMINS_ALERTED)).map(({ id }) => id);
}

export async function requireFreeAddress(
  { companyId, transaction }: Scope,
  email: string,
): Promise<void> {
  const [owner] = await findRows(usersWithEmail(email), 1, transaction);
  if (!owner) return;
  const message =
    owner.companyId === companyId
      ? `${owner.displayName} already has that address.`
      : ADDRESS_USED_ELSEWHERE;
  throw new Refusal('already-exists', message, { field: 'email' });
}

/** Reading it in the transaction also stops it being deleted at the same moment. */
export function requireDestination(
  { companyId, transaction }: Scope,
  { kind, target }: Place,
): Promise<Named> {
  const { noun, collectionOf } = DESTINATION_KINDS[kind];
  return requireRow(noun, collectionOf(companyId), target, transaction);
}

export async function requireExtensions(scope: Scope, ids: string[]): Promise<void> {
  await Promise.all(ids.map((target) => requireDestination(scope, { kind: 'extension', target })));
}

export async function requireCompanyGreeting(
  { companyId, transaction }: Scope,
  greetingId: string | null,
): Promise<void> {
  if (greetingId === null) return;
  const greeting = await findRow(greetingsOf(companyId), greetingId, transaction);
  if (greeting?.ownerId !== companyId) {
    throw new Refusal('not-found', 'That greeting no longer exists.');
  }
}

export async function requireRoomFor<Row>(plural: string, existing: Query<Row>): Promise<void> {
  if ((await findRows(existing, MAX_CALL_HANDLERS)).length < MAX_CALL_HANDLERS) return;
  throw new Refusal('resource-exhausted', `A company can have ${MAX_CALL_HANDLERS} ${plural}.`);
}
