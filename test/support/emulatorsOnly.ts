// ─── Test support: whatever a test imports first, it can reach only the emulators ───

import { EMULATOR_ENVIRONMENT } from '#dev/addresses';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
