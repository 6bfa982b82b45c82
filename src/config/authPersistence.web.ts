// ─── Config: where a browser keeps its sign-in ───────────────────────────────

import { browserLocalPersistence, type Persistence } from 'firebase/auth';

export const authPersistence: Persistence = browserLocalPersistence;
