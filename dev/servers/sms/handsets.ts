// ─── Stand-in: outside mobiles, which send texts and show what they are sent ───

import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import { localUrl, PORTS } from '../../addresses';
import type { Stop } from '../../stack/context';
import { serve } from '../../stack/httpServer';
import type { Journal } from '../../stack/journal';
import type { SentText } from './sentText';

/** A POST sends a text into the gateway. A GET lists those to and from `number`. */
export function serveHandsets(
  journal: Journal<SentText>,
  deliver: (text: SentText) => unknown,
): Promise<Stop> {
  async function answer(request: IncomingMessage): Promise<SentText[]> {
    if (request.method === 'POST') {
      const text = (await json(request)) as SentText;
      await deliver(text);
      journal.add(text);
      return [text];
    }
    const number = new URL(localUrl('handsets') + request.url).searchParams.get('number');
    return journal.read().filter(({ from, to }) => from === number || to === number);
  }

  const server = createServer((request, response) => {
    response
      .setHeader('access-control-allow-origin', localUrl('outsidePhone'))
      .setHeader('connection', 'close');
    answer(request).then(
      (texts) => response.end(JSON.stringify(texts)),
      () => response.writeHead(502).end(),
    );
  });
  return serve(server, PORTS.handsets);
}
