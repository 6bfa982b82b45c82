// ─── Telephony: a scripted SIP phone, or the carrier's end of the trunk ──────

import { setTimeout as delay } from 'node:timers/promises';

import { LOOPBACK, PORTS } from '#dev/addresses';
import type { SipLogin } from './digest';
import { IncomingCall } from './incomingCall';
import { waitUntil } from './listener';
import { OutgoingCall } from './outgoingCall';
import { sipUri, type PhoneCall } from './phoneCall';
import type { SipHeaders, SipMessage } from './sipMessage';
import { newDialog, openSipSocket } from './sipSocket';

export const OUTSIDE_CALLER = '+447700900123';

const WITHHELD = '"Anonymous" <sip:anonymous@anonymous.invalid>';
const REGISTRATION_SECONDS = 60;
const FAREWELL_MS = 3000;

export interface CallOptions {
  /** The caller ID; null withholds it. */
  from?: string | null;
  name?: string;
  /** Sent from the answer on. Zero is silence, and null sends no audio packets at all. */
  tone?: number | null;
  headers?: SipHeaders;
  /** The To header, where it differs from the Request-URI. */
  toHeader?: string;
  /** Offers no RFC 4733, and sounds its keys in the audio. */
  inBandKeys?: boolean;
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

export const openTrunk = () => openPhone(PORTS.trunkSip);

/** Another of the carrier's servers, which only calls in, from whatever port it is given. */
export const openCarrierAt = (host: string) => openPhone(0, undefined, host);

export const openDeskPhone = (login: SipLogin) => openPhone(0, login);

async function openPhone(port: number, login?: SipLogin, host?: string) {
  const calls = new Map<string, PhoneCall>();
  /** Every call that has rung here, oldest first. */
  const incoming: IncomingCall[] = [];
  /** What the switch has sent outside any call, such as OPTIONS and NOTIFY. */
  const requests: SipMessage[] = [];
  const handedOut = new Set<IncomingCall>();
  let renewal: NodeJS.Timeout | undefined;
  const socket = await openSipSocket(port, login, receive, host);

  async function receive(request: SipMessage) {
    const known = calls.get(request.header('Call-ID'));
    if (known) return known.receive(request);
    if (request.method === 'ACK') return;
    if (request.header('To').includes(';tag=')) return socket.respond(request, 481);
    if (request.method !== 'INVITE') {
      requests.push(request);
      return socket.respond(request, 200);
    }

    const ringing = new IncomingCall(socket, request);
    calls.set(ringing.dialog.callId, ringing);
    await ringing.ring();
    incoming.push(ringing);
  }

  /** Returns as soon as the INVITE has left. */
  async function call(to: string, options: CallOptions = {}) {
    const { from = login?.username ?? OUTSIDE_CALLER, name, tone = 0, headers } = options;
    const displayName = name ? `"${name.replace(/["\\]/g, '\\$&')}" ` : '';
    const caller = from === null ? WITHHELD : `${displayName}<${sipUri(from)}>`;

    const placed = new OutgoingCall(socket, newDialog(caller, sipUri(to), options.toHeader));
    calls.set(placed.dialog.callId, placed);
    await placed.dial(tone, headers, options.inBandKeys);
    return placed;
  }

  /** Waits for a call (to this number, if given) that has not been handed out yet. */
  async function nextCall(to?: string, timeoutMs?: number) {
    const next = await waitUntil(
      `${to ?? 'the phone'} rings`,
      () => incoming.find((rung) => !handedOut.has(rung) && (!to || rung.to === to)),
      timeoutMs,
    );
    handedOut.add(next);
    return next;
  }

  /** Delivers the switch's next call to this number back to the switch, as a carrier would. */
  async function loopBack(to: string, timeoutMs?: number) {
    const outbound = await nextCall(to, timeoutMs);
    const inbound = await call(to, { from: outbound.callerNumber, tone: null });
    await inbound.answered();
    outbound.answer().relayTo(inbound);
    inbound.relayTo(outbound);
    return { outbound, inbound };
  }

  /** Gives the SIP status. Zero seconds ends the registration. */
  async function register(seconds = REGISTRATION_SECONDS): Promise<number> {
    clearTimeout(renewal);
    const renew = () => register(seconds).catch(() => undefined);
    if (seconds) renewal = setTimeout(renew, (seconds * 1000) / 2);

    const self = `<${sipUri(login!.username)}>`;
    const dialog = newDialog(self, `sip:${LOOPBACK}`, self);
    const headers = { Expires: String(seconds) };
    return (await socket.request(dialog, 'REGISTER', { headers })).status;
  }

  async function close() {
    const farewells: Promise<unknown>[] = [...calls.values()].map((open) => open.hangUp());
    if (login) farewells.push(register(0));
    await Promise.race([Promise.allSettled(farewells), delay(FAREWELL_MS, null, { ref: false })]);
    await socket.close();
    calls.forEach((open) => open.end());
  }

  return { call, nextCall, loopBack, incoming, requests, register, turnTo: socket.turnTo, close };
}
