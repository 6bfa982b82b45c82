// ─── Stand-in switch: the part of Asterisk's REST interface that the server uses ───

import type { Exchange } from '../exchange';
import { json, NO_CONTENT, NOT_FOUND, type HttpReply, type HttpRequest } from '../http';
import { originate } from './originate';

const PJSIP = 'asterisk/config/dynamic/res_pjsip';

type Handler = (exchange: Exchange, id: string, body: string) => HttpReply;

/** Keyed by a pattern for the method and path, whose group is the id. */
const ROUTES: Record<string, Handler> = {
  [`PUT ${PJSIP}/auth/(.+)`]({ accounts }, id, body) {
    const { fields }: { fields: { attribute: string; value: string }[] } = JSON.parse(body);
    accounts.put(id, fields.find(({ attribute }) => attribute === 'password')?.value ?? '');
    return NO_CONTENT;
  },
  [`DELETE ${PJSIP}/auth/(.+)`]({ accounts, devices }, id) {
    accounts.remove(id);
    devices.forget(id);
    return NO_CONTENT;
  },
  // Here an account is only its password.
  [`(?:PUT|DELETE) ${PJSIP}/(?:aor|endpoint)/(.+)`]: () => NO_CONTENT,

  'GET channels': ({ legs }) =>
    json([...legs.values()].map(({ id, channelName }) => ({ id, name: channelName }))),
  'POST channels': (exchange, _id, body) => originate(exchange, JSON.parse(body)),
  'DELETE channels/(.+)'({ legs }, id) {
    const leg = legs.get(id);
    leg?.hangUp();
    return leg ? NO_CONTENT : NOT_FOUND;
  },

  'GET recordings/stored/(.+)/file'({ recordings }, name) {
    const body = recordings.read(name);
    return body ? { status: 200, headers: { 'Content-Length': body.length }, body } : NOT_FOUND;
  },
  'DELETE recordings/stored/(.+)'({ recordings }, name) {
    recordings.remove(name);
    return NO_CONTENT;
  },
};

export function answerAri(exchange: Exchange, { method, url, body }: HttpRequest): HttpReply {
  const asked = `${method} ${url.pathname.replace('/ari/', '')}`;
  for (const [pattern, handle] of Object.entries(ROUTES)) {
    const match = asked.match(`^${pattern}$`);
    if (match) return handle(exchange, decodeURIComponent(match[1] ?? ''), body.toString());
  }
  return NOT_FOUND;
}
