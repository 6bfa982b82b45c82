// ─── Check: what a switch needs in order to be one of several ────────────────

import { FIRST_SWITCH } from '#domain/model/switch';
import { ami } from '../../src/switch/ami';
import { contactOf } from '../../src/switch/link';
import { insist, type SwitchCheck } from './probe';
import { answersOptions } from './sipPeers';

export const nameCheck: SwitchCheck = {
  service: 'Switch name',
  advice: 'Check local/name.conf.',
  async run({ id, controlUrl }) {
    const { value = '' } = await ami(controlUrl, 'Getvar', { Variable: 'SYSTEMNAME' });
    const wanted = id === FIRST_SWITCH ? '' : id;
    const change = wanted ? `Set systemname = ${wanted} in` : 'Take systemname out of';
    insist(value === wanted, `${change} the switch’s local/name.conf, and restart Asterisk.`);
    return 'It gives its own name with its calls.';
  },
};

export const linksCheck: SwitchCheck = {
  service: 'Switch links',
  advice: 'Check local/transports.conf and the firewalls.',
  async run({ controlUrl }, others) {
    await Promise.all(
      others.map(async (other) => {
        const isReached = await answersOptions(controlUrl, contactOf(other));
        insist(isReached, `It cannot reach ${other.id} at ${other.sipHost}. ${linksCheck.advice}`);
      }),
    );
    return 'It reaches every other switch.';
  },
};
