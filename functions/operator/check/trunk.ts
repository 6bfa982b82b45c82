// ─── Check: the carrier's trunk, as the switch sees it ───────────────────────

import { ami } from '../../src/switch/ami';
import { answersOptions, detailOf } from '../../src/switch/sipPeers';
import { insist, type SwitchCheck } from './probe';

/** The carrier's calls are recognised by its address, or by a registration with it. */
async function requireWayIn(controlUrl: string): Promise<void> {
  const { rows } = await ami(controlUrl, 'PJSIPShowRegistrationsOutbound');
  const registrations = rows.filter(({ Event }) => Event === 'OutboundRegistrationDetail');
  const failed = registrations.find(({ Status }) => Status !== 'Registered');
  insist(!failed, `Check the carrier’s login in local/trunk.conf. (${failed?.Status})`);
  insist(
    registrations.length > 0 || (await detailOf(controlUrl, 'trunk', 'IdentifyDetail')),
    'Give local/trunk.conf an identify section, or incoming calls are refused.',
  );
}

export const trunkCheck: SwitchCheck = {
  service: 'Trunk',
  advice: 'Check local/trunk.conf.',
  async run({ controlUrl }) {
    const trunk = await detailOf(controlUrl, 'trunk', 'EndpointDetail');
    const contact = (await detailOf(controlUrl, 'trunk', 'ContactStatusDetail'))?.URI;
    insist(trunk && contact, 'Give local/trunk.conf an endpoint called “trunk”, with a contact.');
    await requireWayIn(controlUrl);
    insist(
      await answersOptions(controlUrl, contact, trunk),
      `${contact} does not answer OPTIONS. Check local/trunk.conf and the firewall.`,
    );
    return `${contact} answers the switch.`;
  },
};
