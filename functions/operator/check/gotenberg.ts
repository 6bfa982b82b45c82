// ─── Check: Gotenberg ────────────────────────────────────────────────────────

import { settings } from '../../src/core/settings';
import { postToGotenberg } from '../../src/fax/gotenberg';
import { insist, type Check } from './probe';

export const gotenbergCheck: Check = {
  service: 'Word converter',
  advice: 'Check that GOTENBERG_URL is Gotenberg’s address, with its LibreOffice routes on.',
  async run() {
    if (!settings().GOTENBERG_URL) return 'GOTENBERG_URL is not set, so Word files are refused.';

    // Gotenberg checks the login before it finds that this is no document.
    const { status, body } = await postToGotenberg(new File([], 'nothing'));
    await body?.cancel();
    insist(status !== 401, 'Set GOTENBERG_USERNAME and GOTENBERG_PASSWORD to its basic login.');
    insist(status === 400, `${gotenbergCheck.advice} (${status})`);
    return 'It accepts the login.';
  },
};
