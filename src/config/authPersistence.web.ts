// ─── Config: where a browser keeps its sign-in ───────────────────────────────

import { browserLocalPersistence, inMemoryPersistence, type Persistence } from 'firebase/auth';

import { IS_GUEST_PAGE } from './guestPage';

/** A guest's is not stored, or it would replace that of a colleague in another tab. */
export const authPersistence: Persistence = IS_GUEST_PAGE
  ? inMemoryPersistence
  : browserLocalPersistence;
