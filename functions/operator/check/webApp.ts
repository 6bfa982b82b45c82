// ─── Check: the web build, where e-mailed links lead ─────────────────────────

import { pathAt } from '../../src/core/pathAt';
import { settings } from '../../src/core/settings';
import { insist, knock, type Check } from './probe';

export const webAppCheck: Check = {
  service: 'Web app',
  advice: 'Serve the web build at APP_URL.',
  async run() {
    const { ok, status } = await knock(pathAt(settings().APP_URL, '/password'));
    insist(ok, `Have APP_URL answer unknown paths with index.html. (${status})`);
    return 'An e-mailed link leads to a page.';
  },
};
