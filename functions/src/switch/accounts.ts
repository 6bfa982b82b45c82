// ─── Switch: the SIP accounts of devices ─────────────────────────────────────

import { hash } from 'node:crypto';

import { SWITCH_CAMERAS } from '#domain/meetings/limits';
import type { DeviceKind } from '#domain/model/sipAccount';
import type { SwitchAccount } from '#domain/switchContract/commands';
import { linkEndpointOf, meetingEndpointOf } from '#domain/switchContract/endpoints';
import { VOICEMAIL_CODE } from '#domain/switchContract/sipHeaders';
import { ami } from './ami';
import { LINK_OPTIONS, putLinkEndpoint } from './link';
import { putObject, removeObject, type Options } from './sipObjects';

const EVERY_ENDPOINT: Options = {
  context: 'new-call',
  direct_media: 'no',
  rewrite_contact: 'yes',
  rtp_symmetric: 'yes',
  rtp_timeout_hold: '3600',
  allow_subscribe: 'no',
};

const OPTIONS_BY_KIND: Record<DeviceKind, { aor: Options; endpoint: Options }> = {
  app: {
    aor: {},
    endpoint: {
      webrtc: 'yes',
      dtls_auto_generate_cert: 'yes',
      // Ringback comes as early media, so that it follows the call's own audio route.
      inband_progress: 'yes',
      allow: '!all,opus,ulaw,vp8',
      // Opus comes first whatever the caller uses, because G.711 has no way to mend a lost packet.
      outgoing_call_offer_pref: 'local_merge',
      max_video_streams: String(SWITCH_CAMERAS),
      rtp_timeout: '15',
    },
  },
  desk: {
    aor: {
      // Registering often shows an unplugged phone, and finds one whose address has changed.
      minimum_expiration: '30',
      default_expiration: '60',
      maximum_expiration: '60',
      // Many routers forget a NAT mapping after 30 idle seconds, so OPTIONS comes sooner.
      qualify_frequency: '20',
      qualify_timeout: '15',
    },
    endpoint: {
      // The lamp is sent unasked. With a subscription too, Asterisk 22.10 puts it out at each REGISTER.
      voicemail_extension: VOICEMAIL_CODE,
      allow: '!all,alaw,ulaw',
      media_encryption: 'sdes',
      media_encryption_optimistic: 'yes',
      // Some desk phones send nothing while muted.
      rtp_timeout: '1800',
    },
  },
};

/** With no media time-out, a dead app shows by not answering the session's refresh. */
const IN_MEETINGS: Options = {
  rtp_timeout: '0',
  rtp_timeout_hold: '0',
  timers: 'always',
  timers_sess_expires: '90',
};

/** The switch places an emergency call without the server, so it must refuse a guest's itself. */
const FOR_GUESTS: Options = { context: 'from-guest', allow_transfer: 'no' };

/** Changes with the settings above, so that an upgrade sends every account to the switch again. */
export const SETTINGS_VERSION: string = hash(
  'sha1',
  JSON.stringify([EVERY_ENDPOINT, OPTIONS_BY_KIND, IN_MEETINGS, LINK_OPTIONS]),
);

export async function putAccount(controlUrl: string, account: SwitchAccount): Promise<void> {
  const { id, kind, companyId, password } = account;
  const { aor, endpoint } = OPTIONS_BY_KIND[kind];
  const lamp: Options = kind === 'desk' ? { mailboxes: `${id}@desk` } : {};
  await Promise.all([
    putObject(controlUrl, 'auth', id, { username: id, password }),
    putObject(controlUrl, 'aor', id, { max_contacts: '1', remove_existing: 'yes', ...aor }),
  ]);
  const limits = account.guestOfMeetingId ? FOR_GUESTS : {};
  const options = {
    ...EVERY_ENDPOINT,
    ...endpoint,
    ...lamp,
    ...limits,
    auth: id,
    accountcode: companyId,
  };
  await Promise.all([
    putObject(controlUrl, 'endpoint', id, { ...options, aors: id }),
    kind === 'app' &&
      putObject(controlUrl, 'endpoint', meetingEndpointOf(id), { ...options, ...IN_MEETINGS }),
    account.isLinked && putLinkEndpoint(controlUrl, id, kind),
  ]);
}

export async function removeAccount(controlUrl: string, accountId: string): Promise<void> {
  await removeObject(controlUrl, 'endpoint', meetingEndpointOf(accountId));
  await removeObject(controlUrl, 'endpoint', linkEndpointOf(accountId));
  for (const type of ['endpoint', 'aor', 'auth']) await removeObject(controlUrl, type, accountId);
}

/** Not from ARI's endpoint state, which stays "offline" once Asterisk has restarted. */
export async function isRegistered(controlUrl: string, accountId: string): Promise<boolean> {
  const { value } = await ami(controlUrl, 'Getvar', {
    Variable: `PJSIP_DIAL_CONTACTS(${accountId})`,
  });
  return Boolean(value);
}
