// ─── Core: options and the start-up check that every function shares ─────────

import { setGlobalOptions } from 'firebase-functions';

import { SECRET_NAMES, settings } from './settings';

setGlobalOptions({ secrets: SECRET_NAMES, memory: '512MiB' });

// Only a running instance has this. Failing as it loads fails the deployment; onInit would let
// the deployment succeed and then fail every request.
if (process.env.FUNCTION_TARGET) settings();
