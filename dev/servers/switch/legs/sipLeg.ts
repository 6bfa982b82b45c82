// ─── Stand-in switch: a SIP call in progress, whoever placed it ──────────────

import { setTimeout as sleep } from 'node:timers/promises';

import type { Core } from 'sip.js';

import { TRUNK } from '#domain/switchContract/events';
import type { Samples } from '../audio/frames';
import { JitterBuffer } from '../audio/jitterBuffer';
import type { Media } from '../media/media';
import { audioDirection } from '../media/sdp';
import { keyBody, keyIn, sdpBody } from '../sip/bodies';
import type { SipEndpoint } from '../sip/endpoint';
import { acceptRefer } from '../sip/refer';
import { CAUSE, reasonHeader } from './causes';
import { Leg } from './leg';

const LONGEST_GAP_SECONDS = 1;
const HOLD_TIMEOUT_SECONDS = 3600;
const OFFER_EVERY_MS = 100;
const REFUSED_OFFER_PAUSE_MS = 1000;

export abstract class SipLeg extends Leg {
  protected readonly media: Media;
  protected session?: Core.Session;
  /** From the party's INVITE to its ACK, when the switch may send no INVITE of its own. */
  protected isAwaitingAck = false;
  private readonly received = new JitterBuffer();
  private lastHeardAt = 0;
  private lastReportAt = 0;
  private owesOffer = false;
  private isOffering = false;
  private offers = Promise.resolve();
  private sendPostponedBye?: () => void;

  constructor(
    account: string,
    protected readonly endpoint: SipEndpoint,
  ) {
    super(account);
    this.media = endpoint.openMedia({
      onAudio: (samples) => {
        this.lastHeardAt = Date.now();
        this.received.add(samples);
      },
      onReport: () => (this.lastReportAt = Date.now()),
      onKey: (key) => this.takeKey(key),
      onFailure: this.fail,
    });
    this.video = this.media.video?.on('changed', () => {
      this.owesOffer = true;
      this.offers = this.offers.then(() => this.makeOwedOffer()).catch(this.fail);
    });
    this.once('answered', () => (this.lastHeardAt = Date.now()));
    this.once('ended', () => this.media.close());
  }

  /** Ends a call that nobody has answered. */
  protected abstract abandon(cause: number): void;

  protected nextVoice(): Samples | undefined {
    const limit = this.isHolding ? HOLD_TIMEOUT_SECONDS : this.endpoint.mediaTimeoutSeconds;
    const silentSeconds = (Date.now() - this.lastHeardAt) / 1000;
    // As on Asterisk, any packet shows that the path is alive.
    const deadSeconds = Math.min(silentSeconds, (Date.now() - this.lastReportAt) / 1000);
    if (this.answeredAt && deadSeconds > limit) this.hangUp(CAUSE.mediaLost);
    this.hasStoppedSending = !this.isHolding && silentSeconds > LONGEST_GAP_SECONDS;
    return this.received.nextFrame();
  }

  protected deliver(frame: Samples): void {
    if (!this.isHolding) this.media.send(frame);
  }

  protected override sendKey(key: string): void {
    if (this.media.sendKey) this.media.sendKey(key);
    else this.session?.info(undefined, { body: keyBody(key) });
  }

  protected disconnect(cause: number): void {
    const { session } = this;
    if (!session) return this.abandon(cause);

    const sendBye = (): void =>
      void session.bye(undefined, { extraHeaders: [reasonHeader(cause)] });
    if (session.sessionState === 'AckWait') this.sendPostponedBye = sendBye;
    else sendBye();
  }

  protected noteHold(description: string): void {
    const wasHolding = this.isHolding;
    this.isHolding = ['sendonly', 'inactive'].includes(audioDirection(description));
    if (this.isHolding !== wasHolding) this.emit('held', this.isHolding);
    this.lastHeardAt = Date.now();
  }

  protected adopt(session: Core.Session): void {
    this.session = session;
    this.sipCallId = session.callId;
    session.delegate = {
      onAck: ({ message }) => {
        this.isAwaitingAck = false;
        if (message.body) this.media.acceptAnswer(message.body).catch(this.fail);
        this.sendPostponedBye?.();
      },
      onAckTimeout: () => {
        this.markEnded(CAUSE.noResponse);
        session.dispose();
      },
      onBye: (request) => {
        request.accept();
        this.markEnded(CAUSE.normal);
      },
      onInfo: (request) => {
        request.accept();
        const key = keyIn(request.message.body);
        if (key) this.takeKey(key);
      },
      onInvite: (request) => void this.answerNewOffer(request).catch(this.fail),
      onRefer: (request) => this.transferPartner(request, session),
    };
  }

  /** An INVITE without an offer asks for one, and its ACK brings the answer. */
  protected async replyTo(offer: string): Promise<Core.Body> {
    this.isAwaitingAck = true;
    this.noteHold(offer);
    return sdpBody(await (offer ? this.media.answer(offer) : this.media.offer()));
  }

  private async answerNewOffer(request: Core.IncomingInviteRequest): Promise<void> {
    if (this.isOffering) return void request.reject({ statusCode: 491 });
    const body = await this.replyTo(request.message.body);
    request.accept({ statusCode: 200, body, extraHeaders: [this.endpoint.contactHeader] });
  }

  private async makeOwedOffer(): Promise<void> {
    while (this.owesOffer && !this.hasEnded) {
      await sleep(OFFER_EVERY_MS);
      if (!this.session || this.isAwaitingAck || this.hasEnded) continue;

      this.owesOffer = false;
      if (await this.offerAgain(this.session)) continue;
      this.owesOffer = true;
      await sleep(REFUSED_OFFER_PAUSE_MS);
    }
  }

  private async offerAgain(session: Core.Session): Promise<boolean> {
    this.isOffering = true;
    const body = sdpBody(await this.media.offer());
    const answer = await new Promise<string | undefined>((resolve) => {
      const delegate: Core.OutgoingInviteRequestDelegate = {
        onAccept(response) {
          response.ack();
          resolve(response.message.body);
        },
        onReject: () => resolve(undefined),
      };
      session.invite(delegate, { body, extraHeaders: [this.endpoint.contactHeader] });
    });
    if (answer) await this.media.acceptAnswer(answer);
    this.isOffering = false;
    return Boolean(answer);
  }

  private transferPartner(request: Core.IncomingReferRequest, session: Core.Session): void {
    if (this.account === TRUNK) return void request.reject({ statusCode: 603 });
    if (!this.partner) return void request.reject({ statusCode: 400 });
    this.emit('transferred', this.partner, acceptRefer(request, session, this.endpoint));
  }
}
