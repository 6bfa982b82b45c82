// ─── Telephony: answering a SIP digest challenge ─────────────────────────────

import { createHash, randomUUID } from 'node:crypto';

export interface SipLogin {
  username: string;
  password: string;
}

const md5 = (...parts: string[]) => createHash('md5').update(parts.join(':')).digest('hex');

export function answerChallenge(challenge: string, login: SipLogin, method: string, uri: string) {
  const read = (name: string) => challenge.match(new RegExp(`\\b${name}="(.*?)"`))?.[1] ?? '';
  const [realm, nonce, opaque, qop] = ['realm', 'nonce', 'opaque', 'qop'].map(read);
  const cnonce = randomUUID();
  const count = '00000001';

  const response = md5(
    md5(login.username, realm, login.password),
    nonce,
    ...(qop ? [count, cnonce, 'auth'] : []),
    md5(method, uri),
  );
  const fields = Object.entries({ username: login.username, realm, nonce, uri, response, opaque })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}="${value}"`);
  if (qop) fields.push('qop=auth', `nc=${count}`, `cnonce="${cnonce}"`);
  return `Digest ${fields.join(', ')}`;
}
