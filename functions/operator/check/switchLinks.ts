// ─── Check: what a switch needs in order to be one of several ────────────────

import { FIRST_SWITCH } from '#domain/model/switch';
import { ami } from '../../src/switch/ami';
import { contactOf } from '../../src/switch/link';
import { readObject } from '../../src/switch/sipObjects';
import { answersOptions } from '../../src/switch/sipPeers';
import { insist, type SwitchCheck } from './probe';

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

async function requireCertificateCheck(controlUrl: string): Promise<void> {
  const transport = await readObject(controlUrl, 'transport', 'tls');
  insist(
    transport?.verify_server === 'Yes',
    'It does not check the other switches’ certificates. Copy the [tls] section of local.example/transports.conf to local/, and restart Asterisk.',
  );
}

export const linksCheck: SwitchCheck = {
  service: 'Switch links',
  advice: 'Check local/transports.conf, the certificates and the firewalls.',
  async run({ controlUrl }, others) {
    const usesTls = others.some(({ sipTransport }) => sipTransport === 'TLS');
    if (usesTls) await requireCertificateCheck(controlUrl);
    await Promise.all(
      others.map(async (other) => {
        const isReached = await answersOptions(controlUrl, contactOf(other));
        insist(isReached, `It cannot reach ${other.id} at ${other.sipHost}. ${linksCheck.advice}`);
      }),
    );
    return 'It reaches every other switch.';
  },
};
