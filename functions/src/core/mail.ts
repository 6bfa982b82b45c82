// ─── Core: e-mail by SMTP ────────────────────────────────────────────────────

import type { Transporter } from 'nodemailer';

import { serviceUnavailable } from './log';
import { settings } from './settings';

/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
  attachments?: { filename: string; content: Buffer | string; contentType: string }[];
}

export type SendMail = (mail: Mail) => Promise<void>;

/** Mail servers turn away a sender that opens many. */
export const MOST_MAIL_CONNECTIONS = 10;

const TIMEOUT_MS = 15_000;

const TRANSPORT_OPTIONS = {
  pool: true,
  maxConnections: MOST_MAIL_CONNECTIONS,
  // Trying again is left to the caller, who knows whether a second copy would matter.
  maxRequeues: 0,
  // Left to itself, the library waits ten minutes for a silent server.
  connectionTimeout: TIMEOUT_MS,
  greetingTimeout: TIMEOUT_MS,
  socketTimeout: TIMEOUT_MS,
} as const;

export async function openTransport(): Promise<Transporter> {
  const { createTransport } = await import('nodemailer');
  return createTransport({ url: settings().SMTP_URL, ...TRANSPORT_OPTIONS });
}

/** Mails sent within `work` share connections, since opening one takes longer than a mail does. */
export async function withMailer<Result>(
  work: (send: SendMail) => Promise<Result>,
): Promise<Result> {
  const transport = await openTransport();

  async function send(mail: Mail): Promise<void> {
    try {
      await transport.sendMail({ from: settings().MAIL_FROM, ...mail });
    } catch (error) {
      const message = 'The e-mail could not be sent. Try again in a minute.';
      throw serviceUnavailable('mail', error, message);
    }
  }

  try {
    return await work(send);
  } finally {
    transport.close();
  }
}

export function sendMail(mail: Mail): Promise<void> {
  return withMailer((send) => send(mail));
}
