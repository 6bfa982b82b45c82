// ─── Check: gorush, and the proxy that guards it ─────────────────────────────

import { pathAt } from '../../src/core/pathAt';
import { settings } from '../../src/core/settings';
import { insist, knock, type Check } from './probe';

/** gorush itself turns an empty list down with 400. */
const REACHED = [200, 400];
const REFUSED = [401, 403];

async function pushNothing(token: string): Promise<number> {
  const { status } = await knock(pathAt(settings().PUSH_GATEWAY_URL, '/api/push'), {
    method: 'POST',
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: JSON.stringify({ notifications: [] }),
  });
  return status;
}

export const pushCheck: Check = {
  service: 'Push gateway',
  advice: 'Check PUSH_GATEWAY_URL, and that gorush is running.',
  async run() {
    const status = await pushNothing(settings().PUSH_GATEWAY_TOKEN);
    insist(!REFUSED.includes(status), 'Set PUSH_GATEWAY_TOKEN to what its proxy checks.');
    insist(REACHED.includes(status), `${pushCheck.advice} (${status})`);
    insist(
      !REACHED.includes(await pushNothing('wrong')),
      'Anybody can use it. Put a proxy in front that checks PUSH_GATEWAY_TOKEN.',
    );
    return 'It accepts the token, and refuses a wrong one.';
  },
};
