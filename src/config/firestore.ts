// ─── Config: Firestore's settings ────────────────────────────────────────────

import type { FirebaseApp } from 'firebase/app';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';

export function openFirestore(app: FirebaseApp): Firestore {
  // Our own stores do the keeping. The default cache would show the next user this one's documents.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return initializeFirestore(app, { localCache });
}
