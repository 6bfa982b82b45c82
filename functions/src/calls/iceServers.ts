// ─── Calls: STUN and TURN servers for one device ─────────────────────────────

import { createHmac } from 'node:crypto';

import type { AppLine, IceServer } from '#domain/api/calls';
import type { Settings } from '../core/settings';

/** A relay checks the credentials throughout a call, so they must outlast a working day. */
const CREDENTIAL_LIFE_MS = 12 * 60 * 60 * 1000;

/** The credentials are those of the TURN REST scheme: coturn's `use-auth-secret`. */
export function iceServersFor(
  accountId: string,
  now: number,
  { STUN_URLS, TURN_URLS, TURN_SECRET }: Pick<Settings, 'STUN_URLS' | 'TURN_URLS' | 'TURN_SECRET'>,
): Pick<AppLine, 'iceServers' | 'expiresAt'> {
  const expiresAt = now + CREDENTIAL_LIFE_MS;
  const username = `${Math.floor(expiresAt / 1000)}:${accountId}`;
  const credential = createHmac('sha1', TURN_SECRET).update(username).digest('base64');

  const servers: IceServer[] = [{ urls: STUN_URLS }, { urls: TURN_URLS, username, credential }];
  return { iceServers: servers.filter(({ urls }) => urls.length > 0), expiresAt };
}
