// ─── Command: npm run build:server ───────────────────────────────────────────

import { existsSync } from 'node:fs';

import { fromRoot } from './paths';
import { bundleServer, FUNCTIONS_FOLDER } from './serverBundle';
import { writeServerLockfile } from './serverLockfile';

// The app's build reads the same file, so the two agree on the region.
if (existsSync(fromRoot('.env'))) process.loadEnvFile(fromRoot('.env'));

void bundleServer(process.env.EXPO_PUBLIC_FIREBASE_REGION).then(() => {
  writeServerLockfile(FUNCTIONS_FOLDER);
  console.log('Built functions/dist, the rules and the indexes.');
});
