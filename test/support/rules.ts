// ─── Test support: trying a document as each kind of client ──────────────────

import './environment';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel, type Firestore } from 'firebase/firestore';

import { PROJECT_ID } from '../../dev/addresses';
import { addCompany, addEmployee } from './company';

export type Cast = Awaited<ReturnType<typeof assembleCast>>;

/** A company with an owner, a colleague and an admin, and another company's admin. */
export async function assembleCast() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
  const [company, otherCompany] = await Promise.all([addCompany(), addCompany()]);
  const [owner, colleague, admin, outsider] = await Promise.all([
    addEmployee(company, '101'),
    addEmployee(company, '102'),
    addEmployee(company, '103', { role: 'admin' }),
    addEmployee(otherCompany, '101', { role: 'admin' }),
  ]);

  const clientOf = (userId: string, provider = 'password') =>
    environment
      .authenticatedContext(userId, { firebase: { sign_in_provider: provider as 'password' } })
      .firestore() as unknown as Firestore;

  const clients = {
    owner: clientOf(owner.id),
    colleague: clientOf(colleague.id),
    admin: clientOf(admin.id),
    outsider: clientOf(outsider.id),
    signedOut: environment.unauthenticatedContext().firestore() as unknown as Firestore,
  };

  /** The clients that the rules let do this. `reset` puts the data back before each one tries. */
  async function whoCan(
    attempt: (client: Firestore) => Promise<unknown>,
    reset?: () => Promise<unknown>,
  ) {
    const allowed = [];
    for (const [name, client] of Object.entries(clients)) {
      await reset?.();
      if (await isAllowed(attempt(client))) allowed.push(name);
    }
    return allowed;
  }

  const close = () => environment.cleanup();
  return { company, owner, colleague, admin, outsider, clients, clientOf, whoCan, close };
}

export function isAllowed(attempt: Promise<unknown>) {
  return attempt.then(
    () => true,
    (error) => {
      if (error.code !== 'permission-denied') throw error;
      return false;
    },
  );
}
