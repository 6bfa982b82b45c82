// ─── Switch: its link to the other switches ──────────────────────────────────

import { createHmac } from 'node:crypto';

import type { DeviceKind } from '#domain/model/sipAccount';
import type { Switch, SwitchAddresses } from '#domain/model/switch';
import { linkEndpointOf } from '#domain/switchContract/endpoints';
import { TRUNK } from '#domain/switchContract/events';
import { settings } from '../core/settings';
import { ami } from './ami';
import { putObject, type Options } from './sipObjects';

/** The login that every switch gives, and asks for, on a link. */
const LOGIN = 'link';

const EVERY_LINK: Options = {
  context: 'from-link',
  auth: LOGIN,
  outbound_auth: LOGIN,
  direct_media: 'no',
  rewrite_contact: 'yes',
  rtp_symmetric: 'yes',
  // T.38 cannot be encrypted, so a fax crosses as audio.
  media_encryption: 'sdes',
  allow: '!all,alaw,ulaw',
  // Only a dead switch falls silent, however quiet its phone is.
  rtp_keepalive: '3',
  rtp_timeout: '10',
  rtp_timeout_hold: '3600',
  // From names the endpoint, so a ring's caller travels as the asserted identity.
  send_pai: 'yes',
  trust_id_inbound: 'yes',
  send_connected_line: 'no',
  allow_subscribe: 'no',
};

export const LINK_OPTIONS: Record<DeviceKind | typeof TRUNK, Options> = {
  trunk: EVERY_LINK,
  app: { ...EVERY_LINK, allow: '!all,opus,ulaw', inband_progress: 'yes' },
  // The call's own switch has the company's music, and must know of the hold.
  desk: { ...EVERY_LINK, moh_passthrough: 'yes' },
};

export function contactOf({ sipHost, sipTransport }: SwitchAddresses): string {
  return `sip:${sipHost};transport=${sipTransport.toLowerCase()}`;
}

export function putLinkEndpoint(
  controlUrl: string,
  accountId: string,
  kind: keyof typeof LINK_OPTIONS,
): Promise<void> {
  const id = linkEndpointOf(accountId);
  return putObject(controlUrl, 'endpoint', id, { ...LINK_OPTIONS[kind], from_user: id });
}

export async function putLinks(controlUrl: string, switches: Switch[]): Promise<void> {
  const password = createHmac('sha256', settings().SWITCH_SECRET).update(LOGIN).digest('hex');
  await putObject(controlUrl, 'auth', LOGIN, { username: LOGIN, password });
  await Promise.all([
    putLinkEndpoint(controlUrl, TRUNK, TRUNK),
    ...switches.map((each) =>
      ami(controlUrl, 'DBPut', { Family: 'switches', Key: each.id, Val: contactOf(each) }),
    ),
  ]);
}
