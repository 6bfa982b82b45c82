// ─── Check: whether a switch can reach another SIP server ────────────────────

import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { putObject, removeObject } from '../../src/switch/sipObjects';
import { ami, type AmiReply } from '../../src/switch/ami';

type Row = AmiReply['rows'][number];

const ANSWER_MS = 4000;
const POLL_MS = 250;

export async function detailOf(
  controlUrl: string,
  endpoint: string,
  event: string,
): Promise<Row | undefined> {
  const { rows } = await ami(controlUrl, 'PJSIPShowEndpoint', { Endpoint: endpoint });
  return rows.find(({ Event }) => Event === event);
}

async function becomesReachable(controlUrl: string, endpoint: string): Promise<boolean> {
  const deadline = Date.now() + ANSWER_MS;
  while (Date.now() < deadline) {
    await sleep(POLL_MS);
    if ((await detailOf(controlUrl, endpoint, 'ContactStatusDetail'))?.Status === 'Reachable')
      return true;
  }
  return false;
}

/** Asks through a short-lived copy, since Asterisk stops using a trunk whose OPTIONS have failed. */
export async function answersOptions(
  controlUrl: string,
  contact: string,
  { Transport, OutboundProxy }: Row = {},
): Promise<boolean> {
  const id = `check-${randomUUID()}`;
  const route = { outbound_proxy: OutboundProxy ?? '' };
  try {
    await putObject(controlUrl, 'aor', id, {
      ...route,
      contact,
      qualify_frequency: '2',
      qualify_timeout: '1.5',
    });
    // Known by address alone, and given none, it can never be a way in.
    await putObject(controlUrl, 'endpoint', id, {
      ...route,
      aors: id,
      transport: Transport ?? '',
      identify_by: 'ip',
    });
    return await becomesReachable(controlUrl, id);
  } finally {
    await removeObject(controlUrl, 'endpoint', id);
    await removeObject(controlUrl, 'aor', id);
  }
}
