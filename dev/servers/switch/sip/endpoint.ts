// ─── Stand-in switch: sip.js's transactions and dialogs, serving many peers ───

import { randomUUID } from 'node:crypto';

import { Core, URI } from 'sip.js';

import { LOOPBACK } from '../../../addresses';
import type { Media, MediaListener } from '../media/media';

const OWN_USER = 'switch';

/** A WebSocket, or the port of a phone on UDP. */
export interface Peer {
  isTrunk: boolean;
  isOpen(): boolean;
  send(text: string): void;
}

/** Where a request came from, and so where to send one. */
export interface Link {
  endpoint: SipEndpoint;
  peer: Peer;
}

export interface SipHandlers {
  onInvite(request: Core.IncomingInviteRequest, link: Link): void;
  onRegister(request: Core.IncomingRegisterRequest, link: Link): void;
}

export interface EndpointOptions {
  protocol: 'UDP' | 'WS';
  port: number;
  /** A leg that sends no packet for this long is hung up. */
  mediaTimeoutSeconds: number;
  openMedia(listener: MediaListener): Media;
}

export class SipEndpoint {
  readonly core: Core.UserAgentCore;
  readonly mediaTimeoutSeconds: number;
  readonly openMedia: EndpointOptions['openMedia'];
  /** The peer that last carried each Call-ID, so that a dialog follows a reconnected socket. */
  private readonly routes = new Map<string, Peer>();

  constructor({ protocol, port, mediaTimeoutSeconds, openMedia }: EndpointOptions) {
    const uri = new URI('sip', OWN_USER, LOOPBACK, port, { transport: protocol.toLowerCase() });
    const transport = { protocol, send: async (text: string) => this.send(text) };
    const loggerFactory = new Core.LoggerFactory();
    loggerFactory.builtinEnabled = false;

    this.mediaTimeoutSeconds = mediaTimeoutSeconds;
    this.openMedia = openMedia;
    this.core = new Core.UserAgentCore({
      aor: uri,
      contact: { uri, pubGruu: undefined, tempGruu: undefined, toString: () => `<${uri}>` },
      displayName: '',
      loggerFactory,
      hackViaTcp: false,
      routeSet: [],
      sipjsId: randomUUID(),
      supportedOptionTags: [],
      supportedOptionTagsResponse: [],
      userAgentHeaderFieldValue: 'Dialfinch stand-in',
      viaForceRport: true,
      viaHost: `${LOOPBACK}:${port}`,
      authenticationFactory: () => undefined,
      transportAccessor: () => transport,
    });
  }

  get contactHeader(): string {
    return `Contact: ${this.core.configuration.contact}`;
  }

  route(callId: string, peer: Peer): void {
    this.routes.set(callId, peer);
  }

  receive(text: string, peer: Peer, handlers: SipHandlers): void {
    const message = Core.Parser.parseMessage(text, this.core.loggerFactory.getLogger('parser'));
    if (!message?.callId) return;
    this.route(message.callId, peer);

    if (message instanceof Core.IncomingResponseMessage) {
      return this.core.receiveIncomingResponseFromTransport(message);
    }
    const link = { endpoint: this, peer };
    this.core.delegate = {
      onInvite: (request) => handlers.onInvite(request, link),
      onRegister: (request) => handlers.onRegister(request, link),
    };
    // sip.js refuses a request for any user but its own. The dialled number stays in To.
    message.ruri = this.core.configuration.aor;
    this.core.receiveIncomingRequestFromTransport(message);
  }

  private send(text: string): void {
    const callId = /^Call-ID: (\S+)/im.exec(text)?.[1] ?? '';
    this.routes.get(callId)?.send(text);
  }
}
