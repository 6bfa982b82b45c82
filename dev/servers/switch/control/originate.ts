// ─── Stand-in switch: a call that the server places ──────────────────────────

import { admit } from '../admission';
import { dialOut } from '../carrier/dialOut';
import type { Exchange } from '../exchange';
import { json, type HttpReply } from '../http';
import { CAUSE } from '../legs/causes';
import { newEchoLeg } from '../legs/echoLeg';
import type { Leg } from '../legs/leg';
import { OutgoingLeg } from '../legs/outgoingLeg';
import { askForSteps, runOneStep } from '../steps/stepLoop';

interface ChannelRequest {
  channelId: string;
  /** PJSIP/number@trunk, PJSIP/account, or the echo's Local channel. */
  endpoint: string;
  /** A number in angle brackets, perhaps after a name in quotes. */
  callerId: string;
  timeout: number;
  extension: string;
  /** With a STEP, the leg enters the dialplan there, and the server never hears of it. */
  variables: { CALL_ID: string; STEP?: string };
}

function numberIn(text: string): string {
  return /\+?\d+/.exec(text)?.[0] ?? '';
}

function dialEndpoint(exchange: Exchange, { endpoint, callerId }: ChannelRequest): Leg | undefined {
  const [, callerName, callerNumber = ''] = /^(?:"(.*)" )?<(.*)>$/.exec(callerId) ?? [];
  if (endpoint.includes('@echo')) return newEchoLeg();
  if (endpoint.includes('@')) return dialOut(exchange, numberIn(endpoint), { callerNumber });

  const account = endpoint.replace('PJSIP/', '');
  const contact = exchange.devices.find(account);
  return contact && new OutgoingLeg(account, contact, { callerNumber, callerName });
}

export function originate(exchange: Exchange, request: ChannelRequest): HttpReply {
  // Only Asterisk lights message lamps.
  if (request.endpoint.endsWith('@lamp')) return json({});
  if (exchange.legs.has(request.channelId)) return { status: 409 };

  const leg = dialEndpoint(exchange, request);
  if (!leg) return { status: 500 };

  leg.id = request.channelId;
  const { CALL_ID: callId, STEP: step } = request.variables;
  leg.callId = callId;
  leg.isKnownToServer = !step;
  admit(exchange, leg);

  const timer = setTimeout(() => leg.hangUp(CAUSE.noAnswer), request.timeout * 1000);
  leg.once('ended', () => clearTimeout(timer));
  leg.once('answered', () => {
    clearTimeout(timer);
    if (step) runOneStep(exchange, leg, JSON.parse(step));
    else askForSteps(exchange, leg, { type: 'commanded', commandId: request.extension });
  });
  return json({ id: leg.id });
}
