// ─── SIP: proves the password in a first INVITE, saving the round trip of a 401 ───

import { Utils } from 'jssip';
import type { OutgoingRequest } from 'jssip/lib/SIPMessage';

import type { AppLine } from '#domain/api/calls';

const md5 = (...parts: string[]): string => Utils.calculateMD5(parts.join(':'));

function fieldsOf(header: string): Record<string, string> {
  const matches = [...header.matchAll(/(\w+)="?([^",]*)/g)];
  return Object.fromEntries(matches.map(([, name, value]) => [name, value]));
}

/**
 * Uses the nonce of the last Authorization again (RFC 3261, 22.3). Asterisk takes one for 32 s, and
 * each keep-alive fetches another. A stale one gets a 401, which JsSIP answers as usual.
 */
export function authorise(
  request: OutgoingRequest,
  { account, password }: AppLine,
  lastAuthorization: string,
): void {
  const { realm, nonce, opaque, qop, nc } = fieldsOf(lastAuthorization);
  if (!realm || !nonce || !nc || qop !== 'auth') return;

  const uri = String(request.ruri);
  const count = (parseInt(nc, 16) + 1).toString(16).padStart(8, '0');
  const cnonce = Utils.newTag();
  const secret = md5(account, realm, password);
  const response = md5(secret, nonce, count, cnonce, qop, md5(request.method, uri));

  const quoted = Object.entries({ username: account, realm, nonce, opaque, uri, cnonce, response })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}="${value}"`);
  const fields = ['algorithm=MD5', ...quoted, `qop=${qop}`, `nc=${count}`];
  request.setHeader('Authorization', `Digest ${fields.join(', ')}`);
}
