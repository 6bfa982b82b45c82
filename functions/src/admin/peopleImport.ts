// ─── Admin: importing a list of people ───────────────────────────────────────

import type { Transaction } from 'firebase-admin/firestore';

import { inGroupsOf } from '#domain/admin/groups';
import { planImport, type ImportRow, type ReadyRow } from '#domain/admin/importPlan';
import type { ImportOutcome, ImportPreview } from '#domain/api/admin/people';
import { MAX_IMPORT_ROWS } from '#domain/import/listFormat';
import { extensionClaimsOf } from '#domain/model/extension';
import { unsentInvitationsOf } from '#domain/model/invitation';
import { USERS, type User } from '#domain/model/user';
import { peopleByName, usersWithEmails } from '#domain/queries/admin';
import { findRows, refTo, rowsWithIds } from '../core/database';
import { MOST_MAIL_CONNECTIONS, withMailer, type SendMail } from '../core/mail';
import { makeChange, type Scope } from './changeLog';
import { takenExtensionNumbers } from './extensions';
import { addExtension } from './extensionWrites';
import { claimInvitation, trySendingInvitation, type Invitation } from './invitationMail';
import { invitedUser, storeInvitedUser } from './invitations';
import { companyOf } from './lookups';
import { MOST_VALUES_IN_A_FILTER } from '#domain/collection';

const NAMES_IN_LOG = 3;

function byEmail(users: User[]): Map<string, User> {
  return new Map(users.map((user) => [user.email, user]));
}

async function usersNamedIn(
  rows: ImportRow[],
  transaction?: Transaction,
): Promise<Map<string, User>> {
  const emails = rows.map(({ email }) => email);
  const found = await Promise.all(
    inGroupsOf(MOST_VALUES_IN_A_FILTER, emails).map((group) =>
      findRows(usersWithEmails(group), group.length, transaction),
    ),
  );
  return byEmail(found.flat());
}

/** A long list is often the company's own people again, and one query finds all of those. */
async function colleaguesAndOthers(
  companyId: string,
  rows: ImportRow[],
): Promise<Map<string, User>> {
  const colleagues = byEmail(await findRows(peopleByName(companyId), MAX_IMPORT_ROWS));
  const others = await usersNamedIn(rows.filter(({ email }) => !colleagues.has(email)));
  return new Map([...colleagues, ...others]);
}

/** Those whose invitation never left, and is not being sent by another request. */
async function neverMailed(
  companyId: string,
  users: User[],
  transaction?: Transaction,
): Promise<User[]> {
  const pendingIds = users.filter(({ invitedAt }) => invitedAt).map(({ id }) => id);
  const unsent = await rowsWithIds(unsentInvitationsOf(companyId), pendingIds, transaction);
  const unclaimed = unsent.filter(({ claimedUntil = 0 }) => claimedUntil < Date.now());
  const unclaimedIds = new Set(unclaimed.map(({ id }) => id));
  return users.filter(({ id }) => unclaimedIds.has(id));
}

export async function previewImport(rows: ImportRow[], admin: User): Promise<ImportPreview> {
  const [company, usersByEmail, takenNumbers] = await Promise.all([
    companyOf(admin),
    colleaguesAndOthers(admin.companyId, rows),
    takenExtensionNumbers(admin.companyId),
  ]);
  const plan = planImport(rows, { company, usersByEmail, takenNumbers });

  const waiting = await neverMailed(company.id, [...usersByEmail.values()]);
  const waitingEmails = new Set(waiting.map(({ email }) => email));
  return { ...plan, unsent: plan.alreadyHere.filter(({ email }) => waitingEmails.has(email)) };
}

/** After a preview every row has its number, and only those need reading. */
async function numbersInTheWay(
  { companyId, transaction }: Scope,
  rows: ImportRow[],
): Promise<Set<string>> {
  const askedFor = rows.flatMap(({ extensionNumber }) => extensionNumber ?? []);
  if (askedFor.length < rows.length) return takenExtensionNumbers(companyId, transaction);
  const claims = await rowsWithIds(extensionClaimsOf(companyId), askedFor, transaction);
  return new Set(claims.map(({ id }) => id));
}

function addRow(scope: Scope, row: ReadyRow, colleague: User | undefined): User {
  const user = colleague ?? invitedUser(scope.companyId, row);
  const identity = { number: row.extensionNumber, name: user.displayName, userId: user.id };
  const extensionId = addExtension(scope, identity).id;

  if (colleague) scope.transaction.update(refTo(USERS, user.id), { extensionId });
  else storeInvitedUser(scope, { ...user, extensionId });
  return user;
}

function importText(rows: ReadyRow[]): string | null {
  if (rows.length === 0) return null;
  const namesOf = (some: ReadyRow[]): string => some.map((row) => row.displayName).join(', ');
  const admins = rows.filter(({ role }) => role === 'admin');
  return [
    `Imported ${namesOf(rows.slice(0, NAMES_IN_LOG))}`,
    rows.length > NAMES_IN_LOG ? ` and ${rows.length - NAMES_IN_LOG} more` : '',
    admins.length > 0 ? ` (admins: ${namesOf(admins)})` : '',
  ].join('');
}

/** Returns how many could not be sent. */
async function sendAll(invitations: Invitation[], send: SendMail): Promise<number> {
  const results: boolean[] = [];
  for (const group of inGroupsOf(MOST_MAIL_CONNECTIONS, invitations)) {
    const sending = group.map((invitation) => trySendingInvitation(invitation, send));
    results.push(...(await Promise.all(sending)));
  }
  return results.filter((mailed) => !mailed).length;
}

/** Judges the rows again, since the company may have changed since the preview. */
export async function importPeople(rows: ImportRow[], admin: User): Promise<ImportOutcome> {
  const company = await companyOf(admin);
  const { plan, toInvite } = await makeChange(admin, 'person', async (scope) => {
    const [usersByEmail, takenNumbers] = await Promise.all([
      usersNamedIn(rows, scope.transaction),
      numbersInTheWay(scope, rows),
    ]);
    const plan = planImport(rows, { company, usersByEmail, takenNumbers });
    const known = [...plan.ready, ...plan.alreadyHere].flatMap(
      ({ email }) => usersByEmail.get(email) ?? [],
    );
    const missed = await neverMailed(company.id, known, scope.transaction);
    for (const { id } of missed) claimInvitation(scope, id);

    const added = plan.ready.map((row) => addRow(scope, row, usersByEmail.get(row.email)));
    const toInvite = [...added.filter(({ email }) => !usersByEmail.has(email)), ...missed];
    return { plan, toInvite, summary: importText(plan.ready) };
  });

  const invitations = toInvite.map((user) => ({ user, company, inviter: admin }));
  const unsent = await withMailer((send) => sendAll(invitations, send));
  return { added: plan.ready.length, unsent, bad: plan.bad };
}
