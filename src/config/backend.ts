// ─── Config: the one Firebase app ────────────────────────────────────────────

import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { initializeFirestore, memoryLocalCache, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { authPersistence } from './authPersistence';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function openBackend(options: FirebaseOptions): Backend {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    // A phone has only the memory cache, so every platform relies on our own stored cache and queue.
    firestore: initializeFirestore(app, { localCache: memoryLocalCache() }),
    functions: getFunctions(app),
  };
}
