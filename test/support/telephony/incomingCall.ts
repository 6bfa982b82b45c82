// ─── Telephony: a call that rings a scripted phone ───────────────────────────

import { PhoneCall } from './phoneCall';
import { nameIn, uriIn, userIn, type SipMessage } from './sipMessage';
import { withTag, type SipSocket } from './sipSocket';

export class IncomingCall extends PhoneCall {
  readonly rangAt = Date.now();
  readonly to: string;
  readonly callerNumber: string;
  readonly callerName: string;

  constructor(
    socket: SipSocket,
    readonly invite: SipMessage,
  ) {
    super(socket, {
      callId: invite.header('Call-ID'),
      target: uriIn(invite.header('Contact')),
      local: withTag(invite.header('To')),
      remote: invite.header('From'),
      sequence: 0,
    });
    this.to = userIn(invite.uri);
    this.callerNumber = userIn(invite.header('From'));
    this.callerName = nameIn(invite.header('From'));
  }

  async ring() {
    await this.openMedia();
    this.media.aimAt(this.invite.body);
    this.respond(180);
  }

  answer(tone = 0) {
    if (this.state !== 'ringing') throw new Error(`The call is ${this.state} already.`);
    this.state = 'answered';
    this.respond(200, this.media.describe());
    this.say(tone);
    return this;
  }

  /** Signalling only: no audio goes either way. */
  answerWithoutMedia() {
    this.state = 'answered';
    this.respond(200, this.media.describe('inactive'));
    return this;
  }

  /** 486 is busy, 603 declined, 404 no such number. */
  reject(status = 486) {
    this.respond(status);
    this.end();
  }

  receive(request: SipMessage) {
    if (request.header('CSeq') === this.invite.header('CSeq')) return;
    super.receive(request);
    if (request.method === 'CANCEL' && this.state === 'ringing') {
      this.endReason = request.header('Reason');
      this.reject(487);
    }
  }

  protected abandon() {
    this.reject(603);
  }

  private respond(status: number, sdp?: string) {
    this.status = status;
    this.socket.respond(this.invite, status, this.dialog.local, sdp);
  }
}
