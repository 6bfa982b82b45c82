// ─── Stand-in switch: where each registered phone can be reached ─────────────

import { EventEmitter } from 'node:events';

import type { Core, NameAddrHeader, URI } from 'sip.js';

import type { Link } from './endpoint';

const DEFAULT_EXPIRY_SECONDS = 3600;

export interface Contact extends Link {
  uri: URI;
}

/** One contact for each name, the newest. `arrived` is sent for a new one, not for a renewal. */
export class Registrar extends EventEmitter<{ arrived: [name: string, contact: Contact] }> {
  private readonly contacts = new Map<string, Contact & { expiresAt: number }>();

  constructor() {
    super();
    this.setMaxListeners(0);
  }

  find(name: string): Contact | undefined {
    const contact = this.contacts.get(name);
    return contact?.peer.isOpen() && contact.expiresAt > Date.now() ? contact : undefined;
  }

  forget(name: string): void {
    this.contacts.delete(name);
  }

  register(name: string, request: Core.IncomingRegisterRequest, link: Link): void {
    const { message } = request;
    const header: Partial<NameAddrHeader> | undefined = message.parseHeader('contact');
    const asked = header?.getParam?.('expires') ?? message.getHeader('expires');
    const seconds = Number(asked ?? DEFAULT_EXPIRY_SECONDS);
    const uri = header?.uri;
    const isCurrent = this.find(name)?.uri.toString() === uri?.toString();

    if (!uri || seconds === 0) {
      if (seconds === 0 && (isCurrent || !uri)) this.forget(name);
      request.accept();
      return;
    }
    const contact = { ...link, uri, expiresAt: Date.now() + seconds * 1000 };
    this.contacts.set(name, contact);
    request.accept({ statusCode: 200, extraHeaders: [`Contact: <${uri}>;expires=${seconds}`] });
    if (!isCurrent) this.emit('arrived', name, contact);
  }
}
