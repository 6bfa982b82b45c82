// ─── Stand-in switch: a SIP call to the switch ───────────────────────────────

import type { Core } from 'sip.js';

import type { SipEndpoint } from '../sip/endpoint';
import { CAUSE, reasonHeader, statusOfCause } from './causes';
import { SipLeg } from './sipLeg';

const WITHHELD = /^anonymous$/i;

export class IncomingLeg extends SipLeg {
  private answering?: Promise<void>;

  constructor(
    account: string,
    endpoint: SipEndpoint,
    private readonly request: Core.IncomingInviteRequest,
  ) {
    super(account, endpoint);
    const { from, to } = request.message;
    const number = (from.uri.user ?? '').replace(WITHHELD, '');
    this.caller = { from: number, fromName: number ? from.displayName : '' };
    this.route = `${number} to ${to.uri.user}`;
    request.delegate = {
      onCancel: () => {
        request.reject({ statusCode: 487 });
        this.markEnded(CAUSE.cancelled);
      },
    };
    request.trying();
  }

  override indicateRinging(): void {
    if (!this.answering && !this.hasEnded) this.request.progress({ statusCode: 180 });
  }

  override answer(): Promise<void> {
    this.answering ??= this.accept();
    return this.answering;
  }

  protected abandon(cause: number): void {
    this.request.reject({ statusCode: statusOfCause(cause), extraHeaders: [reasonHeader(cause)] });
  }

  private async accept(): Promise<void> {
    const body = await this.replyTo(this.request.message.body);
    if (this.hasEnded) return;
    this.adopt(this.request.accept({ statusCode: 200, body }).session);
    this.markAnswered();
  }
}
