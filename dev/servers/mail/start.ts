// ─── Stand-in: an SMTP server that prints what it is sent ────────────────────

import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK, PORTS } from '../../addresses';
import type { StartPart } from '../../stack/context';
import { openJournal } from '../../stack/journal';

export interface ReceivedMail {
  to: string[];
  subject: string;
  text: string;
  attachments: { filename: string | null; mimeType: string; base64: string }[];
}

export const start: StartPart = async ({ dataFolder, report }) => {
  const journal = openJournal<ReceivedMail>(dataFolder, 'mail');

  async function receive(raw: Buffer, to: string[]): Promise<void> {
    const parsed = await PostalMime.parse(raw, { attachmentEncoding: 'base64' });
    const { subject = '', text = '' } = parsed;
    const attachments = parsed.attachments.map(({ filename, mimeType, content }) => ({
      filename,
      mimeType,
      base64: String(content),
    }));
    journal.add({ to, subject, text, attachments });
    report(`\nE-mail to ${to.join(', ')}: ${subject}\n${text}`);
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      buffer(stream)
        .then((raw) => receive(raw, to))
        .then(() => done(), done);
    },
  });
  server.on('error', (error) => report(`A mail connection failed: ${error.message}`));
  await once(server.listen(PORTS.mail, LOOPBACK), 'listening');
  return async () => server.close();
};
