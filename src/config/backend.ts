// ─── Config: the one Firebase app ────────────────────────────────────────────

import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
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
    // The default cache is in memory, which is all a phone has; our own stores do the keeping.
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}
