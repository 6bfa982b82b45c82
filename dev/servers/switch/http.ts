// ─── Stand-in switch: HTTP requests and replies as plain values ──────────────

import {
  createServer,
  type IncomingHttpHeaders,
  type OutgoingHttpHeaders,
  type Server,
} from 'node:http';
import { buffer } from 'node:stream/consumers';

import { LOOPBACK } from '../../addresses';
import { logFault } from './faults';

const DOWNLOAD_TIMEOUT_MS = 20_000;

export interface HttpRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export interface HttpReply {
  status: number;
  headers?: OutgoingHttpHeaders;
  body?: string | Uint8Array;
}

export const NO_CONTENT: HttpReply = { status: 204 };
export const NOT_FOUND: HttpReply = { status: 404 };

export function json(value: unknown, headers?: OutgoingHttpHeaders): HttpReply {
  return {
    status: 200,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(value),
  };
}

export function httpServer(
  answer: (request: HttpRequest) => HttpReply | Promise<HttpReply>,
): Server {
  return createServer(async (request, response) => {
    try {
      const { method = 'GET', headers } = request;
      const url = new URL(request.url ?? '/', `http://${LOOPBACK}`);
      const reply = await answer({ method, url, headers, body: await buffer(request) });
      response.writeHead(reply.status, reply.headers).end(reply.body);
    } catch (error) {
      logFault(error);
      response.writeHead(500).end();
    }
  });
}

export async function download(
  url: string,
  timeoutMs: number = DOWNLOAD_TIMEOUT_MS,
): Promise<Buffer> {
  const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
  if (!response.ok) throw new Error(`A download was answered with ${response.status}.`);
  return Buffer.from(await response.arrayBuffer());
}
