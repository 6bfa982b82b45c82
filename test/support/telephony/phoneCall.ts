// ─── Telephony: what a scripted phone can do in any call ─────────────────────

import { LOOPBACK } from '#dev/addresses';
import { Listener, waitUntil } from './listener';
import { openRtpStream, type Direction, type RtpStream } from './rtpStream';
import type { SipMessage } from './sipMessage';
import type { Dialog, SipSocket } from './sipSocket';

export const sipUri = (number: string) => `sip:${number.replaceAll('#', '%23')}@${LOOPBACK}`;

const tagIn = (address: string) => address.match(/;tag=([^;]+)/)?.[1];

export abstract class PhoneCall extends Listener {
  state: 'ringing' | 'answered' | 'ended' = 'ringing';
  /** The INVITE's latest SIP status: 180 ringing, 200 answered, 486 busy, 487 cancelled. */
  status = 0;
  /** The Reason header of the switch's BYE or CANCEL. */
  endReason = '';
  /** The far end's address while it is still ringing. */
  protected earlyRemote = '';
  protected media!: RtpStream;
  private direction: Direction = 'sendrecv';
  private relayedTo?: PhoneCall;

  constructor(
    protected socket: SipSocket,
    readonly dialog: Dialog,
  ) {
    super();
  }

  protected async openMedia(inBandKeys?: boolean) {
    this.media = await openRtpStream((pcmu) => this.takeFrame(pcmu), inBandKeys);
  }

  /** Ends a call that nobody has answered. */
  protected abstract abandon(): Promise<void> | void;

  /** Changes the tone that this end sends; zero is silence. */
  say(hz: number) {
    this.media.play(hz);
  }

  /** Sends no more packets, as a phone that has lost its network. */
  stopMedia() {
    this.media.stop();
  }

  get keysHeard() {
    return [...this.media.keysReceived.values()].join('');
  }

  async press(keys: string) {
    for (const key of keys) await this.media.press(key);
  }

  /** Passes on all that this call hears, and its end. */
  relayTo(other: PhoneCall) {
    other.stopMedia();
    this.media.onPacket(other.media.transmit);
    this.relayedTo = other;
  }

  /** Asks, as carriers do, whether the call is still there. Gives the SIP status. */
  async probe(method: 'OPTIONS' | 'INFO') {
    return (await this.socket.request(this.dialog, method)).status;
  }

  hold() {
    return this.renegotiate('sendonly');
  }

  resume() {
    return this.renegotiate('sendrecv');
  }

  /** The phone's own transfer (REFER): blind to a number, or attended to its other call. */
  async transfer(to: string | PhoneCall) {
    const target = typeof to === 'string' ? sipUri(to) : to.replacementUri();
    const headers = { 'Refer-To': `<${target}>` };
    return (await this.socket.request(this.dialog, 'REFER', { headers })).status;
  }

  async hangUp() {
    if (this.state === 'ringing') await this.abandon();
    if (this.state !== 'answered') return;
    this.end();
    await this.socket.request(this.dialog, 'BYE');
  }

  /** Waits for the call's end, and gives its `status`. */
  async ended(timeoutMs?: number) {
    await waitUntil('the call ends', () => this.state === 'ended', timeoutMs);
    return this.status;
  }

  /** Takes a request that the switch sent within this call. */
  receive(request: SipMessage) {
    if (request.method === 'ACK') return this.media.aimAt(request.body);
    if (request.method === 'INVITE') return this.answerOffer(request);

    this.socket.respond(request, 200);
    if (request.method === 'BYE') this.end(request.header('Reason'));
  }

  end(reason = '') {
    this.state = 'ended';
    this.endReason ||= reason;
    this.media.close();
    this.relayedTo?.hangUp().catch(() => undefined);
  }

  private answerOffer(offer: SipMessage) {
    if (offer.body.includes('m=image')) return this.socket.respond(offer, 488);
    this.media.aimAt(offer.body);
    const direction = offer.body.includes('a=sendonly') ? 'recvonly' : this.direction;
    this.socket.respond(offer, 200, this.dialog.local, this.media.describe(direction));
  }

  private async renegotiate(direction: Direction) {
    this.direction = direction;
    const sdp = this.media.describe(direction);
    const response = await this.socket.request(this.dialog, 'INVITE', { sdp });
    if (response.status !== 200) throw new Error(`The re-INVITE got ${response.status}.`);
    this.media.aimAt(response.body);
  }

  private replacementUri() {
    const { callId, local, remote } = this.dialog;
    const replaces = `${callId};to-tag=${tagIn(remote) ?? tagIn(this.earlyRemote)};from-tag=${tagIn(local)}`;
    return `${sipUri('transfer')}?Replaces=${encodeURIComponent(replaces)}`;
  }
}
