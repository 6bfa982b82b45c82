// ─── Test support: putting back what release 0.1.1 stored ────────────────────

import './environment';

import { readFileSync } from 'node:fs';

import { Timestamp } from 'firebase-admin/firestore';

import { PORTS } from '#dev/addresses';
import { carryOverSharedWork } from '#functions/src/migrations/jobs';
import { migrateCompany } from '#functions/src/migrations/migrate';
import { fromRoot } from '#scripts/paths';
import { withoutTriggers } from './bulkRows';
import { putObject } from './media';
import { auth, database } from './server';

const PASSWORD = 'chosen in 0.1.1';

const contentOf = (...path: string[]) => readFileSync(fromRoot('dev/release-0.1.1', ...path));

const read = (name: string) =>
  JSON.parse(contentOf(`${name}.json`).toString(), (_key, value) =>
    value?._seconds ? new Timestamp(value._seconds, value._nanoseconds) : value,
  );

export const DOCUMENTS = read('firestore');

export const FILES = read('media').map(({ key, mime, file }) => {
  return { key, mime, bytes: contentOf('media', file) };
});

/** The first document of that collection which has these values. */
export function storedPath(collection: string, values: object = {}) {
  return Object.keys(DOCUMENTS).find(
    (path) =>
      path.split('/').at(-2) === collection &&
      Object.entries(values).every(([name, value]) => DOCUMENTS[path][name] === value),
  )!;
}

export const stored = (collection: string, values?: object) =>
  DOCUMENTS[storedPath(collection, values)];

export const JO = { ...stored('users', { role: 'admin' }), password: PASSWORD };
export const AL = { ...stored('users', { email: 'al@oldmill.example' }), password: PASSWORD };

/** As it was, but leading to this lane's switch, and with its ID token long expired. */
export function josDevice(): Record<string, string> {
  return JSON.parse(
    contentOf('device.json')
      .toString()
      .replace(':8088/', `:${PORTS.switchHttp}/`)
      .replace(/(expirationTime\\":)\d+/, '$10'),
  );
}

/** Leaves the data as a deployment of today's server would, once it has migrated it. */
export async function upgradeStoredRelease() {
  const logins = read('auth');
  await database.recursiveDelete(database.doc(storedPath('companies')));
  await auth.deleteUsers(logins.map(({ uid }) => uid));

  await Promise.all([
    withoutTriggers((firestore) =>
      Promise.all(Object.keys(DOCUMENTS).map((path) => firestore.doc(path).set(DOCUMENTS[path]))),
    ),
    ...FILES.map(({ key, bytes, mime }) => putObject(key, bytes, mime)),
    ...logins.map(({ uid, email, emailVerified, passwordHash }) =>
      auth.createUser({ uid, email, emailVerified, password: passwordHash && PASSWORD }),
    ),
  ]);
  await carryOverSharedWork();
  await migrateCompany(stored('companies'));
}
