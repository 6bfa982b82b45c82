// ─── Tests: connecting while the phone rings, with JsSIP on a fake WebRTC ────

import { UA, type Socket } from 'jssip';

import { connectWhileRinging, type Answer } from '../earlyConnection';
import { boundIceWait } from '../iceWait';

const SDP = 'v=0\r\nm=audio 9 UDP/TLS/RTP/SAVPF 0\r\nc=IN IP4 0.0.0.0\r\na=ice-ufrag:x\r\n';
const MICROPHONE = { getTracks: () => ['voice'] } as unknown as MediaStream;

class FakeConnection extends EventTarget {
  static gathering: RTCIceGatheringState;
  static latest: FakeConnection;
  iceGatheringState = FakeConnection.gathering;
  transceiver = { direction: 'recvonly' };
  localDescription?: { sdp: string };
  addTrack = jest.fn();
  close = jest.fn();
  getTransceivers = () => [this.transceiver];
  setRemoteDescription = async () => {};
  createAnswer = async () => ({ sdp: `${SDP}a=${this.transceiver.direction}\r\n` });

  constructor() {
    super();
    FakeConnection.latest = this;
  }

  /** A browser that has yet to be given the microphone hides its address. */
  async setLocalDescription() {
    this.localDescription = await this.createAnswer();
    const candidate = { candidate: 'candidate:1 1 udp 1 hidden.local 5000 typ host' };
    setTimeout(() => this.dispatchEvent(Object.assign(new Event('icecandidate'), { candidate })));
  }
}

const request = (method: string, body = '') =>
  [
    `${method} sip:a1@switch.example SIP/2.0`,
    'Via: SIP/2.0/WSS switch.example;branch=z9hG4bK1',
    'From: <sip:102@switch.example>;tag=1',
    'To: <sip:a1@switch.example>',
    'Contact: <sip:switch.example>',
    'Call-ID: ring',
    `CSeq: 1 ${method}`,
    'Content-Type: application/sdp',
    `Content-Length: ${body.length}`,
    '',
    body,
  ].join('\r\n');

function ring(gathering: RTCIceGatheringState = 'gathering') {
  jest.useFakeTimers();
  FakeConnection.gathering = gathering;
  Object.assign(globalThis, { RTCPeerConnection: FakeConnection, RTCSessionDescription: Object });
  const sent: string[] = [];
  const socket = {
    url: 'wss://switch.example',
    via_transport: 'WSS',
    sip_uri: 'sip:switch.example',
    connect: () => socket.onconnect(),
    disconnect() {},
    send: (message: string) => sent.push(message) > 0,
  } as unknown as Socket;

  let answer!: Answer;
  const agent = new UA({ uri: 'sip:a1@switch.example', sockets: [socket], register: false });
  agent.on('newRTCSession', (invitation) => {
    boundIceWait(invitation.session);
    answer = connectWhileRinging(invitation, {});
  });
  agent.start();
  socket.ondata(request('INVITE', SDP));

  const statuses = () => [...new Set(sent.map((message) => Number(message.split(' ')[1])))];
  const bodyOf = (status: number) =>
    sent.find((message) => message.startsWith(`SIP/2.0 ${status}`))?.split('\r\n\r\n')[1];
  return { answer, socket, statuses, bodyOf, connection: FakeConnection.latest };
}

test.each(['gathering', 'complete'] as const)(
  'with ICE %s, the 200 and the sound wait for the user',
  async (gathering) => {
    const { answer, statuses, bodyOf, connection } = ring(gathering);
    await jest.advanceTimersByTimeAsync(120_000);
    expect(statuses()).toEqual([100, 180, 183]);
    expect(bodyOf(183)).toMatch(/IP4 127.0.0.1.*a=candidate.*a=sendrecv/s);
    expect(connection.localDescription?.sdp).toContain('a=inactive');
    expect(connection.addTrack).not.toHaveBeenCalled();

    await Promise.all([answer(MICROPHONE), jest.advanceTimersByTimeAsync(1)]);
    expect(bodyOf(200)).toBe(bodyOf(183));
    expect(connection.localDescription?.sdp).toContain('a=sendrecv');
    expect(connection.addTrack).toHaveBeenCalledWith('voice', MICROPHONE);
  },
);

test('an answer that comes before the SDP is ready follows it', async () => {
  const { answer, statuses } = ring();
  await Promise.all([answer(MICROPHONE), jest.advanceTimersByTimeAsync(400)]);
  expect(statuses()).toEqual([100, 180, 183, 200]);
});

test('a cancelled call closes its connection, and leaves no deadline to fire', async () => {
  const { socket, statuses, connection } = ring();
  await jest.advanceTimersByTimeAsync(1000);
  socket.ondata(request('CANCEL'));
  await jest.advanceTimersByTimeAsync(600_000);
  expect(statuses().at(-1)).toBe(487);
  expect(connection.close).toHaveBeenCalled();
});

test('a call that is never cancelled stops ringing after five minutes', async () => {
  const { statuses, connection } = ring();
  await jest.advanceTimersByTimeAsync(300_000);
  expect(statuses().at(-1)).toBe(408);
  expect(connection.close).toHaveBeenCalled();
});
