// ─── Stand-in switch: the port on which the server gives its commands ────────

import type { Exchange } from '../exchange';
import type { HttpReply, HttpRequest } from '../http';
import { managerInterface } from './ami';
import { answerAri } from './ari';

const CONTROL_USER = 'server';

export function controlPort(exchange: Exchange): (request: HttpRequest) => HttpReply {
  const login = `${CONTROL_USER}:${exchange.context.settings.SWITCH_SECRET}`;
  const answerAmi = managerInterface(exchange, login);

  return (request) => {
    if (request.url.pathname === '/rawman') return answerAmi(request);
    const isServer = request.headers.authorization === `Basic ${btoa(login)}`;
    return isServer ? answerAri(exchange, request) : { status: 401 };
  };
}
