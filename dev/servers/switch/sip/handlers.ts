// ─── Stand-in switch: who may register and call ──────────────────────────────

import type { Core } from 'sip.js';

import { accountOfEndpoint } from '#domain/switchContract/endpoints';
import { TRUNK } from '#domain/switchContract/events';
import { INTENT_HEADER } from '#domain/switchContract/sipHeaders';
import { admit } from '../admission';
import type { Exchange } from '../exchange';
import { IncomingLeg } from '../legs/incomingLeg';
import { startCall } from '../steps/stepLoop';
import { CHALLENGE_HEADER, provesPassword } from './digest';
import type { SipHandlers } from './endpoint';

/** Gives the account that the request proves, or challenges it. */
function authenticate({ accounts }: Exchange, request: Core.IncomingRequest): string | undefined {
  const { message } = request;
  const id = accountOfEndpoint(message.from.uri.user ?? '');
  const password = accounts.read(id)?.toString();
  const proof = message.getHeader('Authorization') ?? '';
  if (password && provesPassword(proof, message.method, { id, password })) return id;

  request.reject({ statusCode: 401, extraHeaders: [CHALLENGE_HEADER] });
  return undefined;
}

export function sipHandlers(exchange: Exchange): SipHandlers {
  return {
    onRegister(request, link) {
      if (link.peer.isTrunk) {
        return exchange.outsidePhones.register(request.message.from.uri.user ?? '', request, link);
      }
      const account = authenticate(exchange, request);
      if (account) exchange.devices.register(account, request, link);
    },

    onInvite(request, { endpoint, peer }) {
      const account = peer.isTrunk ? TRUNK : authenticate(exchange, request);
      if (!account) return;

      const { message } = request;
      const leg = admit(exchange, new IncomingLeg(account, endpoint, request));
      startCall(exchange, leg, {
        to: message.to.uri.user ?? '',
        intent: message.getHeader(INTENT_HEADER),
      });
    },
  };
}
