// ─── Test support: property tests give the same cases every run ──────────────

import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20_260_101, numRuns: 200 });
