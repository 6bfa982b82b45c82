// ─── Tests: a first INVITE's credentials, with JsSIP and a fake switch ───────

import type { AppLine } from '#domain/api/calls';
import { register } from '../registration';

jest.mock('../../../../config/appServices', () => ({
  appServices: () => ({ reach: (url: string) => url }),
}));

const LOGIN = {
  account: 'a1',
  password: 'p',
  sipHost: 'switch.example',
  socketUrl: 'wss://switch.example/ws',
} as AppLine;

let nonce: string;
let invites: string[];

/** Challenges any request that lacks the current nonce. */
class ChallengingSocket {
  OPEN = 1;
  readyState = 1;
  onopen = () => {};
  onmessage = (_event: { data: string }) => {};

  constructor() {
    setTimeout(() => this.onopen());
  }

  send(request: string) {
    if (request.startsWith('ACK')) return;
    const isInvite = request.startsWith('INVITE');
    if (isInvite) invites.push(request);
    const welcome = isInvite ? '100 Trying' : '200 OK';
    const challenge = `401 Unauthorized\r\nWWW-Authenticate: Digest realm="r",nonce="${nonce}",qop="auth"`;
    const status = request.includes(` nonce="${nonce}"`) ? welcome : challenge;
    setTimeout(() => this.onmessage({ data: request.replace(/.*/, `SIP/2.0 ${status}`) }));
  }
}

class ReadyConnection {
  iceGatheringState = 'complete';
  localDescription = { sdp: 'v=0\r\n' };
  createOffer = async () => this.localDescription;
  setLocalDescription = async () => {};
}

/** The nonces in each INVITE of one call, dialled when the switch has this one. */
async function noncesSent(nonceWhenDialling: string) {
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: ChallengingSocket, RTCPeerConnection: ReadyConnection });
  [nonce, invites] = ['first', []];
  const watcher = { registered() {}, disconnected() {}, refused() {}, invited() {} };
  const { agent } = register(LOGIN, watcher);
  await jest.advanceTimersByTimeAsync(10);

  nonce = nonceWhenDialling;
  agent.call('102', { mediaConstraints: { audio: false, video: false } });
  await jest.advanceTimersByTimeAsync(10);
  return invites.map((invite) => invite.match(/(?<= nonce=")\w+/g));
}

test('one INVITE is enough while the registration’s nonce holds', async () => {
  expect(await noncesSent('first')).toEqual([['first']]);
  expect(invites[0]).toContain('nc=00000002');
});

test('a stale nonce is replaced in a second INVITE', async () => {
  expect(await noncesSent('second')).toEqual([['first'], ['second']]);
});
