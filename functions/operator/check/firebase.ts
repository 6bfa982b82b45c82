// ─── Check: Firestore and Authentication ─────────────────────────────────────

import { companiesByName } from '#domain/queries/admin';
import { auth, findRows } from '../../src/core/database';
import type { Check } from './probe';

const CREDENTIALS = 'GOOGLE_CLOUD_PROJECT and GOOGLE_APPLICATION_CREDENTIALS';

export const firestoreCheck: Check = {
  service: 'Firestore',
  advice: `Create the default database, and check ${CREDENTIALS}.`,
  async run() {
    await findRows(companiesByName(), 1);
    return 'It can be read.';
  },
};

export const authCheck: Check = {
  service: 'Authentication',
  advice: `Turn it on in the console, and check ${CREDENTIALS}.`,
  async run() {
    await auth.listUsers(1);
    return 'Its accounts can be read.';
  },
};
