// ─── Test support: trying a document as each kind of client ──────────────────

import './environment';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';

import { PROJECT_ID } from '#dev/addresses';
import { guestsOf, type Guest } from '#domain/model/guest';
import { meetingsOf, type Meeting, type MeetingPlace } from '#domain/model/meeting';
import { USERS } from '#domain/model/user';
import { endOne } from '#domain/signIns';
import { addCompany, addEmployee } from './company';
import { refTo } from './server';

type Cast = Awaited<ReturnType<typeof assembleCast>>;

/** Puts the data back before each client tries. */
type Reset = () => Promise<unknown>;

const LOST_SIGN_IN = 1000;

/** Makes the cast's three guests this meeting's too. Each one's id is `guest-` and their state. */
export function addCastGuests(place: MeetingPlace) {
  return Promise.all(
    ['waiting', 'admitted', 'removed'].map((state) =>
      refTo(guestsOf(place), `guest-${state}`).set({
        ...place,
        name: state,
        via: 'link',
        state,
        askedAt: Date.now(),
      } as Guest),
    ),
  );
}

/**
 * A company with an owner, a colleague and an admin, and another company's admin. The owner and the
 * admin each have a sign-in that has been ended, too. One of its meetings has three guests.
 */
async function assembleCast() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
  const [company, otherCompany] = await Promise.all([
    addCompany({ conferencing: true }),
    addCompany(),
  ]);
  const [owner, colleague, admin, outsider] = await Promise.all([
    addEmployee(company, '101'),
    addEmployee(company, '102'),
    addEmployee(company, '103', { role: 'admin' }),
    addEmployee(otherCompany, '101', { role: 'admin' }),
  ]);

  const endedSignIns = endOne(undefined, LOST_SIGN_IN, []);
  await Promise.all([owner, admin].map(({ id }) => refTo(USERS, id).update({ endedSignIns })));

  const place = { companyId: company.id, meetingId: 'with-guests' };
  await refTo<Partial<Meeting>>(meetingsOf(company.id), place.meetingId).set({ removedIds: [] });
  await addCastGuests(place);

  const clientOf = (
    userId: string,
    provider = 'password',
    claims: object = { signedInAt: Date.now() },
  ) =>
    environment
      .authenticatedContext(userId, {
        ...claims,
        firebase: { sign_in_provider: provider as 'password' },
      })
      .firestore() as unknown as Firestore;

  const clients = {
    owner: clientOf(owner.id),
    colleague: clientOf(colleague.id),
    admin: clientOf(admin.id),
    outsider: clientOf(outsider.id),
    ownersLostPhone: clientOf(owner.id, 'password', { signedInAt: LOST_SIGN_IN }),
    adminsLostPhone: clientOf(admin.id, 'password', { signedInAt: LOST_SIGN_IN }),
    waitingGuest: clientOf('guest-waiting', 'custom', { guestOf: place }),
    admittedGuest: clientOf('guest-admitted', 'custom', { guestOf: place }),
    removedGuest: clientOf('guest-removed', 'custom', { guestOf: place }),
    signedOut: environment.unauthenticatedContext().firestore() as unknown as Firestore,
  };

  /** The clients that the rules let do this. */
  async function whoCan(attempt: (client: Firestore) => Promise<unknown>, reset?: Reset) {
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

/** One cast for all the tests of a file. `cast` is empty until they begin. */
export function castForFile() {
  const cast = {} as Cast;
  beforeAll(async () => {
    Object.assign(cast, await assembleCast());
  });
  afterAll(() => cast.close());

  return {
    cast,
    whoCanGet: (path: string) => cast.whoCan((client) => getDoc(doc(client, path))),
    whoCanList: (path: string, ...filters: QueryConstraint[]) =>
      cast.whoCan((client) => getDocs(query(collection(client, path), ...filters))),
    whoCanSet: (path: string, fields: object, reset?: Reset) =>
      cast.whoCan((client) => setDoc(doc(client, path), fields), reset),
    whoCanUpdate: (path: string, fields: object) =>
      cast.whoCan((client) => updateDoc(doc(client, path), fields)),
    whoCanDelete: (path: string, reset?: Reset) =>
      cast.whoCan((client) => deleteDoc(doc(client, path)), reset),
  };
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
