// ─── Stand-in: an S3-protocol store that takes only signed URLs ──────────────

import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { join } from 'node:path';

import { localUrl, PORTS } from '../../addresses';
import type { StackContext, Stop } from '../../stack/context';
import { serve } from '../../stack/httpServer';
import { listObjects } from './listing';
import { deleteObject, receiveObject, sendObject, type Verb } from './objects';
import { isProperlySigned } from './signature';

const VERBS: Record<string, Verb> = { GET: sendObject, PUT: receiveObject, DELETE: deleteObject };

const COMMON_HEADERS = new Headers({
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, PUT',
  'access-control-allow-headers': 'content-type, range',
  connection: 'close',
});

export function start(
  { dataFolder, settings }: StackContext,
  port: number = PORTS.media,
): Promise<Stop> {
  async function answer(request: IncomingMessage, response: ServerResponse): Promise<void> {
    response.setHeaders(COMMON_HEADERS);
    if (request.method === 'OPTIONS') return void response.writeHead(204).end();

    // URLs are signed for loopback, whichever address a phone reaches this machine at.
    const url = new URL(localUrl('media') + request.url);
    const verb = VERBS[request.method ?? ''];
    if (!verb || !(await isProperlySigned(request, url, settings))) {
      return void response.writeHead(403).end('AccessDenied');
    }

    const path = join(dataFolder, 'media', url.pathname);
    if (url.searchParams.has('list-type')) {
      return void response.end(await listObjects(path, url.searchParams));
    }

    const disposition = url.searchParams.get('response-content-disposition');
    if (disposition) response.setHeader('content-disposition', disposition);
    await verb(path, request, response);
  }

  const server = createServer((request, response) => {
    answer(request, response).catch(() => response.destroy());
  });
  return serve(server, port);
}
