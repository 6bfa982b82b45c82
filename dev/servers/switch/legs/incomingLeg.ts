// ─── Stand-in switch: a SIP call to the switch ───────────────────────────────

import type { Core } from 'sip.js';

import type { SipEndpoint } from '../sip/endpoint';
import { CAUSE, reasonHeader, statusOfCause } from './causes';
import { isApp } from './leg';
import { SipLeg } from './sipLeg';

const WITHHELD = /^anonymous$/i;

export class IncomingLeg extends SipLeg {
  private answering?: Promise<void>;
  private description?: Promise<Core.Body>;

  constructor(
    account: string,
    endpoint: SipEndpoint,
    private readonly request: Core.IncomingInviteRequest,
  ) {
    super(account, endpoint);
    this.sipCallId = request.message.callId;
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

  override async indicateRinging(): Promise<void> {
    const body = isApp(this.account) ? await this.describeMedia() : undefined;
    if (this.answering || this.hasEnded || this.hasEarlyMedia) return;
    this.hasEarlyMedia = Boolean(body);
    this.request.progress({ statusCode: body ? 183 : 180, body });
  }

  override answer(): Promise<void> {
    this.answering ??= this.accept();
    return this.answering;
  }

  protected abandon(cause: number): void {
    this.request.reject({ statusCode: statusOfCause(cause), extraHeaders: [reasonHeader(cause)] });
  }

  /** Early media and the answer must carry the same description. */
  private describeMedia(): Promise<Core.Body> {
    this.description ??= this.replyTo(this.request.message.body);
    return this.description;
  }

  private async accept(): Promise<void> {
    const body = await this.describeMedia();
    if (this.hasEnded) return;
    this.adopt(this.request.accept({ statusCode: 200, body }).session);
    this.markAnswered();
  }
}
