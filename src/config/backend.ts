// ─── Config: the one Firebase app ────────────────────────────────────────────

import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { authPersistence } from './authPersistence';
import { openFirestore } from './firestore';

export interface Backend {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface BackendOptions extends FirebaseOptions {
  /** Where the functions are deployed. Left out, it is Firebase's default, us-central1. */
  region?: string;
}

export function openBackend({ region, ...options }: BackendOptions): Backend {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: openFirestore(app),
    functions: getFunctions(app, region),
  };
}
