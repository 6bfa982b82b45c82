// ─── Command: npm run build:server ───────────────────────────────────────────

import { bundleServer, FUNCTIONS_FOLDER } from './serverBundle';
import { writeServerLockfile } from './serverLockfile';

void bundleServer().then(() => {
  writeServerLockfile(FUNCTIONS_FOLDER);
  console.log('Built functions/dist, the rules and the indexes.');
});
