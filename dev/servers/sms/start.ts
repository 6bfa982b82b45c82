// ─── Stand-in: a Kannel gateway that prints what it is sent ──────────────────

import { createServer } from 'node:http';

import { localUrl, PORTS } from '../../addresses';
import type { StartPart } from '../../stack/context';
import { serve } from '../../stack/httpServer';
import { openJournal } from '../../stack/journal';
import { eventsAddress, postIncoming, reportDelivery } from './events';
import { serveHandsets } from './handsets';
import type { SentText } from './sentText';

export const start: StartPart = async ({ dataFolder, settings, report }) => {
  const journal = openJournal<SentText>(dataFolder, 'sms');

  function answer({ pathname, searchParams }: URL): [status: number, body: string] {
    const {
      username,
      password,
      from = 'Dialfinch',
      to,
      text = '',
    } = Object.fromEntries(searchParams);
    if (pathname !== '/cgi-bin/sendsms') return [404, 'Unknown request.'];
    if (username !== settings.SMS_USERNAME || password !== settings.SMS_PASSWORD) {
      return [403, 'Authorization failed for sendsms'];
    }
    if (!to) return [400, 'Missing receiver number, rejected'];

    journal.add({ from, to, text });
    report(`\nText message to ${to}: ${text}`);
    const dlrUrl = searchParams.get('dlr-url');
    if (dlrUrl) reportDelivery(dlrUrl, to).catch(() => report('A delivery report was not taken.'));
    return [202, '0: Accepted for delivery'];
  }

  const server = createServer((request, response) => {
    const [status, body] = answer(new URL(localUrl('sms') + request.url));
    response.writeHead(status, { connection: 'close' }).end(body);
  });
  const stops = [
    await serve(server, PORTS.sms),
    await serveHandsets(journal, (text) => postIncoming(eventsAddress(settings), text)),
  ];
  return async () => void (await Promise.all(stops.map((stop) => stop())));
};
