// ─── Telephony: SIP transactions with the switch, over UDP ───────────────────

import { randomUUID } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { LOOPBACK, PORTS } from '#dev/addresses';
import { answerChallenge, type SipLogin } from './digest';
import { formatMessage, parseMessage, type SipHeaders, type SipMessage } from './sipMessage';

const RESEND_MS = 500;
const GIVE_UP_MS = 15_000;

/** One side's view of a call or a registration. */
export interface Dialog {
  callId: string;
  target: string;
  local: string;
  remote: string;
  sequence: number;
}

interface RequestOptions {
  headers?: SipHeaders;
  sdp?: string;
  /** Given each provisional response, and the means to cancel the request. */
  onProgress?: (response: SipMessage, cancel: () => void) => void;
}

export type SipSocket = Awaited<ReturnType<typeof openSipSocket>>;

export const withTag = (address: string) => `${address};tag=${randomUUID()}`;

export function newDialog(from: string, target: string, remote = `<${target}>`): Dialog {
  return { callId: randomUUID(), target, local: withTag(from), remote, sequence: 0 };
}

export async function openSipSocket(
  port: number,
  login: SipLogin | undefined,
  onRequest: (request: SipMessage) => void,
  host: string = LOOPBACK,
) {
  const socket = createSocket({ type: 'udp4', recvBufferSize: 2 ** 22 });
  await once(socket.bind(port, host), 'listening');
  const address = `${host}:${socket.address().port}`;
  const contact = `<sip:${login?.username ?? 'carrier'}@${address}>`;
  const transactions = new Map<string, (response: SipMessage) => void>();
  /** Each call stays with the switch that it began on. */
  const portsByCall = new Map<string, number>();
  let switchPort: number = PORTS.switchSip;
  let isOpen = true;

  socket.on('message', (datagram, sender) => {
    const message = parseMessage(datagram.toString());
    portsByCall.set(message.header('Call-ID'), sender.port);
    if (!message.status) return onRequest(message);
    transactions.get(`${message.header('Call-ID')} ${message.header('CSeq')}`)?.(message);
  });

  function send(firstLine: string, headers: SipHeaders, sdp?: string) {
    const message = formatMessage(firstLine, { ...headers, Contact: contact }, sdp);
    const callId = String(headers['Call-ID']);
    if (!portsByCall.has(callId)) portsByCall.set(callId, switchPort);
    if (isOpen) socket.send(message, portsByCall.get(callId), LOOPBACK);
  }

  const newVia = () => `SIP/2.0/UDP ${address};branch=z9hG4bK${randomUUID()}`;

  function transact(dialog: Dialog, method: string, options: RequestOptions) {
    const { target, callId, local, remote } = dialog;
    const sequence = ++dialog.sequence;
    const route = { Via: newVia(), 'Max-Forwards': '70', From: local, To: remote };
    const sendAs = (name: string, headers?: SipHeaders, sdp?: string) =>
      send(
        `${name} ${target} SIP/2.0`,
        { ...route, 'Call-ID': callId, CSeq: `${sequence} ${name}`, ...headers },
        sdp,
      );

    return new Promise<SipMessage>((resolve, reject) => {
      const deadline = Date.now() + GIVE_UP_MS;
      const resending = setInterval(() => {
        if (isOpen && Date.now() < deadline) return sendAs(method, options.headers, options.sdp);
        clearInterval(resending);
        reject(new Error(`The switch did not answer ${method}.`));
      }, RESEND_MS);

      transactions.set(`${callId} ${sequence} ${method}`, (response) => {
        clearInterval(resending);
        if (response.status < 200) return options.onProgress?.(response, () => sendAs('CANCEL'));
        if (method === 'INVITE') {
          const via = response.status < 300 ? newVia() : route.Via;
          sendAs('ACK', { Via: via, To: response.header('To') });
        }
        resolve(response);
      });
      sendAs(method, options.headers, options.sdp);
    });
  }

  /** Gives the final response, after answering a challenge if there is one. */
  async function request(dialog: Dialog, method: string, options: RequestOptions = {}) {
    const response = await transact(dialog, method, options);
    if (response.status !== 401 || !login) return response;

    const challenge = response.header('WWW-Authenticate');
    const proof = { Authorization: answerChallenge(challenge, login, method, dialog.target) };
    return transact(dialog, method, { ...options, headers: { ...options.headers, ...proof } });
  }

  function respond(asked: SipMessage, status: number, to = asked.header('To'), sdp?: string) {
    const echoed = ['Via', 'From', 'Call-ID', 'CSeq'].map((name) => [name, asked.header(name)]);
    send(`SIP/2.0 ${status} Status`, { ...Object.fromEntries(echoed), To: to }, sdp);
  }

  async function close() {
    isOpen = false;
    await once(socket.close(), 'close');
  }

  /** New calls and registrations go to the switch at this port. */
  function turnTo(port: number) {
    switchPort = port;
  }

  return { request, respond, turnTo, close };
}
