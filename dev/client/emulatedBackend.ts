// ─── Dev: Firebase, pointed at the emulators ─────────────────────────────────

import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { openBackend, type Backend } from '#src/config/backend';
import { localUrl, PORTS, PROJECT_ID } from '../addresses';
import { DEV_HOST } from './devHost';

export function openEmulatedBackend(): Backend {
  const backend = openBackend({ projectId: PROJECT_ID, apiKey: 'emulator' });
  connectAuthEmulator(backend.auth, localUrl('auth', DEV_HOST), { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, DEV_HOST, PORTS.firestore);
  connectFunctionsEmulator(backend.functions, DEV_HOST, PORTS.functions);
  return backend;
}
