// ─── Stand-in: a Kannel gateway that prints what it is sent ──────────────────

import { createServer } from 'node:http';

import { localUrl, PORTS } from '../../addresses';
import type { StartPart } from '../../stack/context';
import { serve } from '../../stack/httpServer';
import { openJournal } from '../../stack/journal';

export interface SentText {
  to: string;
  text: string;
}

export const start: StartPart = ({ dataFolder, settings, report }) => {
  const journal = openJournal<SentText>(dataFolder, 'sms');

  function answer({ pathname, searchParams }: URL): [status: number, body: string] {
    const { username, password, to, text = '' } = Object.fromEntries(searchParams);
    if (pathname !== '/cgi-bin/sendsms') return [404, 'Unknown request.'];
    if (username !== settings.SMS_USERNAME || password !== settings.SMS_PASSWORD) {
      return [403, 'Authorization failed for sendsms'];
    }
    if (!to) return [400, 'Missing receiver number, rejected'];

    journal.add({ to, text });
    report(`\nText message to ${to}: ${text}`);
    return [202, '0: Accepted for delivery'];
  }

  const server = createServer((request, response) => {
    const [status, body] = answer(new URL(localUrl('sms') + request.url));
    response.writeHead(status, { connection: 'close' }).end(body);
  });
  return serve(server, PORTS.sms);
};
