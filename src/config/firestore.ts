// ─── Config: Firestore's settings ────────────────────────────────────────────

import type { FirebaseApp } from 'firebase/app';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  type Firestore,
} from 'firebase/firestore';

export function openFirestore(app: FirebaseApp): Firestore {
  // Drop documents that nothing listens to, or the next user to sign in could be shown this one's.
  const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
  return initializeFirestore(app, { localCache });
}
