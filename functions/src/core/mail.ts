// ─── Core: e-mail by SMTP ────────────────────────────────────────────────────

import { Refusal } from '../../../domain/refusal';
import { logFailure } from './log';
import { settings } from './settings';

/** Plain text only, so that nothing a user typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
  replyTo?: string;
  attachments?: { filename: string; content: Buffer | string; contentType: string }[];
}

const TIMEOUT_MS = 15_000;

/** Left to itself, the library waits ten minutes for a silent server. */
function withTimeouts(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  for (const stage of ['connection', 'greeting', 'socket']) {
    url.searchParams.set(`${stage}Timeout`, String(TIMEOUT_MS));
  }
  return url.href;
}

export async function sendMail(mail: Mail): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const { SMTP_URL, MAIL_FROM } = settings();
  try {
    await createTransport(withTimeouts(SMTP_URL)).sendMail({ from: MAIL_FROM, ...mail });
  } catch (error) {
    logFailure('Sending mail failed', error);
    throw new Refusal('unavailable', 'The e-mail could not be sent. Try again in a minute.');
  }
}
