// ─── Core: options and the start-up check that every function shares ─────────

import { setGlobalOptions } from 'firebase-functions';

import { SECRET_NAMES, settings } from './settings';

// The build fills this in, from the setting that the app is built with.
const region = process.env.EXPO_PUBLIC_FIREBASE_REGION;

setGlobalOptions({ secrets: SECRET_NAMES, memory: '512MiB', ...(region && { region }) });

// Only a running instance has this. Failing as it loads fails the deployment; onInit would let
// the deployment succeed and then fail every request.
if (process.env.FUNCTION_TARGET) settings();
