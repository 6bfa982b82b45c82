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

export async function sendMail(mail: Mail): Promise<void> {
  const { createTransport } = await import('nodemailer');
  const { SMTP_URL, MAIL_FROM } = settings();
  try {
    await createTransport(SMTP_URL).sendMail({ from: MAIL_FROM, ...mail });
  } catch (error) {
    logFailure('Sending mail failed', error);
    throw new Refusal('unavailable', 'The e-mail could not be sent. Try again in a minute.');
  }
}
