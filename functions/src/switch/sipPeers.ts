// ─── Switch: whether it can reach another SIP server ─────────────────────────

import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { ami, type AmiReply } from './ami';
import { putObject, removeObject } from './sipObjects';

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

async function becomesReachable(
  controlUrl: string,
  endpoint: string,
  withinMs: number,
): Promise<boolean> {
  const deadline = Date.now() + withinMs;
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
  withinMs: number = ANSWER_MS,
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
    return await becomesReachable(controlUrl, id, withinMs);
  } finally {
    await removeObject(controlUrl, 'endpoint', id);
    await removeObject(controlUrl, 'aor', id);
  }
}
