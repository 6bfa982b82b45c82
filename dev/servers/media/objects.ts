// ─── Stand-in store: objects as files on disk ────────────────────────────────

import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';

export type Verb = (
  file: string,
  request: IncomingMessage,
  response: ServerResponse,
) => Promise<void>;

const KEPT_HEADERS = ['content-type', 'cache-control'];

function headersFile(file: string): string {
  return `${file}~headers`;
}

/** The first and last byte of "bytes=2-5", "bytes=2-" or "bytes=-3". */
function requestedRange(header: string, size: number): { start: number; end: number } | undefined {
  const [, from, to] = /^bytes=(\d*)-(\d*)$/.exec(header) ?? [];
  const last = size - 1;
  if (from) return { start: Number(from), end: to ? Math.min(Number(to), last) : last };
  return to ? { start: Math.max(0, size - Number(to)), end: last } : undefined;
}

export const receiveObject: Verb = async (file, request, response) => {
  // An upload that is cut short must leave no object behind.
  const partial = `${file}~${randomUUID()}`;
  await mkdir(dirname(file), { recursive: true });
  try {
    await pipeline(request, createWriteStream(partial));
    await writeFile(headersFile(partial), JSON.stringify(request.headers, KEPT_HEADERS));
    await rename(headersFile(partial), headersFile(file));
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
  response.end();
};

export const sendObject: Verb = async (file, request, response) => {
  if (!existsSync(file)) return void response.writeHead(404).end('NoSuchKey');

  const { size } = await stat(file);
  const range = requestedRange(request.headers.range ?? '', size);
  if (range && range.start > range.end) return void response.writeHead(416).end('InvalidRange');

  response.writeHead(range ? 206 : 200, {
    ...JSON.parse(await readFile(headersFile(file), 'utf8')),
    ...(range && { 'content-range': `bytes ${range.start}-${range.end}/${size}` }),
    'content-length': range ? range.end - range.start + 1 : size,
    'accept-ranges': 'bytes',
  });
  await pipeline(createReadStream(file, range), response);
};

export const deleteObject: Verb = async (file, _request, response) => {
  await rm(file, { force: true });
  await rm(headersFile(file), { force: true });
  response.writeHead(204).end();
};
