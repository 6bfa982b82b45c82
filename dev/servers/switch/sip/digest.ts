// ─── Stand-in switch: SIP digest authentication ──────────────────────────────

import { createHash, randomUUID } from 'node:crypto';

const REALM = 'dialfinch';
const NONCE = randomUUID();

export const CHALLENGE_HEADER = `WWW-Authenticate: Digest realm="${REALM}",nonce="${NONCE}",algorithm=MD5,qop="auth"`;

function md5(...parts: (string | undefined)[]): string {
  return createHash('md5').update(parts.join(':')).digest('hex');
}

function fieldsOf(header: string): Record<string, string | undefined> {
  const matches = [...header.matchAll(/(\w+)=(?:"([^"]*)"|([^\s,]+))/g)];
  return Object.fromEntries(matches.map(([, name, quoted, bare]) => [name, quoted ?? bare]));
}

export function provesPassword(
  authorization: string,
  method: string,
  { id, password }: { id: string; password: string },
): boolean {
  const { response, uri, nc, cnonce, qop } = fieldsOf(authorization);
  return response === md5(md5(id, REALM, password), NONCE, nc, cnonce, qop, md5(method, uri));
}
