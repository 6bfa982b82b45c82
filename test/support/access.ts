// ─── Test support: the rows and the cast of everyOperation.test.ts ───────────

import type { InputOf, OperationName } from '#domain/api/catalogue';
import { COMPANIES, type Company } from '#domain/model/company';
import { companyNumbers, peopleByName } from '#domain/queries/admin';
import type { RefusalCode } from '#domain/refusal';
import { idTokenOf, performAs, signInIdOf } from './api';
import { addCompany, addDirectNumber, addEmployee } from './company';
import { addGuest } from './guests';
import { addMeeting } from './meetings';
import { refTo, toFirestoreQuery } from './server';

type Outcome = 'allowed' | RefusalCode;

export type Scene = Awaited<ReturnType<typeof addScene>>;

export interface AccessRow<Name extends OperationName> {
  /** A valid request. Where it names anything, it names things in `scene.company`. */
  input: (scene: Scene) => InputOf<Name> | Promise<InputOf<Name>>;
  signedOut: Outcome;
  /** Also what a meeting's waiting or removed guest gets. */
  removed: Outcome;
  /** In their own meeting. Left out, it is the same as `removed`. */
  admittedGuest?: Outcome;
  employee: Outcome;
  /** Another company's admin. When allowed, they must have acted only on their own company. */
  outsider: Outcome;
}

export type AccessRows = { [Name in OperationName]?: AccessRow<Name> };

export const forMembers = {
  signedOut: 'unauthenticated',
  removed: 'permission-denied',
  employee: 'allowed',
} as const;

export const forAdmins = { ...forMembers, employee: 'permission-denied' } as const;

/** For an operation that can name nothing but the caller's own things. */
export const forOneself = { ...forMembers, outsider: 'allowed' } as const;

export const forAnyone = { ...forOneself, signedOut: 'allowed', removed: 'allowed' } as const;

export async function addScene() {
  const [company, otherCompany] = await Promise.all([
    addCompany({ texting: true, conferencing: true }),
    addCompany({ texting: true, conferencing: true }),
  ]);
  const [admin, employee, removed, outsider] = await Promise.all([
    addEmployee(company, '101', { role: 'admin' }),
    addEmployee(company, '102'),
    addEmployee(company, '103', { role: 'admin' }),
    addEmployee(otherCompany, '201', { role: 'admin' }),
  ]);
  const [number] = await Promise.all([addDirectNumber(employee), addDirectNumber(outsider)]);

  // A token lasts an hour, so someone who has been removed still holds one.
  await idTokenOf(removed);
  await performAs(admin, 'removePerson', { userId: removed.id });
  const lostPhone = { ...admin };
  await performAs(admin, 'signOutDevice', { signInId: await signInIdOf(lostPhone) });
  return { company, admin, employee, removed, lostPhone, outsider, number };
}

export async function addGuests({ admin }: Scene) {
  const meeting = await addMeeting(admin);
  return {
    meetingId: meeting.id,
    waiting: await addGuest(admin, meeting, 'waiting'),
    admitted: await addGuest(admin, meeting, 'admitted'),
    removed: await addGuest(admin, meeting, 'removed'),
  };
}

/** The company's document, people and numbers, and everything filed directly under it. */
export async function dataOf({ id }: Company) {
  const root = refTo(COMPANIES, id);
  const queries = [
    toFirestoreQuery(peopleByName(id)),
    toFirestoreQuery(companyNumbers(id)),
    ...(await root.listCollections()),
  ];
  const lists = await Promise.all(queries.map((query) => query.get()));
  const documents = [await root.get(), ...lists.flatMap(({ docs }) => docs)];
  return Object.fromEntries(documents.map((document) => [document.ref.path, document.data()]));
}
