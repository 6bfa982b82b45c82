// ─── Core: options and the start-up check that every function shares ─────────

import { onInit, setGlobalOptions } from 'firebase-functions';

import { SECRET_NAMES, settings } from './settings';

setGlobalOptions({ secrets: SECRET_NAMES, memory: '512MiB' });
onInit(settings);
