// ─── Telephony: a call that a scripted phone places ──────────────────────────

import { waitUntil } from './listener';
import { PhoneCall } from './phoneCall';
import { uriIn, type SipHeaders, type SipMessage } from './sipMessage';

export class OutgoingCall extends PhoneCall {
  private cancel?: () => void;
  private isAbandoned = false;
  private settled?: Promise<void>;

  /** With a null tone the call sends keys but no audio. */
  async dial(tone: number | null, headers?: SipHeaders, inBandKeys?: boolean) {
    await this.openMedia(inBandKeys);

    const follow = (response: SipMessage) => {
      this.status = response.status;
      this.media.aimAt(response.body);
      if (response.body && tone !== null) this.say(tone);
    };
    const onProgress = (response: SipMessage, cancel: () => void) => {
      if (this.state !== 'ringing') return;
      follow(response);
      this.earlyRemote = response.header('To');
      this.cancel = cancel;
      if (this.isAbandoned) cancel();
    };
    const settle = (response: SipMessage) => {
      follow(response);
      if (response.status >= 300) return this.end(response.header('Reason'));
      this.dialog.remote = response.header('To');
      this.dialog.target = uriIn(response.header('Contact'));
      this.state = 'answered';
    };

    this.settled = this.socket
      .request(this.dialog, 'INVITE', { headers, sdp: this.media.describe(), onProgress })
      .then(settle, () => this.end());
  }

  async answered(timeoutMs?: number) {
    await waitUntil('the call is answered', () => this.state !== 'ringing', timeoutMs);
    if (this.status !== 200) throw new Error(`The call was refused with ${this.status}.`);
  }

  protected async abandon() {
    this.isAbandoned = true;
    this.cancel?.();
    await this.settled;
  }
}
