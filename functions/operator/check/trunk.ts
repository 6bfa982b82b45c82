// ─── Check: the carrier's trunk, as the switch sees it ───────────────────────

import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { putObject, removeObject } from '../../src/switch/accounts';
import { ami, type AmiReply } from '../../src/switch/ami';
import { insist, type Check } from './probe';
import { controlCheck } from './switch';

type Row = AmiReply['rows'][number];

const ANSWER_MS = 4000;
const POLL_MS = 250;

async function detailOf(endpoint: string, event: string): Promise<Row | undefined> {
  const { rows } = await ami('PJSIPShowEndpoint', { Endpoint: endpoint });
  return rows.find(({ Event }) => Event === event);
}

async function becomesReachable(endpoint: string): Promise<boolean> {
  const deadline = Date.now() + ANSWER_MS;
  while (Date.now() < deadline) {
    await sleep(POLL_MS);
    if ((await detailOf(endpoint, 'ContactStatusDetail'))?.Status === 'Reachable') return true;
  }
  return false;
}

/** Asks through a short-lived copy, since Asterisk stops using a trunk whose OPTIONS have failed. */
async function answersOptions(
  contact: string,
  { Transport, OutboundProxy }: Row,
): Promise<boolean> {
  const id = `check-${randomUUID()}`;
  const route = { outbound_proxy: OutboundProxy ?? '' };
  try {
    await putObject('aor', id, {
      ...route,
      contact,
      qualify_frequency: '2',
      qualify_timeout: '1.5',
    });
    // Known by address alone, and given none, it can never be a way in.
    await putObject('endpoint', id, {
      ...route,
      aors: id,
      transport: Transport ?? '',
      identify_by: 'ip',
    });
    return await becomesReachable(id);
  } finally {
    await removeObject('endpoint', id);
    await removeObject('aor', id);
  }
}

/** The carrier's calls are recognised by its address, or by a registration with it. */
async function requireWayIn(): Promise<void> {
  const { rows } = await ami('PJSIPShowRegistrationsOutbound');
  const registrations = rows.filter(({ Event }) => Event === 'OutboundRegistrationDetail');
  const failed = registrations.find(({ Status }) => Status !== 'Registered');
  insist(!failed, `Check the carrier’s login in local/trunk.conf. (${failed?.Status})`);
  insist(
    registrations.length > 0 || (await detailOf('trunk', 'IdentifyDetail')),
    'Give local/trunk.conf an identify section, or incoming calls are refused.',
  );
}

export const trunkCheck: Check = {
  service: 'Trunk',
  needs: controlCheck,
  advice: 'Check local/trunk.conf.',
  async run() {
    const trunk = await detailOf('trunk', 'EndpointDetail');
    const contact = (await detailOf('trunk', 'ContactStatusDetail'))?.URI;
    insist(trunk && contact, 'Give local/trunk.conf an endpoint called “trunk”, with a contact.');
    await requireWayIn();
    insist(
      await answersOptions(contact, trunk),
      `${contact} does not answer OPTIONS. Check local/trunk.conf and the firewall.`,
    );
    return `${contact} answers the switch.`;
  },
};
