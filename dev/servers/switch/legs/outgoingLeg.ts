// ─── Stand-in switch: a SIP call from the switch ─────────────────────────────

import { URI, type Core } from 'sip.js';

import { LOOPBACK } from '../../../addresses';
import { sdpBody } from '../sip/bodies';
import type { Contact } from '../sip/registrar';
import { CAUSE, causeOfStatus, reasonHeader } from './causes';
import { SipLeg } from './sipLeg';

export interface Presentation {
  callerNumber: string;
  callerName?: string;
  headers?: string[];
}

/** A line break or a bare quote in a name would otherwise become SIP syntax. */
function quotable(name: string): string {
  return name.replace(/\p{Cc}/gu, '').replace(/["\\]/g, '\\$&');
}

export class OutgoingLeg extends SipLeg {
  private request?: Core.OutgoingInviteRequest;
  private negotiation?: Promise<void>;

  /** A redirect leads only to `wayBack`, and without one counts as a refusal. */
  constructor(account: string, contact: Contact, presentation: Presentation, wayBack?: Contact) {
    super(account, contact.endpoint);
    this.route = `${presentation.callerNumber} to ${contact.uri.user}`;
    this.invite(contact, presentation, wayBack).catch(this.fail);
  }

  protected abandon(cause: number): void {
    this.request?.cancel(undefined, { extraHeaders: [reasonHeader(cause)] });
  }

  private async invite(
    { uri, peer }: Contact,
    presentation: Presentation,
    wayBack?: Contact,
  ): Promise<void> {
    const body = sdpBody(await this.media.offer());
    if (this.hasEnded) return;

    const { callerNumber, callerName = '', headers = [] } = presentation;
    const { core, contactHeader } = this.endpoint;
    const from = new URI('sip', callerNumber.replace(/[^\d+]/g, '') || 'anonymous', LOOPBACK);
    const message = core.makeOutgoingRequestMessage(
      'INVITE',
      uri,
      from,
      uri,
      { fromDisplayName: quotable(callerName) },
      [contactHeader, `P-Asserted-Identity: <${from}>`, ...headers],
      body,
    );
    this.endpoint.route(message.callId, peer);
    this.request = core.invite(message, {
      onProgress: ({ message }) => {
        if (message.body) this.takeAnswer(message.body).catch(this.fail);
      },
      onAccept: (response) => void this.connect(response).catch(this.fail),
      onRedirect: () => {
        if (wayBack) this.invite(wayBack, presentation).catch(this.fail);
        else this.markEnded(CAUSE.declined);
      },
      onReject: (response) => this.markEnded(causeOfStatus(response.message.statusCode)),
    });
  }

  /** As on Asterisk, the first SDP counts, also one that comes while the phone rings. */
  private async takeAnswer(sdp: string): Promise<void> {
    if (!this.hasEnded) await (this.negotiation ??= this.media.acceptAnswer(sdp));
  }

  private async connect(response: Core.AckableIncomingResponseWithSession): Promise<void> {
    response.ack();
    // The answer crossed our CANCEL.
    if (this.hasEnded) return void response.session.bye();

    this.adopt(response.session);
    this.noteHold(response.message.body);
    await this.takeAnswer(response.message.body);
    this.markAnswered();
  }
}
