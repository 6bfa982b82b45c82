// ─── Command: npm run build:server ───────────────────────────────────────────

import { bundleServer } from './serverBundle';

void bundleServer().then(() => console.log('Built functions/dist, the rules and the indexes.'));
